import type { ApiRoute, ResultOf } from '@frostlane/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { bearerToken, type Caller, findCaller } from '../auth/sessions';
import type { JobRunner } from '../jobs/runner';
import { type Context, contextOf, type Services, transact, type Work } from '../services';
import { forbidden, signedOut } from './problems';
import { oncePerKey } from './request-keys';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type Checked<Schema> = Schema extends z.ZodType ? z.output<Schema> : never;

/** A request that has passed its route's access rule and schemas. */
export interface Call<Route extends ApiRoute> {
  caller: Route['access'] extends 'public' ? null : Caller;
  params: Checked<Route['params']>;
  query: Checked<Route['query']>;
  body: Checked<Route['body']>;
  ip: string;
}

type Handler<Given, Route extends ApiRoute> = (
  given: Given,
  call: Call<Route>,
) => ResultOf<Route> | Promise<ResultOf<Route>>;

/** What a subject uses to serve its routes and jobs. */
export interface Api {
  app: FastifyInstance;
  services: Services;
  /** Serves a route with no transaction around it. */
  answer<Route extends ApiRoute>(route: Route, handler: Handler<Context, Route>): void;
  /** Serves a route in one transaction, which runs once for each Idempotency-Key. */
  write<Route extends ApiRoute>(route: Route, handler: Handler<Work, Route>): void;
  job: JobRunner['handle'];
  repeat: JobRunner['repeat'];
}

export function createApi(app: FastifyInstance, services: Services, jobs: JobRunner): Api {
  app.decorateRequest('caller', null);

  async function admit(request: FastifyRequest, access: ApiRoute['access']): Promise<void> {
    if (access === 'public') return;
    const caller = await findCaller(contextOf(services), bearerToken(request.headers.authorization));
    if (!caller) throw signedOut();
    if (access !== 'signed_in' && !access.some((role) => role === caller.role)) throw forbidden();
    request.caller = caller;
  }

  function serve<Route extends ApiRoute>(
    { method, path, summary, access, params, query, body, response }: Route,
    handler: (request: FastifyRequest & Call<Route>) => unknown,
  ): void {
    const inputs = Object.entries({ params, querystring: query, body }).filter(([, schema]) => schema);
    app.route({
      method,
      url: path,
      schema: { summary, ...Object.fromEntries(inputs), response: { 200: response } },
      onRequest: (request) => admit(request, access),
      handler: async (request) => handler(request as FastifyRequest & Call<Route>),
    });
  }

  return {
    app,
    services,
    job: jobs.handle,
    repeat: jobs.repeat,
    answer: (route, handler) => serve(route, (request) => handler(contextOf(services), request)),
    write: (route, handler) =>
      serve(route, (request) =>
        transact(services, (work) => oncePerKey(work, request, async () => handler(work, request))),
      ),
  };
}
