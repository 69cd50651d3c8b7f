export interface LatLng {
  lat: number;
  lng: number;
}

/** A point of a line, in GeoJSON's order. */
export type LngLat = [lng: number, lat: number];

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
/** Of latitude. */
export const METRES_A_DEGREE = EARTH_RADIUS_M * RADIANS;

export const toLatLng = ([lng, lat]: LngLat): LatLng => ({ lat, lng });
export const toLngLat = ({ lat, lng }: LatLng): LngLat => [lng, lat];

export function metresBetween(a: LatLng, b: LatLng): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, for points within a city of each other. */
export function bearing(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos(from.lat * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

export function between(from: LatLng, to: LatLng, share: number): LatLng {
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** How far along a stretch, from 0 to 1, it comes nearest to the origin of a flat map. */
export function nearestShare(startX: number, startY: number, runX: number, runY: number): number {
  return Math.max(0, Math.min(1, -(startX * runX + startY * runY) / (runX * runX + runY * runY || 1)));
}

/** The figure that is shown is the figure that is priced. */
export const toDistanceKm = (metres: number): number => Math.round(metres / 100) / 10;
