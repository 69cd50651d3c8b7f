import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { type ApiRoute, problemSchema } from '@frostlane/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { REQUEST_KEY } from './request-keys';

/** What the document needs to know of how a route is served. */
export interface Served {
  access: ApiRoute['access'];
  kind: 'answer' | 'write' | 'download';
}

declare module 'fastify' {
  interface FastifyContextConfig {
    served?: Served;
  }
}

const keyHeader = z.object({ 'Idempotency-Key': z.string().regex(REQUEST_KEY).optional() });
const csvFile = { content: { 'text/csv': { schema: z.string() } } };

const describeRoute: SwaggerTransform = (given) => {
  const { schema, url, route } = given;
  if (!route.config?.served) return { schema: { hide: true }, url };
  const { access, kind } = route.config.served;
  return jsonSchemaTransform({
    ...given,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      description: typeof access === 'string' ? undefined : `Roles: ${access.join(', ')}`,
      security: access === 'public' ? [] : [{ session: [] }],
      headers: kind === 'write' ? keyHeader : undefined,
      response: {
        ...(kind === 'download' ? { 200: csvFile } : (schema.response as object)),
        default: problemSchema,
      },
    },
  });
};

export async function serveOpenApi(app: FastifyInstance, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Frostlane', version: '1' },
      servers: [{ url: new URL(publicUrl).origin }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  let document: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((document ??= JSON.stringify(app.swagger()))),
  );
}
