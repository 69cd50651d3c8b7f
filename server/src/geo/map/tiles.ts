import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import type { TileAddress } from '../geo';
import type { MapExtract } from '../osm/extract';
import { featuresOf, FIRST_ZOOM, type LayerName } from './layers';

/** Maps enlarge the tiles of this zoom to go closer. */
export const LAST_ZOOM = 14;
const EXTENT = 8192;
const CACHE_BYTES = 8 * 1024 * 1024;

export class Tiles {
  private readonly layers = new Map<LayerName, GeoJSONVT>();
  private readonly cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (tile) => tile.buffer.byteLength,
  });

  constructor(extract: MapExtract) {
    for (const name of Object.keys(FIRST_ZOOM) as LayerName[]) {
      const features = featuresOf(name, extract);
      const options = { maxZoom: LAST_ZOOM, extent: EXTENT, buffer: 128, tolerance: 2 };
      this.layers.set(name, new GeoJSONVT({ type: 'FeatureCollection', features }, options));
    }
  }

  get({ z, x, y }: TileAddress): Buffer | undefined {
    const key = `${z}/${x}/${y}`;
    if (!this.cache.has(key)) this.cache.set(key, this.draw({ z, x, y }));
    return this.cache.get(key);
  }

  private draw({ z, x, y }: TileAddress): Buffer | undefined {
    const layers = [...this.layers].flatMap(([name, index]) => {
      const tile = z >= FIRST_ZOOM[name] ? index.getTile(z, x, y) : null;
      return tile?.features.length ? [[name, tile] as const] : [];
    });
    if (layers.length === 0) return undefined;
    return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }));
  }
}
