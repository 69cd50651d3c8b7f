import { bearing, between, type LatLng, metresBetween, nearestShare } from '@frostlane/core';
import { pairsOf } from '../lists';
import { eastScale } from '../spatial';

export interface Foot {
  /** Metres from the start of the line. */
  along: number;
  /** Metres from the line. */
  away: number;
  bearing: number;
}

export const lengthOf = (points: LatLng[]): number =>
  pairsOf(points).reduce((sum, [from, to]) => sum + metresBetween(from, to), 0);

/** Where a line comes nearest to a point. */
export function footOn(points: LatLng[], at: LatLng): Foot {
  const scale = eastScale(at);
  let foot = { along: 0, away: Infinity, bearing: 0 };
  let along = 0;
  for (const [from, to] of pairsOf(points)) {
    const [x, y] = [(from.lng - at.lng) * scale, from.lat - at.lat];
    const share = nearestShare(x, y, (to.lng - from.lng) * scale, to.lat - from.lat);
    const away = metresBetween(at, between(from, to, share));
    const step = metresBetween(from, to);
    if (away < foot.away) foot = { along: along + share * step, away, bearing: bearing(from, to) };
    along += step;
  }
  return foot;
}
