import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { SECOND, SERVER_TIME_HEADER } from '@frostlane/core';
import Fastify, { errorCodes, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Surroundings } from '../services';
import { answerError, MAX_BODY_KB } from './errors';
import { addHeaders } from './headers';
import { describeError, RequestLog } from './log';
import { notFound } from './problems';

export interface HttpOptions {
  /** Web pages elsewhere that may call the API. None may, unless named here. */
  allowedOrigins?: (string | RegExp)[];
}

const STOP_GRACE_MS = 5 * SECOND;

export async function createHttpApp(
  { clock, settings }: Surroundings,
  { allowedOrigins }: HttpOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: { err: describeError } },
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_KB * 1024,
    requestTimeout: 60 * SECOND,
    connectionTimeout: 75 * SECOND,
    return503OnClosing: false,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound('address')));

  // Many clients declare JSON, or a form, on a POST that has nothing to say.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) =>
    done(text ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null, {}),
  );
  // A body that no schema checks must reach nothing, such as the log of staff actions.
  app.addHook('preValidation', (request, _reply, done) => {
    request.body = request.routeOptions.schema?.body ? (request.body ?? {}) : {};
    done();
  });

  await addHeaders(app, clock);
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

/** Lets requests under way finish. A client that has stalled gets only a moment. */
export async function closeHttpApp(app: FastifyInstance): Promise<void> {
  const finished = setInterval(() => app.server.closeIdleConnections(), 50);
  const stalled = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  clearInterval(finished);
  clearTimeout(stalled);
}
