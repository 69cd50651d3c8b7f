import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/faults';
import { Refusal } from './problems';

export const MAX_BODY_KB = 128;
/** More than any form has. A long list of wrong items would otherwise get an answer of megabytes. */
const MOST_FAULTS = 40;

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'Not valid' } of error.validation.slice(0, MOST_FAULTS)) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    const faults = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
    return new Refusal(400, { code: 'invalid', message: faults.join('. '), fields });
  }
  if (error.statusCode === 413) {
    return new Refusal(413, { code: 'too_large', message: `A request may hold ${MAX_BODY_KB} KB at most` });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, { code: 'bad_request', message: error.message });
  }
  return undefined;
}

function reportFailure(error: Error, { log }: FastifyRequest): Refusal {
  if (isOutage(error)) {
    log.warn({ err: error }, 'The database is away or too busy');
    return new Refusal(503, { code: 'unavailable', message: 'Frostlane is busy. Try again in a moment' }, 2);
  }
  log.error({ err: error }, 'Request failed');
  return new Refusal(500, { code: 'server_error', message: 'Something went wrong on our side. Try again' });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, problem, retryAfterSeconds } = refusalFor(error) ?? reportFailure(error, request);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.status(status).send(problem);
}
