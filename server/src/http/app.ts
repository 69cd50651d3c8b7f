import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@frostlane/core';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Surroundings } from '../services';
import { answerError } from './errors';
import { notFound } from './problems';

export interface HttpOptions {
  /** Web pages elsewhere that may call the API. None may, unless named here. */
  allowedOrigins?: (string | RegExp)[];
  logger?: FastifyServerOptions['logger'];
}

export async function createHttpApp(
  { clock, settings }: Surroundings,
  { allowedOrigins, logger = true }: HttpOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: 128 * 1024,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));

  // Many clients declare JSON on a POST that has nothing to say.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    done();
  });

  if (allowedOrigins) {
    await app.register(cors, {
      origin: allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER],
      maxAge: 600,
    });
  }
  return app;
}
