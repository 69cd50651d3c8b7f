import { MINUTE, SECOND } from '@frostlane/core';
import { setOf } from '../lists';
import type { Tags } from '../osm/elements';

/** What a truck averages between junctions in daytime traffic. It drives on no other kind of highway. */
const KMH_BY_CLASS: Partial<Record<string, number>> = {
  motorway: 75,
  motorway_link: 40,
  trunk: 45,
  trunk_link: 32,
  primary: 34,
  primary_link: 28,
  secondary: 31,
  secondary_link: 26,
  tertiary: 28,
  tertiary_link: 24,
  unclassified: 25,
  residential: 24,
  road: 20,
  service: 12,
  living_street: 10,
  pedestrian: 6,
};
const SHARE_OF_LIMIT = 0.85;
const KMH_PER_MPH = 1.609;
const ROUGH_SHARE = 0.8;
const ROUGH = setOf('unpaved dirt earth ground grass sand mud gravel compacted cobblestone sett');

export const SIGNAL_MS = 6 * SECOND;
export const TURN_AROUND_MS = MINUTE;
const RIGHT_ANGLE_MS = 9 * SECOND;

export const isRoad = ({ highway = '', area, service }: Tags): boolean =>
  Object.hasOwn(KMH_BY_CLASS, highway) && area !== 'yes' && service !== 'emergency_access';

export function speedKmh({ highway = '', maxspeed = '', surface }: Tags): number {
  const limit = parseFloat(maxspeed) * (maxspeed.endsWith('mph') ? KMH_PER_MPH : 1);
  const usual = Math.min(KMH_BY_CLASS[highway] ?? 0, limit > 0 ? limit * SHARE_OF_LIMIT : Infinity);
  return ROUGH.has(surface) ? usual * ROUGH_SHARE : usual;
}

/** A bend costs next to nothing, and a hairpin about three corners. */
export const turnMs = (degrees: number): number => Math.round(RIGHT_ANGLE_MS * (degrees / 90) ** 2);
