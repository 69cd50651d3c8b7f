const ARM_ANGLES = [0, 60, 120, 180, 240, 300];

interface Snowflake {
  x: number;
  y: number;
  /** The path of the arm that points up, from the centre. */
  arm: string;
  stroke: number;
  color?: string;
}

export const snowflake = ({ x, y, arm, stroke, color = '#111214' }: Snowflake): string =>
  `<g transform="translate(${x} ${y})" stroke="${color}" stroke-width="${stroke}" stroke-linecap="round" stroke-linejoin="round" fill="none">
${ARM_ANGLES.map((angle) => `<path transform="rotate(${angle})" d="${arm}"/>`).join('\n')}
</g>`;

const ROAD_Y = 112;

export function wheel(x: number, radius: number): string {
  const centre = `cx="${x}" cy="${ROAD_Y - radius}"`;
  return `<circle ${centre} r="${radius}" fill="#111214"/>
<circle ${centre} r="${radius / 2}" fill="#E4E9F2"/>
<circle ${centre} r="2" fill="#111214"/>`;
}
