import { z } from 'zod';
import type { Api } from '../../http/api';
import type { TileAddress } from '../geo';
import { mapStyle } from './style';
import { LAST_ZOOM } from './tiles';

const index = z.coerce.number().int().min(0);
const tileAddress = z
  .object({ z: index.max(LAST_ZOOM), x: index, y: index })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, {
    path: ['z'],
    error: 'This zoom has no such tile',
  });

export function serveMap({ app, services: { geo, settings } }: Api): void {
  const publicUrl = new URL(settings.PUBLIC_URL);

  app.get('/map/style.json', async ({ host, protocol }, reply) => {
    // MapLibre needs absolute tile addresses. Behind a TLS proxy only PUBLIC_URL knows the scheme.
    const origin = host === publicUrl.host ? publicUrl.origin : `${protocol}://${host}`;
    reply.header('cache-control', 'private, max-age=300');
    return mapStyle(geo.area, `${origin}/map/tiles/{z}/{x}/{y}?v=${geo.version}`);
  });

  app.get<{ Params: TileAddress }>(
    '/map/tiles/:z/:x/:y',
    { schema: { params: tileAddress } },
    async ({ params }, reply) => {
      const tile = geo.tile(params);
      reply.header('cache-control', 'public, max-age=86400');
      if (!tile) return reply.code(204).send();
      return reply.type('application/vnd.mapbox-vector-tile').header('content-encoding', 'gzip').send(tile);
    },
  );
}
