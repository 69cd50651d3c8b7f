import type { RoadRoute, Turn } from '../api/geo';
import { type LatLng, METRES_A_DEGREE, nearestShare, RADIANS } from './geometry';
import { type MeasuredLine, measureRoute, pointAhead, pointAlong, type PointOnLine } from './route-line';

/** Wider than GPS error in a street, and narrower than a city block. */
export const OFF_ROUTE_M = 50;

interface RouteProgress {
  /** For `splitRoute`, for `pointAlong`, and for placing the next position. */
  travelledM: number;
  leftM: number;
  leftMin: number;
  offRoute: boolean;
}

export interface RoutePlace extends RouteProgress {
  /** The position, moved onto the line. */
  point: PointOnLine;
  nextTurn: (Turn & { inM: number }) | null;
}

/** All that progress needs of a route, at a fraction of its size. */
export type MeasuredRoute = MeasuredLine & Pick<RoadRoute, 'durationMin'>;

export function toMeasuredRoute(route: RoadRoute): MeasuredRoute {
  return { durationMin: route.durationMin, ...measureRoute(route) };
}

type Vehicle = LatLng & { heading?: number | null };

const nth = (values: Float64Array, index: number): number => values[index] ?? 0;

// Where a route passes near itself, the nearest stretch may be the wrong one. These two doubts are
// added to a stretch's distance, so they count in metres.

function doubtOfFacing({ heading }: Vehicle, { roadX, roadY }: Foot): number {
  return typeof heading === 'number' ? 20 * (1 - Math.cos(heading * RADIANS - Math.atan2(roadX, roadY))) : 0;
}

/** Skipping far ahead is unlikely. Going back by more than GPS scatter is less likely still. */
function doubtOfProgress(gainM: number): number {
  return gainM >= 0 ? Math.min(20, gainM / 50) : Math.min(25, Math.max(0, -gainM - 20));
}

/** Where a stretch of the line comes nearest to a point, and the way it runs. All in metres. */
type Foot = Record<'awayM' | 'alongM' | 'roadX' | 'roadY', number>;

/** Works on a flat map with the point at its origin. A stretch is named by the index of its end. */
function footOnStretch(
  { lngs, lats, metres }: MeasuredLine,
  to: number,
  at: LatLng,
  degreeEastM: number,
): Foot {
  const from = Math.max(0, to - 1);
  const x = (nth(lngs, from) - at.lng) * degreeEastM;
  const y = (nth(lats, from) - at.lat) * METRES_A_DEGREE;
  const roadX = (nth(lngs, to) - nth(lngs, from)) * degreeEastM;
  const roadY = (nth(lats, to) - nth(lats, from)) * METRES_A_DEGREE;
  const share = nearestShare(x, y, roadX, roadY);
  const nearX = x + share * roadX;
  const nearY = y + share * roadY;
  const alongM = nth(metres, from) + share * (nth(metres, to) - nth(metres, from));
  return { awayM: Math.sqrt(nearX * nearX + nearY * nearY), alongM, roadX, roadY };
}

/** `placeOnRoute` without the parts that only a screen needs. */
export function progressOnRoute(route: MeasuredRoute, vehicle: Vehicle, previousM: number): RouteProgress {
  const { metres, lengthM, durationMin } = route;
  const degreeEastM = METRES_A_DEGREE * Math.cos(vehicle.lat * RADIANS);
  let travelledM = 0;
  let nearestM = Infinity;
  let lowestCost = Infinity;

  // Onwards from the last place and then back, since a near stretch found early rules out most others.
  const last = pointAhead(route, previousM);
  for (let step = 1; step >= -1; step -= 2) {
    for (let to = step > 0 ? last : last - 1; to >= 0 && to < metres.length; to += step) {
      const foot = footOnStretch(route, to, vehicle, degreeEastM);
      const { awayM, alongM } = foot;
      const gainM = alongM - previousM;
      // This doubt only grows from here on.
      if (gainM * step > 0 && doubtOfProgress(gainM) >= lowestCost) break;
      if (awayM < lowestCost) {
        const cost = awayM + doubtOfFacing(vehicle, foot) + doubtOfProgress(gainM);
        if (cost < lowestCost) travelledM = alongM;
        lowestCost = Math.min(lowestCost, cost);
        nearestM = Math.min(nearestM, awayM);
      } else {
        // The road must run at least this far to come near enough, allowing for the flat map's error.
        const next = pointAhead(route, alongM + step * 0.9 * (awayM - lowestCost));
        if ((next - to) * step > 0) to = next - step;
      }
    }
  }

  const leftM = Math.max(0, lengthM - travelledM);
  const leftMin = lengthM && (durationMin * leftM) / lengthM;
  return { travelledM, leftM, leftMin, offRoute: nearestM > OFF_ROUTE_M };
}

function turnAfter(route: RoadRoute, travelledM: number): RoutePlace['nextTurn'] {
  const { metres } = measureRoute(route);
  const metresTo = (turn: Turn): number => nth(metres, turn.point) - travelledM;
  const next = route.turns.find((turn) => turn.kind === 'arrive' || metresTo(turn) > 0);
  return next ? { ...next, inM: Math.max(0, metresTo(next)) } : null;
}

/** Places a vehicle on a route. `previousM` is its last `travelledM` on this same route, if it has one. */
export function placeOnRoute(route: RoadRoute, vehicle: Vehicle, previousM = 0): RoutePlace {
  const progress = progressOnRoute(toMeasuredRoute(route), vehicle, previousM);
  const { travelledM } = progress;
  return { ...progress, point: pointAlong(route, travelledM), nextTurn: turnAfter(route, travelledM) };
}
