export const wallet = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 150 140">
<ellipse cx="75" cy="126" rx="56" ry="4" fill="#111214" opacity=".12"/>
<g stroke="#111214" stroke-width="3" stroke-linejoin="round" stroke-linecap="round">
<path d="M30 46l66-28 14 32z" fill="#FFFFFF"/>
<path d="M72 39l18-8" stroke="#B8C1D1" stroke-width="4"/>
<rect x="18" y="44" width="108" height="76" rx="12" fill="#F7CA21"/>
<path d="M132 68v28h-28a14 14 0 0 1 0-28z" fill="#111214"/>
<path d="M32 106h24" stroke-width="4"/>
</g>
<circle cx="105" cy="82" r="5" fill="#FFFFFF"/>
</svg>`;
