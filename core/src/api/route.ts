import type { z } from 'zod';
import type { Role } from '../kinds';

/** One HTTP route. The server's validation, the clients' types and the OpenAPI document come from it. */
export interface ApiRoute {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** `signed_in` lets in someone who has no role yet. */
  access: 'public' | 'signed_in' | readonly Role[];
  /**
   * How the log tells of it when staff call it, which their every write must say. The rest name the fields,
   * of the request or else its answer, that hold the ids of what it concerns.
   */
  logged?: { as: string; user?: string; order?: string; ticket?: string };
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

export const defineRoutes = <const Routes extends Record<string, ApiRoute>>(routes: Routes): Routes => routes;

type Typed<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;
type OrNothing<Args> = unknown extends Args ? void : Args;

/** What a client passes: path parameters and the query or body, in one object. */
export type ArgsOf<Route extends ApiRoute> = OrNothing<
  Typed<Route['params']> & Typed<Route['query']> & Typed<Route['body']>
>;
export type ResultOf<Route extends ApiRoute> = z.output<Route['response']>;

export interface ApiRequest {
  method: ApiRoute['method'];
  /** The path with its query. */
  url: string;
  body?: object;
}

const encode = (value: unknown): string => encodeURIComponent(String(value));

export function toRequest<Route extends ApiRoute>(route: Route, args: ArgsOf<Route>): ApiRequest {
  const given = new Map(Object.entries(args ?? {}).filter(([, value]) => value !== undefined));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = given.get(name);
    given.delete(name);
    return encode(value);
  });
  if (route.body) return { method: route.method, url: path, body: Object.fromEntries(given) };
  const query = [...given].map(([name, value]) => `${name}=${encode(value)}`).join('&');
  return { method: route.method, url: query ? `${path}?${query}` : path };
}
