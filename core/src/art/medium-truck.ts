import { snowflake, wheel } from './parts';

type Paint = Record<'body' | 'sill' | 'glass' | 'handle' | 'outline', string>;

const truckIn = ({ body, sill, glass, handle, outline }: Paint): string =>
  `<ellipse cx="120" cy="112" rx="98" ry="4" fill="#111214" opacity=".12"/>
<rect x="32" y="88" width="150" height="10" rx="3" fill="#111214"/>
<rect x="156" y="25" width="26" height="15" rx="4" fill="#111214"/>
<path d="M162 30.4h16M162 34.9h16" stroke="#B8C1D1" stroke-width="1.5" stroke-linecap="round"/>
<rect x="28" y="20" width="132" height="70" rx="6" fill="#FFFFFF" stroke="${outline}" stroke-width="1.5"/>
<path d="M28.75 75h130.5v8H28.75z" fill="${body}"/>
${snowflake({ x: 94, y: 48, arm: 'M0 0V-18M-4.3 -14.8L0 -10.4L4.3 -14.8', stroke: 3.2 })}
<path d="M163 45h24q7 0 10 6l10 22q2 4 2 9v16H163z" fill="${body}"/>
<path d="M163 86h46v12H163z" fill="${sill}"/>
<path d="M172 52h14q4 0 5.5 3.50l7.5 16.50H172z" fill="${glass}"/>
<path d="M182 52h4l-9 20h-4z" fill="#CFE6F7" opacity=".35"/>
<path d="M173 79h7" stroke="${handle}" stroke-width="2.5" stroke-linecap="round"/>
<rect x="203" y="78" width="6" height="6" rx="2" fill="#FFFFFF"/>
<rect x="197" y="91" width="15" height="8" rx="3" fill="#111214"/>
${wheel(62, 13)}
${wheel(181, 13)}`;

export const mediumTruck = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 240 120">
${truckIn({ body: '#F7CA21', sill: '#E0AE0A', glass: '#111214', handle: '#111214', outline: '#B8C1D1' })}
</svg>`;

/** The same truck at speed, and dark, to stand on yellow. */
export const heroTruck = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-8 0 240 120">
<path d="M4 38h14M-4 54h22M8 70h10" stroke="#111214" stroke-width="3" stroke-linecap="round"/>
${truckIn({ body: '#34363C', sill: '#232428', glass: '#CFE6F7', handle: '#B8C1D1', outline: '#111214' })}
</svg>`;
