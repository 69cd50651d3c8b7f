import type { RoadRoute, Turn } from '../api/geo';
import { type LatLng, METRES_A_DEGREE, RADIANS } from './geometry';
import { pointAlong, type PointOnLine, routeLengthM, stretchesOf } from './route-line';

/** Wider than GPS error in a street, and narrower than a city block. */
export const OFF_ROUTE_M = 50;

export interface RoutePlace {
  /** The position, moved onto the line. */
  point: PointOnLine;
  /** For `splitRoute`, for `pointAlong`, and for the next call of `placeOnRoute`. */
  travelledM: number;
  leftM: number;
  leftMin: number;
  offRoute: boolean;
  nextTurn: (Turn & { inM: number }) | null;
}

type Vehicle = LatLng & { heading?: number | null };

// Where a route passes near itself, the nearest stretch may be the wrong one. These two doubts are
// added to a stretch's distance, so they count in metres.

function doubtOfFacing(heading: Vehicle['heading'], road: number): number {
  return typeof heading === 'number' ? 20 * (1 - Math.cos((heading - road) * RADIANS)) : 0;
}

/** Skipping far ahead is unlikely. Going back by more than GPS scatter is less likely still. */
function doubtOfProgress(gainM: number): number {
  return gainM >= 0 ? Math.min(20, gainM / 50) : Math.min(25, Math.max(0, -gainM - 20));
}

function match(route: RoadRoute, vehicle: Vehicle, previousM: number): { alongM: number; awayM: number } {
  const squeeze = Math.cos(vehicle.lat * RADIANS);
  const best = { alongM: 0, awayM: Infinity, cost: Infinity };
  for (const { from, to, startM, lengthM, heading } of stretchesOf(route)) {
    const roadX = (to.lng - from.lng) * squeeze;
    const roadY = to.lat - from.lat;
    const x = (vehicle.lng - from.lng) * squeeze;
    const y = vehicle.lat - from.lat;
    const share = lengthM && Math.max(0, Math.min(1, (x * roadX + y * roadY) / (roadX ** 2 + roadY ** 2)));
    const awayM = Math.sqrt((x - share * roadX) ** 2 + (y - share * roadY) ** 2) * METRES_A_DEGREE;
    if (awayM >= best.cost) continue;

    const alongM = startM + share * lengthM;
    const cost = awayM + doubtOfFacing(vehicle.heading, heading) + doubtOfProgress(alongM - previousM);
    best.awayM = Math.min(best.awayM, awayM);
    if (cost < best.cost) {
      best.cost = cost;
      best.alongM = alongM;
    }
  }
  return best;
}

function turnAfter(route: RoadRoute, travelledM: number): RoutePlace['nextTurn'] {
  const stretches = stretchesOf(route);
  const metresTo = (turn: Turn): number => (stretches[turn.point]?.startM ?? 0) - travelledM;
  const next = route.turns.find((turn) => turn.kind === 'arrive' || metresTo(turn) > 0);
  return next ? { ...next, inM: Math.max(0, metresTo(next)) } : null;
}

/** Places a vehicle on a route. `previousM` is its last `travelledM` on this same route, if it has one. */
export function placeOnRoute(route: RoadRoute, vehicle: Vehicle, previousM = 0): RoutePlace {
  const { alongM, awayM } = match(route, vehicle, previousM);
  const lengthM = routeLengthM(route);
  const leftM = Math.max(0, lengthM - alongM);
  return {
    point: pointAlong(route, alongM),
    travelledM: alongM,
    leftM,
    leftMin: lengthM && (route.durationMin * leftM) / lengthM,
    offRoute: awayM > OFF_ROUTE_M,
    nextTurn: turnAfter(route, alongM),
  };
}
