import { SECOND } from '@frostlane/core';
import type { Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import debounce from 'lodash.debounce';
import type { Storage } from '../services/device';
import { api } from './api';

type Cache = ReturnType<typeof api.reducer>;
type WithCache = { api: Cache };

/** Raise the number when a route's answer changes shape. The old copy is then dropped and fetched again. */
const STORAGE_KEY = 'cache/1';

// Android can't read back a stored value of over 2 MB.
const MOST_FOR_AN_ENDPOINT = 20;

/** Each pause in typing makes one, and they would crowd out the lists themselves. */
const isSearch = (args: unknown): boolean => args instanceof Object && 'q' in args;

const isKept = (cache: Cache, key: string): boolean =>
  !isSearch(cache.queries[key]?.originalArgs) &&
  Boolean(cache.provided.keys[key as keyof Cache['provided']['keys']]?.length) &&
  cache.queries[key]?.data !== undefined;

/** RTK Query drops an outdated answer that no screen shows. Offline, it is better than none. */
export const keepOutdatedAnswers: Middleware<object, WithCache> = (store) => (next) => (action) => {
  const spared =
    api.internalActions.removeQueryResult.match(action) &&
    isKept(store.getState().api, action.payload.queryCacheKey);
  return spared ? action : next(action);
};

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** Left whole, the index of tags would gain an entry for every order that the phone has ever shown. */
function tagsOf(queries: object, { tags, keys }: Cache['provided']): object {
  const narrow = (byId: Record<string, string[]>): object =>
    Object.fromEntries(
      Object.entries(byId)
        .map(([id, holders]) => [id, holders.filter((key) => key in queries)] as const)
        .filter(([, holders]) => holders.length > 0),
    );
  return {
    tags: Object.fromEntries(Object.entries(tags).map(([type, byId]) => [type, narrow(byId)])),
    keys: Object.fromEntries(Object.entries(keys).filter(([key]) => key in queries)),
  };
}

function snapshot(cache: Cache): Record<'queries' | 'provided', object> {
  const counts = new Map<string | undefined, number>();
  const entries = Object.entries(cache.queries)
    .filter(([key]) => isKept(cache, key))
    .sort(([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
    .filter(([, entry]) => {
      const count = (counts.get(entry?.endpointName) ?? 0) + 1;
      counts.set(entry?.endpointName, count);
      return count <= MOST_FOR_AN_ENDPOINT;
    })
    .map(([key, entry]) => [
      key,
      { ...entry, data: firstPageOnly(entry?.data), status: QueryStatus.fulfilled, error: undefined },
    ]);
  const queries = Object.fromEntries(entries);
  return { queries, provided: tagsOf(queries, cache.provided) };
}

export async function loadCache(storage: Storage): Promise<Partial<WithCache>> {
  try {
    return { api: JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '') };
  } catch {
    // It is only a copy of what the server has.
    return {};
  }
}

export const forgetCache = (storage: Storage): Promise<void> => storage.removeItem(STORAGE_KEY);

export function keepCacheStored(
  store: { getState(): WithCache; subscribe(listener: () => void): () => void },
  storage: Storage,
): () => void {
  let seen = store.getState().api.queries;
  const save = debounce(
    () => storage.setItem(STORAGE_KEY, JSON.stringify(snapshot(store.getState().api))).catch(console.warn),
    50,
    { maxWait: SECOND },
  );
  const unsubscribe = store.subscribe(() => {
    const { queries } = store.getState().api;
    if (queries !== seen) void save();
    seen = queries;
  });
  return () => {
    unsubscribe();
    save.cancel();
  };
}
