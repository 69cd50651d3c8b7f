export const roadClosed = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 120">
<ellipse cx="80" cy="110" rx="62" ry="4" fill="#111214" opacity=".12"/>
<path d="M44 30v78M116 30v78M34 108h20M106 108h20" stroke="#111214" stroke-width="7" stroke-linecap="round"/>
<circle cx="44" cy="21" r="9" fill="#F7CA21" stroke="#111214" stroke-width="3"/>
<circle cx="116" cy="21" r="9" fill="#F7CA21" stroke="#111214" stroke-width="3"/>
<rect x="18" y="40" width="124" height="30" rx="6" fill="#F7CA21"/>
<path d="M42 40h15L41 70H26zM73 40h15L72 70H57zM104 40h15l-16 30H88zM135 40h2l5 5v10l-8 15h-15z" fill="#111214"/>
<rect x="18" y="40" width="124" height="30" rx="6" fill="none" stroke="#111214" stroke-width="3"/>
<rect x="30" y="80" width="100" height="11" rx="4" fill="#FFFFFF" stroke="#111214" stroke-width="3"/>
</svg>`;
