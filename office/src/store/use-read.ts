import { type ApiRoute, type ArgsOf, type Problem, type ResultOf, toRequest } from '@frostlane/core';
import { useEffect } from 'react';
import { api } from './api';
import { readsBehindChanged } from './session';
import { useOfficeDispatch } from './store';

interface ReadOptions {
  /** Fetches again on news of these: a kind of record as the socket's `changed` names it, or one record's id. */
  follows?: string[];
  skip?: boolean;
  pollingInterval?: number;
}

export interface Read<Data> {
  data?: Data;
  /** What the arguments before gave, to show while new ones load. */
  earlier?: Data;
  error?: Problem;
  retry(): void;
}

export function useRead<Route extends ApiRoute>(
  route: Route,
  args: ArgsOf<Route>,
  { follows = [], ...options }: ReadOptions = {},
): Read<ResultOf<Route>> {
  const query = api.useReadQuery({ url: toRequest(route, args).url, follows }, options);

  const dispatch = useOfficeDispatch();
  const isBehind = query.isError && query.currentData !== undefined;
  useEffect(() => {
    if (!isBehind) return;
    dispatch(readsBehindChanged(1));
    return () => void dispatch(readsBehindChanged(-1));
  }, [isBehind, dispatch]);

  return {
    data: query.currentData as ResultOf<Route> | undefined,
    earlier: query.data as ResultOf<Route> | undefined,
    error: query.isError ? (query.error as Problem) : undefined,
    retry: () => void query.refetch(),
  };
}
