import type { OrderListQuery, OrderSummary, Page } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { newestFirst } from '../db/page';
import type { Context } from '../services';
import { matchesSearch } from './search';
import { withLatestPing } from '../tracking/view';
import { selectSummaries, toSummary } from './view';

const ownerColumn = ({ role }: Caller): 'driverId' | 'customerId' =>
  role === 'driver' ? 'driverId' : 'customerId';

export function listOrders(
  { db, fleet }: Context,
  caller: Caller,
  query: OrderListQuery,
): Promise<Page<OrderSummary>> {
  let own = selectSummaries(db).where(ownerColumn(caller), '=', caller.id);
  if (query.list) own = own.where('finishedAt', query.list === 'past' ? 'is not' : 'is', null);
  if (query.list === 'live') own = own.where('startedAt', 'is not', null);
  if (query.q) own = own.where(matchesSearch(query.q));
  return newestFirst(own, 'orders.serial', query, (row) => toSummary(withLatestPing(fleet, row), caller));
}

export async function countOrders(
  { db }: Context,
  caller: Caller,
): Promise<{ current: number; past: number }> {
  const { all, past } = await db
    .selectFrom('orders')
    .select(({ fn }) => [fn.countAll<number>().as('all'), fn.count<number>('finishedAt').as('past')])
    .where(ownerColumn(caller), '=', caller.id)
    .executeTakeFirstOrThrow();
  return { current: all - past, past };
}
