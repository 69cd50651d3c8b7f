import { bearing, between, type LatLng, type LngLat, metresBetween, toLatLng, toLngLat } from './geometry';

interface HasLine {
  line: LngLat[];
}

export interface PointOnLine extends LatLng {
  /** The way the road runs there. */
  heading: number;
}

/** Packed, because a server scans thousands of lines a second. */
export interface MeasuredLine {
  lngs: Float64Array;
  lats: Float64Array;
  /** How far along the line each point is. */
  metres: Float64Array;
  lengthM: number;
}

const measured = new WeakMap<LngLat[], MeasuredLine>();

/** A line is measured only once. */
export function measureRoute({ line }: HasLine): MeasuredLine {
  const known = measured.get(line);
  if (known) return known;

  const points = line.map(toLatLng);
  let lengthM = 0;
  const fresh = {
    lngs: Float64Array.from(points, ({ lng }) => lng),
    lats: Float64Array.from(points, ({ lat }) => lat),
    metres: Float64Array.from(points, (to, index) => (lengthM += metresBetween(points[index - 1] ?? to, to))),
    lengthM,
  };
  measured.set(line, fresh);
  return fresh;
}

export const routeLengthM = (route: HasLine): number => measureRoute(route).lengthM;

/** The index of the first point beyond that distance, or else of the point that ends the line. */
export function pointAhead({ metres, lengthM }: MeasuredLine, reachedM: number): number {
  let low = 0;
  for (let high = metres.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    const alongM = metres[middle] ?? lengthM;
    if (alongM > Math.max(0, reachedM) || alongM === lengthM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The point that many metres along a route, held between its two ends. */
export function pointAlong(route: HasLine, metres: number): PointOnLine {
  const ahead = pointAhead(measureRoute(route), metres);
  const behind = Math.max(0, ahead - 1);
  const [from, to = from] = route.line.slice(behind, ahead + 1).map(toLatLng);
  if (!from || !to) throw new RangeError('A route needs at least one point');
  const [fromM = 0, toM = 1] = measureRoute(route).metres.subarray(behind, ahead + 1);
  const { lat, lng } = between(from, to, Math.max(0, Math.min(1, (metres - fromM) / (toM - fromM))));
  return { lat, lng, heading: bearing(from, to) };
}

/** Cuts a route's line in two. Each part has at least two points, as GeoJSON asks. */
export function splitRoute(route: HasLine, metres: number): { travelled: LngLat[]; remaining: LngLat[] } {
  const ahead = pointAhead(measureRoute(route), metres);
  const cut = toLngLat(pointAlong(route, metres));
  return {
    travelled: [...route.line.slice(0, Math.max(1, ahead)), cut],
    remaining: [cut, ...route.line.slice(ahead)],
  };
}
