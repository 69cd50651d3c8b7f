export const savedPlace = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 130">
<ellipse cx="80" cy="120" rx="68" ry="4" fill="#111214" opacity=".12"/>
<g stroke="#111214" stroke-width="3" stroke-linejoin="round" stroke-linecap="round">
<path d="M20 118V66l52-22 52 22v52z" fill="#FFFFFF"/>
<path d="M14 68l58-25 58 25" fill="none" stroke-width="7"/>
<path d="M46 118V78h52v40z" fill="#F7CA21"/>
<path d="M46 88h52M46 98h52M46 108h52"/>
<path d="M126 70c-14-16-22-26-22-38a22 22 0 0 1 44 0c0 12-8 22-22 38z" fill="#F7CA21"/>
<path d="M126 22l3 7 7.5 .6-5.7 5 1.7 7.4-6.5-4-6.5 4 1.7-7.4-5.7-5 7.5-.6z" fill="#111214" stroke-width="2"/>
</g>
</svg>`;
