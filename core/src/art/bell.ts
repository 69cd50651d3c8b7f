export const bell = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 140 140">
<ellipse cx="70" cy="131" rx="44" ry="4" fill="#111214" opacity=".12"/>
<g stroke="#111214" stroke-width="3" stroke-linejoin="round" stroke-linecap="round">
<circle cx="70" cy="18" r="7" fill="#FFFFFF"/>
<circle cx="70" cy="108" r="13" fill="#111214"/>
<path d="M24 104c10-10 13-22 13-46a33 35 0 0 1 66 0c0 24 3 36 13 46z" fill="#F7CA21"/>
<rect x="20" y="97" width="100" height="11" rx="5.5" fill="#FFFFFF"/>
<path d="M70 46v32M56 54l28 16M84 54L56 70" stroke-width="4"/>
<path d="M20 52a52 52 0 0 1 12-28M120 52a52 52 0 0 0-12-28" fill="none"/>
</g>
</svg>`;
