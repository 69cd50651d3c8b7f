import { setOf } from '../lists';
import type { Tags } from '../osm/elements';

/** A `local` road may be used to reach a stop, but not as a way through. */
type Access = 'open' | 'local' | 'closed';
type Direction = 'forward' | 'backward';

/** One route prices every vehicle type, so it must suit the largest. In tonnes and metres. */
const TRUCK = { maxweight: 18, maxweightrating: 18, maxheight: 3.8, maxwidth: 2.6, maxlength: 10 };
const UNITS: Partial<Record<string, number>> = {
  kg: 0.001,
  lbs: 0.000454,
  st: 0.907,
  ft: 0.3048,
  "'": 0.3048,
};
const INCH = 0.0254;

/** From the most to the least specific. The first that a road has decides. */
export const TRUCK_MODES = ['hgv', 'goods', 'motorcar', 'motor_vehicle', 'vehicle'];
const ACCESS_KEYS = [...TRUCK_MODES, 'access'];
const KEYS_FOR = {
  forward: ACCESS_KEYS.flatMap((key) => [`${key}:forward`, key]),
  backward: ACCESS_KEYS.flatMap((key) => [`${key}:backward`, key]),
};

const OPEN = setOf('yes designated permissive official unknown');
const LOCAL = setOf('destination delivery customers discouraged local');
const PASSABLE_BARRIERS = setOf(`
  no gate lift_gate swing_gate sliding_gate entrance toll_booth border_control cattle_grid kerb
  height_restrictor sally_port bump_gate
`);

function signedAccess(tags: Tags, keys: string[]): Access | undefined {
  const key = keys.find((each) => tags[each]);
  const values = key && tags[key]?.split(/\s*;\s*/);
  if (!values) return undefined;
  if (values.some((value) => OPEN.has(value))) return 'open';
  return values.some((value) => LOCAL.has(value)) ? 'local' : 'closed';
}

/** Reads 3.5, 3,5 t, 3500 kg and 12'6". A word such as "none" sets no limit. */
function limitOf(text: string): number {
  const [, amount, unit = '', inches = 0] = /^(\d+(?:[.,]\d+)?)\s*([a-z]+|')?\s*(\d+)?/.exec(text) ?? [];
  return amount ? Number(amount.replace(',', '.')) * (UNITS[unit] ?? 1) + Number(inches) * INCH : Infinity;
}

function accessBySize(tags: Tags): Access {
  const exceeded = Object.entries(TRUCK).filter(([key, size]) => {
    const limit = tags[`${key}:hgv`] ?? tags[key] ?? tags[`${key}:physical`];
    return limit && limitOf(limit) < size;
  });
  if (exceeded.length === 0) return 'open';
  const exceptDeliveries = /^none\s*@.*(destination|delivery)/;
  return exceeded.every(([key]) => exceptDeliveries.test(tags[`${key}:conditional`] ?? ''))
    ? 'local'
    : 'closed';
}

export const isRoundabout = ({ junction }: Tags): boolean =>
  junction === 'roundabout' || junction === 'circular';

function runs(tags: Tags, direction: Direction): boolean {
  const implied = isRoundabout(tags) || tags.highway === 'motorway' ? 'yes' : 'no';
  const oneway = tags['oneway:hgv'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? implied;
  if (['yes', 'true', '1'].includes(oneway)) return direction === 'forward';
  if (['-1', 'reverse'].includes(oneway)) return direction === 'backward';
  return oneway !== 'reversible';
}

export function roadAccess(tags: Tags, direction: Direction): Access {
  if (!runs(tags, direction)) return 'closed';
  const rules = [signedAccess(tags, KEYS_FOR[direction]), accessBySize(tags)];
  if (tags.highway === 'pedestrian') rules.push(TRUCK_MODES.some((mode) => tags[mode]) ? 'local' : 'closed');
  if (rules.includes('closed')) return 'closed';
  return rules.includes('local') ? 'local' : 'open';
}

export function blocksTrucks(tags: Tags): boolean {
  if (!tags.barrier) return false;
  if (tags.locked === 'yes' || accessBySize(tags) === 'closed') return true;
  const signed = signedAccess(tags, ACCESS_KEYS);
  return signed ? signed === 'closed' : !PASSABLE_BARRIERS.has(tags.barrier);
}
