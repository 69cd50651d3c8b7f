import type { OrderListQuery, OrderSummary, Page } from '@frostlane/core';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Caller } from '../auth/sessions';
import { newestFirst, toPage } from '../db/page';
import type { Tables } from '../db/tables';
import type { Context } from '../services';
import { lastReadingColumn } from '../temperature/view';
import { lastPingColumn, withLatestPing } from '../tracking/view';
import { latestPickupFirst, searchOrders } from './search';
import { selectSummaries, type SummaryRow, toSummary } from './view';

function isInOwnList({ id, role }: Caller, list: OrderListQuery['list']): Expression<SqlBool> {
  const order = expressionBuilder<Tables, 'orders'>();
  const conditions = [order(role === 'driver' ? 'driverId' : 'customerId', '=', id)];
  if (list) conditions.push(order('finishedAt', list === 'past' ? 'is not' : 'is', null));
  if (list === 'live') conditions.push(order('startedAt', 'is not', null));
  return order.and(conditions);
}

export async function listOrders(
  context: Context,
  caller: Caller,
  { list, q, ...paging }: OrderListQuery,
): Promise<Page<OrderSummary>> {
  const own = isInOwnList(caller, list);
  const toItem = (row: SummaryRow): OrderSummary => toSummary(withLatestPing(context.fleet, row), caller);
  if (!q) return newestFirst(selectSummaries(context.db).where(own), 'orders.serial', paging, toItem);

  const { limit } = paging;
  const found = await searchOrders(context, latestPickupFirst(context, paging).where(own), q, limit);
  const rows = await latestPickupFirst(context, { limit })
    .selectAll()
    .select([lastReadingColumn, lastPingColumn])
    .where(own)
    .where('serial', '=', sql<number>`any(${found})`)
    .execute();
  return toPage(rows, limit, toItem);
}

export function countOrders({ db }: Context, caller: Caller): Promise<{ current: number; past: number }> {
  const past = db.selectFrom('pastOrderCounts').select('count').where('userId', '=', caller.id);
  return db
    .selectFrom('orders')
    .select([sql<number>`count(*)`.as('current'), sql<number>`coalesce(${past}, 0)`.as('past')])
    .where(isInOwnList(caller, 'current'))
    .executeTakeFirstOrThrow();
}
