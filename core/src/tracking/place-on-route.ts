import type { RoadRoute, Turn } from '../api/geo';
import { type LatLng, METRES_A_DEGREE, RADIANS } from './geometry';
import { metresToPoints, pointAlong, type PointOnLine, routeLengthM } from './route-line';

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

function doubtOfFacing({ heading }: Vehicle, roadX: number, roadY: number): number {
  return typeof heading === 'number' ? 20 * (1 - Math.cos(heading * RADIANS - Math.atan2(roadX, roadY))) : 0;
}

/** Skipping far ahead is unlikely. Going back by more than GPS scatter is less likely still. */
function doubtOfProgress(gainM: number): number {
  return gainM >= 0 ? Math.min(20, gainM / 50) : Math.min(25, Math.max(0, -gainM - 20));
}

/** Tries each stretch of the line, on a flat map in metres with the vehicle at its origin. */
function match(route: RoadRoute, vehicle: Vehicle, previousM: number): { alongM: number; awayM: number } {
  const metres = metresToPoints(route);
  const metresADegreeEast = METRES_A_DEGREE * Math.cos(vehicle.lat * RADIANS);
  const best = { alongM: 0, awayM: Infinity, cost: Infinity };

  route.line.forEach((to, index, line) => {
    const behind = Math.max(0, index - 1);
    const from = line[behind] ?? to;
    const x = (from[0] - vehicle.lng) * metresADegreeEast;
    const y = (from[1] - vehicle.lat) * METRES_A_DEGREE;
    const roadX = (to[0] - from[0]) * metresADegreeEast;
    const roadY = (to[1] - from[1]) * METRES_A_DEGREE;
    const share = Math.max(0, Math.min(1, -(x * roadX + y * roadY) / (roadX * roadX + roadY * roadY || 1)));
    const nearX = x + share * roadX;
    const nearY = y + share * roadY;
    const awayM = Math.sqrt(nearX * nearX + nearY * nearY);
    if (awayM >= best.cost) return;

    const fromM = metres[behind] ?? 0;
    const alongM = fromM + share * ((metres[index] ?? 0) - fromM);
    const cost = awayM + doubtOfFacing(vehicle, roadX, roadY) + doubtOfProgress(alongM - previousM);
    best.awayM = Math.min(best.awayM, awayM);
    if (cost < best.cost) {
      best.cost = cost;
      best.alongM = alongM;
    }
  });
  return best;
}

function turnAfter(route: RoadRoute, travelledM: number): RoutePlace['nextTurn'] {
  const metres = metresToPoints(route);
  const metresTo = (turn: Turn): number => (metres[turn.point] ?? 0) - travelledM;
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
