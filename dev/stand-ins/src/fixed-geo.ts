import {
  type LatLng,
  metresBetween,
  type Place,
  type RoadRoute,
  toDistanceKm,
  toLngLat,
} from '@frostlane/core';
import type { Geo } from '@frostlane/server';

const SPEED_KMH = 30;

export const FIXED_PLACES: Place[] = [
  { label: 'Frigorífico Kali', detail: 'Porongos 2944', lat: -34.8753327, lng: -56.1761316 },
  { label: 'Mercado Modelo', detail: 'Trento 2903', lat: -34.8724087, lng: -56.1540411 },
  { label: 'Café Brasilero', detail: 'Ituzaingó 1447', lat: -34.9056691, lng: -56.204693 },
].map((place) => ({ ...place, approximate: false }));

export function straightRoute(from: LatLng, to: LatLng): RoadRoute {
  const distanceKm = toDistanceKm(metresBetween(from, to));
  return {
    distanceKm,
    durationMin: Math.ceil((distanceKm / SPEED_KMH) * 60),
    line: [toLngLat(from), toLngLat(to)],
    turns: [{ kind: 'arrive', street: null, point: 1 }],
  };
}

/** Fixed suggestions and straight lines, for tests that are not about the map. */
export const fixedGeo: Geo = {
  area: { name: 'Montevideo', southWest: { lat: -35, lng: -56.4 }, northEast: { lat: -34.7, lng: -56 } },
  version: 'fixed',
  tile: () => undefined,
  search: () => FIXED_PLACES,
  reverse: (at) => ({ ...at, label: 'Dropped pin', detail: null, approximate: true }),
  route: straightRoute,
};
