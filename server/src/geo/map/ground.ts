import { setOf } from '../lists';
import type { Tags } from '../osm/elements';

const WATER = setOf('water bay riverbank dock reservoir basin');
const GREEN = setOf(`
  park garden golf_course pitch nature_reserve recreation_ground village_green grass meadow forest wood cemetery
`);
const WATER_LINES = setOf('river canal stream coastline');

/** How a surface is coloured, if it is drawn at all. */
export function groundOf({
  natural,
  waterway,
  landuse,
  leisure,
}: Tags): 'water' | 'green' | 'sand' | undefined {
  if ([natural, waterway, landuse].some((value) => WATER.has(value))) return 'water';
  if ([natural, leisure, landuse].some((value) => GREEN.has(value))) return 'green';
  return natural === 'beach' ? 'sand' : undefined;
}

export const isWaterLine = ({ waterway, natural, tunnel }: Tags): boolean =>
  WATER_LINES.has(waterway ?? natural) && !tunnel;
