import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './problems';

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields: Record<string, string> = {};
    for (const { instancePath, message = 'Not valid' } of error.validation) {
      fields[instancePath.slice(1).replaceAll('/', '.') || 'body'] ??= message;
    }
    const faults = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
    return new Refusal(400, { code: 'invalid', message: faults.join('. '), fields });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, { code: 'bad_request', message: error.message });
  }
  return undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFor(error);
  if (refusal) return reply.status(refusal.status).send(refusal.problem);
  request.log.error({ err: error }, 'Request failed');
  return reply
    .status(500)
    .send({ code: 'server_error', message: 'Something went wrong on our side. Try again' });
}
