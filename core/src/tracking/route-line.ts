import { bearing, between, type LatLng, type LngLat, metresBetween, toLatLng, toLngLat } from './geometry';

interface HasLine {
  line: LngLat[];
}

/** The straight piece from one point of a line to the next. */
export interface Stretch {
  from: LatLng;
  to: LatLng;
  /** How far along the line it starts. */
  startM: number;
  lengthM: number;
  heading: number;
}

export interface PointOnLine extends LatLng {
  /** The way the road runs there. */
  heading: number;
}

const measured = new WeakMap<LngLat[], Stretch[]>();

/** One for each point of the line, so the last has no length. A line is measured only once. */
export function stretchesOf({ line }: HasLine): Stretch[] {
  const known = measured.get(line);
  if (known) return known;

  let startM = 0;
  let heading = 0;
  const stretches = line.map(toLatLng).map((from, index, points) => {
    const to = points[index + 1] ?? from;
    const lengthM = metresBetween(from, to);
    if (lengthM > 0) heading = bearing(from, to);
    const stretch = { from, to, startM, lengthM, heading };
    startM += lengthM;
    return stretch;
  });
  measured.set(line, stretches);
  return stretches;
}

export const routeLengthM = (route: HasLine): number => stretchesOf(route).at(-1)?.startM ?? 0;

/** How many of the line's points lie at or before that distance. */
function pointsPassed(route: HasLine, metres: number): number {
  const ahead = stretchesOf(route).findIndex(({ startM }) => startM > Math.max(0, metres));
  return ahead === -1 ? route.line.length : ahead;
}

/** The point that many metres along a route, held between its two ends. */
export function pointAlong(route: HasLine, metres: number): PointOnLine {
  const stretch = stretchesOf(route)[pointsPassed(route, metres) - 1];
  if (!stretch) throw new RangeError('A route needs at least one point');
  const { from, to, startM, lengthM, heading } = stretch;
  return { ...between(from, to, lengthM && Math.max(0, metres - startM) / lengthM), heading };
}

/** Cuts a route's line in two. Each part has at least two points, as GeoJSON asks. */
export function splitRoute(route: HasLine, metres: number): { travelled: LngLat[]; remaining: LngLat[] } {
  const passed = pointsPassed(route, metres);
  const cut = toLngLat(pointAlong(route, metres));
  return {
    travelled: [...route.line.slice(0, passed), cut],
    remaining: [cut, ...route.line.slice(Math.min(passed, route.line.length - 1))],
  };
}
