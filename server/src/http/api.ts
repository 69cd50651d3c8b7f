import type { Readable } from 'node:stream';
import type { ApiRoute, ResultOf } from '@frostlane/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { bearerToken, type Caller, findCaller } from '../auth/sessions';
import type { JobRunner } from '../jobs/runner';
import { isStaffWrite, logAction } from '../office/log';
import { type Context, contextOf, type Services, transact, type Work } from '../services';
import { requestLimit } from './floods';
import type { Served } from './openapi';
import { forbidden, signedOut } from './problems';
import { oncePerKey } from './request-keys';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Checked<Schema> = Schema extends z.ZodType ? z.output<Schema> : never;

/** A request that has passed its route's access rule and schemas. */
interface Call<Route extends ApiRoute> {
  caller: Route['access'] extends 'public' ? null : Caller;
  params: Checked<Route['params']>;
  query: Checked<Route['query']>;
  body: Checked<Route['body']>;
  ip: string;
}

type Handler<Given, Route extends ApiRoute, Result = ResultOf<Route>> = (
  given: Given,
  call: Call<Route>,
) => Result | Promise<Result>;

export interface Download {
  /** It goes in a header, so it must hold no text of a user's. */
  fileName: string;
  type: string;
  content: Readable;
}

/** What a subject uses to serve its routes and jobs. */
export interface Api {
  app: FastifyInstance;
  services: Services;
  /** Serves a route with no transaction around it. */
  answer<Route extends ApiRoute>(route: Route, handler: Handler<Context, Route>): void;
  /** Serves a route in one transaction, which runs once for each Idempotency-Key and logs a staff action. */
  write<Route extends ApiRoute>(route: Route, handler: Handler<Work, Route>): void;
  /** A `write` whose answer has nothing to tell. */
  act<Route extends ApiRoute>(route: Route, handler: Handler<Work, Route, unknown>): void;
  /** Serves a route that answers with a file. */
  download<Route extends ApiRoute>(route: Route, handler: Handler<Context, Route, Download>): void;
  job: JobRunner['handle'];
  repeat: JobRunner['repeat'];
}

export function createApi(app: FastifyInstance, services: Services, jobs: JobRunner): Api {
  app.decorateRequest('caller', null);
  const countRequest = requestLimit(services);
  // Whatever a handler logs then carries the request's id.
  const servicesFor = ({ log }: FastifyRequest): Services => ({ ...services, log });

  async function admit(request: FastifyRequest, access: ApiRoute['access']): Promise<void> {
    if (access === 'public') return;
    const caller = await findCaller(contextOf(services), bearerToken(request.headers.authorization));
    if (!caller) throw signedOut();
    request.caller = caller;
    await countRequest(caller.id);
    if (access !== 'signed_in' && !access.some((role) => role === caller.role)) throw forbidden();
  }

  function serve<Route extends ApiRoute>(
    { method, path, summary, access, params, query, body, response }: Route,
    kind: Served['kind'],
    handler: (request: FastifyRequest & Call<Route>, reply: FastifyReply) => unknown,
  ): void {
    const inputs = Object.entries({ params, querystring: query, body }).filter(([, schema]) => schema);
    app.route({
      method,
      url: path,
      schema: { summary, ...Object.fromEntries(inputs), response: { 200: response } },
      config: { served: { access, kind } },
      onRequest: (request) => admit(request, access),
      handler: async (request, reply) => handler(request as FastifyRequest & Call<Route>, reply),
    });
  }

  function serveWrite<Route extends ApiRoute>(route: Route, handler: Handler<Work, Route, unknown>): void {
    if (isStaffWrite(route) && !route.logged) throw new Error(`${route.path} must say how it is logged`);
    serve(route, 'write', (request) =>
      transact(servicesFor(request), (work) =>
        oncePerKey(work, request, async () => {
          const result = await handler(work, request);
          await logAction(work, route, request, result);
          return result;
        }),
      ),
    );
  }

  const serveRead: typeof serve = (route, kind, handler) => {
    if (isStaffWrite(route)) throw new Error(`${route.path} must be served as a write, so that it is logged`);
    serve(route, kind, handler);
  };

  return {
    app,
    services,
    job: jobs.handle,
    repeat: jobs.repeat,
    answer: (route, handler) =>
      serveRead(route, 'answer', (request) => handler(contextOf(servicesFor(request)), request)),
    write: serveWrite,
    act: (route, handler) =>
      serveWrite(route, async (work, call) => {
        await handler(work, call);
        return {};
      }),
    download: (route, handler) =>
      serveRead(route, 'download', async (request, reply) => {
        const { fileName, type, content } = await handler(contextOf(servicesFor(request)), request);
        await transact(services, (work) => logAction(work, route, request));
        return reply
          .type(type)
          .header('content-disposition', `attachment; filename="${fileName}"`)
          .send(content);
      }),
  };
}
