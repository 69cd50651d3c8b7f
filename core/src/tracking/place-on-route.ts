import type { RoadRoute, Turn } from '../api/geo';
import { type LatLng, METRES_A_DEGREE, RADIANS } from './geometry';
import { measureRoute, pointAlong, type PointOnLine } from './route-line';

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

type Vehicle = LatLng & { heading?: number | null };

const nth = (values: Float64Array, index: number): number => values[index] ?? 0;

// Where a route passes near itself, the nearest stretch may be the wrong one. These two doubts are
// added to a stretch's distance, so they count in metres.

function doubtOfFacing({ heading }: Vehicle, roadX: number, roadY: number): number {
  return typeof heading === 'number' ? 20 * (1 - Math.cos(heading * RADIANS - Math.atan2(roadX, roadY))) : 0;
}

/** Skipping far ahead is unlikely. Going back by more than GPS scatter is less likely still. */
function doubtOfProgress(gainM: number): number {
  return gainM >= 0 ? Math.min(20, gainM / 50) : Math.min(25, Math.max(0, -gainM - 20));
}

/** `placeOnRoute` without the parts that only a screen needs. */
export function progressOnRoute(route: RoadRoute, vehicle: Vehicle, previousM: number): RouteProgress {
  const { lngs, lats, metres, lengthM } = measureRoute(route);
  const metresADegreeEast = METRES_A_DEGREE * Math.cos(vehicle.lat * RADIANS);
  let travelledM = 0;
  let nearestM = Infinity;
  let lowestCost = Infinity;

  // Each stretch of the line is tried on a flat map in metres, with the vehicle at its origin.
  for (let from = 0, to = 0; to < metres.length; from = to++) {
    const x = (nth(lngs, from) - vehicle.lng) * metresADegreeEast;
    const y = (nth(lats, from) - vehicle.lat) * METRES_A_DEGREE;
    const roadX = (nth(lngs, to) - nth(lngs, from)) * metresADegreeEast;
    const roadY = (nth(lats, to) - nth(lats, from)) * METRES_A_DEGREE;
    const share = Math.max(0, Math.min(1, -(x * roadX + y * roadY) / (roadX * roadX + roadY * roadY || 1)));
    const nearX = x + share * roadX;
    const nearY = y + share * roadY;
    const awayM = Math.sqrt(nearX * nearX + nearY * nearY);
    if (awayM >= lowestCost) continue;

    const alongM = nth(metres, from) + share * (nth(metres, to) - nth(metres, from));
    const cost = awayM + doubtOfFacing(vehicle, roadX, roadY) + doubtOfProgress(alongM - previousM);
    if (cost < lowestCost) travelledM = alongM;
    lowestCost = Math.min(lowestCost, cost);
    nearestM = Math.min(nearestM, awayM);
  }

  const leftM = Math.max(0, lengthM - travelledM);
  const leftMin = lengthM && (route.durationMin * leftM) / lengthM;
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
  const progress = progressOnRoute(route, vehicle, previousM);
  const { travelledM } = progress;
  return { ...progress, point: pointAlong(route, travelledM), nextTurn: turnAfter(route, travelledM) };
}
