import { bearing, between, type LatLng, type LngLat, metresBetween, toLatLng, toLngLat } from './geometry';

interface HasLine {
  line: LngLat[];
}

export interface PointOnLine extends LatLng {
  /** The way the road runs there. */
  heading: number;
}

const measured = new WeakMap<LngLat[], number[]>();

/** How far along a route each point of its line is. A line is measured only once. */
export function metresToPoints({ line }: HasLine): number[] {
  let metres = measured.get(line);
  if (!metres) {
    let sum = 0;
    metres = line
      .map(toLatLng)
      .map((point, index, all) => (sum += metresBetween(all[index - 1] ?? point, point)));
    measured.set(line, metres);
  }
  return metres;
}

export const routeLengthM = (route: HasLine): number => metresToPoints(route).at(-1) ?? 0;

/** The index of the first point beyond that distance, or else of the point that ends the line. */
function pointAhead(route: HasLine, metres: number): number {
  const [reachedM, endM] = [Math.max(0, metres), routeLengthM(route)];
  return metresToPoints(route).findIndex((alongM) => alongM > reachedM || alongM === endM);
}

/** The point that many metres along a route, held between its two ends. */
export function pointAlong(route: HasLine, metres: number): PointOnLine {
  const ahead = pointAhead(route, metres);
  const behind = Math.max(0, ahead - 1);
  const [from, to = from] = route.line.slice(behind, ahead + 1).map(toLatLng);
  if (!from || !to) throw new RangeError('A route needs at least one point');
  const [fromM = 0, toM = 1] = metresToPoints(route).slice(behind, ahead + 1);
  const { lat, lng } = between(from, to, Math.max(0, Math.min(1, (metres - fromM) / (toM - fromM))));
  return { lat, lng, heading: bearing(from, to) };
}

/** Cuts a route's line in two. Each part has at least two points, as GeoJSON asks. */
export function splitRoute(route: HasLine, metres: number): { travelled: LngLat[]; remaining: LngLat[] } {
  const ahead = pointAhead(route, metres);
  const cut = toLngLat(pointAlong(route, metres));
  return {
    travelled: [...route.line.slice(0, Math.max(1, ahead)), cut],
    remaining: [cut, ...route.line.slice(ahead)],
  };
}
