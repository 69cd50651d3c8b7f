import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import pg from 'pg';

/** What a message may have picked up from its input: anything quoted, an e-mail address, a long number. */
const PERSONAL = /["“].*["”]|(?<!\w)'.*'|\S+@\S+|\d[\d .,-]{2,}\d/gs;

type LoggedError = { type: string; message: string; stack: string; [field: string]: unknown };

/**
 * An error as the log may hold it. Only the fields named here pass, since others carry whole rows,
 * recipients or the connection's password.
 */
export function describeError(thrown: unknown): LoggedError {
  const error: NodeJS.ErrnoException = thrown instanceof Error ? thrown : new Error(String(thrown));
  const frames = new Set(error.stack?.replace(error.message, '').match(/(?<=^ +)at .*/gm));
  return {
    type: error.constructor.name,
    code: error.code,
    message: error.message.slice(0, 500).replace(PERSONAL, '…'),
    stack: [...frames].filter((frame, depth) => depth === 0 || !frame.includes('node_modules')).join('\n'),
    ...(error instanceof pg.DatabaseError && { table: error.table, constraint: error.constraint }),
    ...(error.cause !== undefined && { cause: describeError(error.cause) }),
  };
}

/** One line for each request. Fastify's own hold the URL, and with it what people search for and where they are. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { log, method, routeOptions, caller } = request;
    const outcome = { status: reply.statusCode, ms: Math.round(reply.elapsedTime), err: error ?? undefined };
    log.info({ method, route: routeOptions.url, userId: caller?.id, ...outcome }, 'Request');
  }

  override replyAlreadySent(error: Error, { log }: FastifyRequest): void {
    log.warn({ err: error }, 'A request was answered twice');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}
