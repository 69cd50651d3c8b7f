import helmet from '@fastify/helmet';
import { type Clock, SERVER_TIME_HEADER } from '@frostlane/core';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [NONE],
  scriptSrc: [SELF],
  connectSrc: [SELF],
  styleSrc: [SELF],
  // A printed page carries its own style sheet and fonts, and its frame inherits this policy.
  styleSrcElem: [SELF, "'unsafe-inline'"],
  fontSrc: [SELF, 'data:'],
  // MapLibre makes its worker from a blob, and its icons are in its style sheet.
  workerSrc: ['blob:'],
  imgSrc: [SELF, 'data:'],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

export async function addHeaders(app: FastifyInstance, clock: Clock): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onSend', (request, reply, _payload, done) => {
    reply.header('x-request-id', request.id).header(SERVER_TIME_HEADER, clock.now().toISOString());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
}
