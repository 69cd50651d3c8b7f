import { type LatLng, toLngLat } from '@frostlane/core';
import type { Feature, Geometry } from 'geojson';
import { setOf } from '../lists';
import type { Line, MapExtract, Surface } from '../osm/extract';
import { isRoad } from '../roads/pace';
import { boundsOf, isWithin } from '../spatial';
import { groundOf } from './ground';

/** The layers of a tile, with the zoom from which each is in it. */
export const FIRST_ZOOM = { ground: 8, streams: 10, lanes: 14, streets: 10, avenues: 0, districts: 11 };
export type LayerName = keyof typeof FIRST_ZOOM;

const AVENUES = setOf('motorway trunk primary');
const LANES = setOf('service pedestrian track');

const feature = (geometry: Geometry, properties: Feature['properties']): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

const lineFeature = ({ points, tags: { name, highway } }: Line): Feature =>
  feature(
    { type: 'LineString', coordinates: points.map(toLngLat) },
    highway ? { name: name ?? '', class: highway } : {},
  );

function groundFeatures({ tags, outer, inner }: Surface): Feature[] {
  const ground = groundOf(tags);
  if (!ground) return [];
  const closed = (ring: LatLng[]): number[][] => [...ring, ...ring.slice(0, 1)].map(toLngLat);
  return outer.map((ring) => {
    const bounds = boundsOf(ring);
    const holes = inner.filter((hole) => hole.every((point) => isWithin(bounds, point)));
    return feature({ type: 'Polygon', coordinates: [ring, ...holes].map(closed) }, { class: ground });
  });
}

function layerOf({ tags }: Line): LayerName | undefined {
  if (tags.area === 'yes') return undefined;
  if (AVENUES.has(tags.highway)) return 'avenues';
  if (LANES.has(tags.highway)) return tags.tunnel ? undefined : 'lanes';
  return isRoad(tags) ? 'streets' : undefined;
}

export function featuresOf(
  layer: LayerName,
  { highways, waterLines, surfaces, listings }: MapExtract,
): Feature[] {
  switch (layer) {
    case 'ground':
      return surfaces.flatMap(groundFeatures);
    case 'streams':
      return waterLines.map(lineFeature);
    case 'districts':
      return listings.districts.map(({ name, spread, ...at }) =>
        feature({ type: 'Point', coordinates: toLngLat(at) }, { name, spread }),
      );
    default:
      return highways.filter((line) => layerOf(line) === layer).map(lineFeature);
  }
}
