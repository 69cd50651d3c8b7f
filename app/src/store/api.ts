import { type ApiRoute, type ArgsOf, type Page, type ResultOf, toRequest } from '@frostlane/core';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Failure, Http, HttpRequest } from '../services/http';

export const TAGS = [
  'operator',
  'me',
  'orders',
  'order',
  'offers',
  'wallet',
  'places',
  'tickets',
  'notifications',
] as const;

const baseQuery: BaseQueryFn<HttpRequest, unknown, Failure> = (request, { extra }) =>
  (extra as Http)(request);

/**
 * The one cache, which holds only what the server said. Endpoints are added in `endpoints/`.
 * What provides a tag is also kept for use offline.
 */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Spread into a query or a mutation, this gives it a route's request and types. */
export const calling = <Route extends ApiRoute>(route: Route) => ({
  query: (args: ArgsOf<Route>): HttpRequest => toRequest(route, args),
  transformResponse: (result: unknown) => result as ResultOf<Route>,
});

/** The same for an infinite query over a paged list. */
export const paging = <Route extends ApiRoute>(route: Route) => ({
  ...calling(route),
  query: ({ queryArg, pageParam }: { queryArg: ArgsOf<Route>; pageParam: string }): HttpRequest =>
    toRequest(route, { ...(queryArg as object), cursor: pageParam || undefined } as ArgsOf<Route>),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (page: ResultOf<Route>) => (page as Page<unknown>).next,
  },
});
