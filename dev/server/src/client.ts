import { type ApiRoute, type ArgsOf, type Problem, type ResultOf, toRequest } from '@frostlane/core';

export class ApiRefusal extends Error {
  readonly code: string;
  readonly fields: Problem['fields'];
  readonly details: Problem['details'];

  constructor(
    readonly status: number,
    problem: Problem,
  ) {
    super(problem.message);
    this.code = problem.code;
    this.fields = problem.fields;
    this.details = problem.details;
  }
}

/** Calls a route over HTTP, and throws an ApiRefusal for any answer but success. */
export type CallApi = <Route extends ApiRoute>(
  route: Route,
  args: ArgsOf<Route>,
  requestKey?: string,
) => Promise<ResultOf<Route>>;

export function apiClient(apiUrl: string, token?: string): CallApi {
  return async (route, args, requestKey) => {
    const { method, url, body } = toRequest(route, args);
    const response = await fetch(apiUrl + url, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(requestKey && { 'idempotency-key': requestKey }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new ApiRefusal(response.status, (await response.json()) as Problem);
    return response.json() as never;
  };
}
