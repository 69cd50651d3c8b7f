export const noMatch = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 160">
  <ellipse cx="80" cy="142" rx="62" ry="6" fill="#111214" opacity=".1"/>
  <rect x="20" y="44" width="96" height="96" rx="8" fill="#F7CA21"/>
  <path d="M20 52a8 8 0 0 1 8-8h80a8 8 0 0 1 8 8v12H20z" fill="#E0AE0A"/>
  <path d="M50 44h20v36l-10-6-10 6z" fill="#FFFFFF"/>
  <path d="M32 116h24M32 127h38" stroke="#111214" stroke-width="4" stroke-linecap="round"/>
  <circle cx="108" cy="74" r="29" fill="#FFFFFF" stroke="#111214" stroke-width="7"/>
  <path d="M129 97l19 22" stroke="#111214" stroke-width="11" stroke-linecap="round"/>
  <path d="M99 65l18 18M117 65l-18 18" stroke="#111214" stroke-width="5" stroke-linecap="round"/>
</svg>`;
