import { snowflake, wheel } from './parts';

export const largeTruck = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 120">
<ellipse cx="120" cy="112" rx="117" ry="4" fill="#111214" opacity=".12"/>
<rect x="8" y="88" width="200" height="10" rx="3" fill="#111214"/>
<rect x="180" y="11" width="28" height="18" rx="4" fill="#111214"/>
<path d="M186 17.48h18M186 22.88h18" stroke="#B8C1D1" stroke-width="1.5" stroke-linecap="round"/>
<rect x="4" y="6" width="180" height="84" rx="6" fill="#FFFFFF" stroke="#B8C1D1" stroke-width="1.5"/>
<path d="M4.75 75h178.5v8H4.75z" fill="#F7CA21"/>
${snowflake({ x: 94, y: 41, arm: 'M0 0V-23M-5.5 -18.9L0 -13.3L5.5 -18.9', stroke: 4 })}
<path d="M187 35h24q7 0 10 6l10 22q2 4 2 9v26H187z" fill="#F7CA21"/>
<path d="M187 86h46v12H187z" fill="#E0AE0A"/>
<path d="M196 42h14q4 0 5.5 3.50l7.5 16.50H196z" fill="#111214"/>
<path d="M206 42h4l-9 20h-4z" fill="#CFE6F7" opacity=".35"/>
<path d="M197 69h7" stroke="#111214" stroke-width="2.5" stroke-linecap="round"/>
<rect x="227" y="78" width="6" height="6" rx="2" fill="#FFFFFF"/>
<rect x="221" y="91" width="15" height="8" rx="3" fill="#111214"/>
${wheel(36, 14)}
${wheel(67, 14)}
${wheel(204, 14)}
</svg>`;
