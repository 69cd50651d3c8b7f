import type { ApiRequest, ApiRoute, ResultOf } from '@frostlane/core';
import type { z } from 'zod';
import type { Account, Records } from './records';
import { invalid, notFound, Refusal, refuse } from './refusals';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;
type Input<Route extends ApiRoute> = Parsed<Route['params']> & Parsed<Route['query']> & Parsed<Route['body']>;

export type Serve = <Route extends ApiRoute>(
  route: Route,
  handle: (input: Input<Route>, caller: Account) => ResultOf<Route>,
) => void;

export interface Answer {
  status: number;
  data: unknown;
}

function parse(schema: z.ZodType | undefined, value: unknown): object {
  const { data, error } = schema?.safeParse(value) ?? {};
  if (error) invalid(Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message])));
  return data as object;
}

function requireAccess({ access }: ApiRoute, caller: Account | undefined): void {
  if (access === 'public') return;
  if (!caller) refuse(401, 'signed_out');
  if (access !== 'signed_in' && !access.some((role) => role === caller.role)) refuse(403, 'forbidden');
}

interface Router {
  /** Where two paths match, the first one served wins. */
  serve: Serve;
  answer(request: ApiRequest, token?: string): Answer;
}

export function createRouter({ accounts }: Records): Router {
  const served: { route: ApiRoute; pattern: RegExp; handle(input: unknown, caller?: Account): unknown }[] =
    [];

  function run({ method, url, body }: ApiRequest, token: string): unknown {
    const [path = '', query] = url.split('?');
    const { route, pattern, handle } =
      served.find((each) => each.route.method === method && each.pattern.test(path)) ?? notFound();
    const caller = accounts.find(({ tokens }) => tokens.includes(token));
    requireAccess(route, caller);
    const input = {
      ...parse(route.params, pattern.exec(path)?.groups),
      ...parse(route.query, Object.fromEntries(new URLSearchParams(query))),
      ...parse(route.body, body),
    };
    // This also copies the records, and drops the fields that only the server has.
    return route.response.parse(handle(input, caller));
  }

  return {
    serve(route, handle) {
      const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      served.push({ route, pattern, handle });
    },
    answer(request, token = '') {
      try {
        return { status: 200, data: run(request, token) };
      } catch (error) {
        if (error instanceof Refusal) return error.answer;
        throw error;
      }
    },
  };
}
