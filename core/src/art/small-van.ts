import { snowflake, wheel } from './parts';

export const smallVan = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 120">
<ellipse cx="120" cy="112" rx="82" ry="4" fill="#111214" opacity=".12"/>
<rect x="108" y="31" width="34" height="13" rx="4" fill="#111214"/>
<path d="M114 35.68h24M114 39.58h24" stroke="#B8C1D1" stroke-width="1.5" stroke-linecap="round"/>
<path d="M50 41h100q8 0 12 6l14 22 14 4q8 2.5 8 11v14H42V49q0-8 8-8z" fill="#F7CA21"/>
<path d="M42 87h156v11H42z" fill="#E0AE0A"/>
<rect x="50" y="48" width="78" height="33" rx="5" fill="#FFFFFF"/>
${snowflake({ x: 89, y: 64.5, arm: 'M0 0V-11.5M-2.8 -9.4L0 -6.7L2.8 -9.4', stroke: 2.2 })}
<path d="M137 49h13q4 0 6 3l11 17h-30z" fill="#111214"/>
<path d="M148 49h4l-9 20h-4z" fill="#CFE6F7" opacity=".35"/>
<path d="M138 76h7" stroke="#111214" stroke-width="2.5" stroke-linecap="round"/>
<rect x="189" y="77" width="8" height="6" rx="2" fill="#FFFFFF"/>
<rect x="186" y="91" width="15" height="8" rx="3" fill="#111214"/>
<rect x="39" y="91" width="12" height="8" rx="3" fill="#111214"/>
${wheel(74, 13)}
${wheel(166, 13)}
</svg>`;
