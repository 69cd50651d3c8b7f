export const checklist = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 140 140">
<ellipse cx="70" cy="130" rx="48" ry="4" fill="#111214" opacity=".12"/>
<rect x="24" y="16" width="84" height="110" rx="10" fill="#F7CA21" stroke="#111214" stroke-width="3"/>
<rect x="33" y="28" width="66" height="89" rx="5" fill="#FFFFFF"/>
<rect x="48" y="9" width="36" height="18" rx="6" fill="#111214"/>
<path d="M41 50l5 5 8-10M41 74l5 5 8-10" fill="none" stroke="#111214" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M63 51h27M63 75h20M63 99h12" stroke="#B8C1D1" stroke-width="4" stroke-linecap="round"/>
<circle cx="47" cy="99" r="5" fill="none" stroke="#B8C1D1" stroke-width="3"/>
<circle cx="105" cy="104" r="22" fill="#111214" stroke="#FFFFFF" stroke-width="3"/>
<path d="M105 92v13l8 5" fill="none" stroke="#F7CA21" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
