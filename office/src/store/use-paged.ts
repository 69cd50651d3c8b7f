import type { ApiRoute, ArgsOf, Page, ResultOf } from '@frostlane/core';
import { useAddress } from './use-address';
import { type Read, useRead } from './use-read';

export interface Paged<Data> extends Read<Data> {
  pageNumber?: number;
  goBack?: () => void;
  goOn?: () => void;
}

/** One page of a list. The cursors that led to it are in the address, so Back returns to the same page. */
export function usePaged<Route extends ApiRoute>(
  route: Route,
  args: ArgsOf<Route>,
  follows: string[],
): Paged<ResultOf<Route>> {
  const address = useAddress();
  const list = route.path.split('/').at(-1) ?? '';
  const trail = address.trailOf(list);
  const read = useRead(route, { ...(args as object), cursor: trail.at(-1) } as ArgsOf<Route>, { follows });
  const next = (read.data as Page<unknown> | undefined)?.next;
  return {
    ...read,
    pageNumber: trail.length + 1,
    goBack: trail.length > 0 ? () => address.turnPage(list, trail.slice(0, -1)) : undefined,
    goOn: next ? () => address.turnPage(list, [...trail, next]) : undefined,
  };
}
