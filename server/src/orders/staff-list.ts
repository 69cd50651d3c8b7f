import {
  boundsOfDay,
  type ListedOrder,
  type OrderFilter,
  type Page,
  type PageQuery,
  spellPlate,
} from '@frostlane/core';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Caller } from '../auth/sessions';
import { numbersInCursor, toPage } from '../db/page';
import type { Tables } from '../db/tables';
import type { Context } from '../services';
import { matchesPerson, partyColumn } from '../users/people';
import { matchesSearch } from './search';
import { selectSummaries, toSummary } from './view';

type Condition = Expression<SqlBool>;

const order = expressionBuilder<Tables, 'orders'>();

export const isUnpaidDelivery: Condition = order.and({ status: 'delivered', paymentStatus: 'unpaid' });

const LISTS: Record<NonNullable<OrderFilter['list']>, Condition> = {
  current: order('finishedAt', 'is', null),
  flagged: order('flagged', '=', true),
  unpaid: isUnpaidDelivery,
};

const FEW_PEOPLE = 200;

async function matchesAnything({ db }: Context, typed: string): Promise<Condition> {
  const matching = db.selectFrom('users').select('id').where(matchesPerson(typed));
  const found = await matching.limit(FEW_PEOPLE + 1).execute();
  // Only ids that are spelt out can use an index. With many, any stretch of orders soon fills a page.
  const people = found.length > FEW_PEOPLE ? matching : found.map(({ id }) => id);
  return order.or([
    matchesSearch(typed),
    order('vehiclePlate', '=', spellPlate(typed)),
    ...(found.length > 0 ? [order('customerId', 'in', people), order('driverId', 'in', people)] : []),
  ]);
}

export async function passesFilter(
  context: Context,
  { q, list, from, to, ...exact }: OrderFilter,
): Promise<Condition> {
  const zone = context.settings.TIME_ZONE;
  const conditions: Condition[] = [order.and(exact)];
  if (q) conditions.push(await matchesAnything(context, q));
  if (list) conditions.push(LISTS[list]);
  if (from) conditions.push(order('scheduledAt', '>=', boundsOfDay(zone, from).start));
  if (to) conditions.push(order('scheduledAt', '<', boundsOfDay(zone, to).end));
  return order.and(conditions);
}

/** Latest pickup first. */
export async function pageOfOrders(
  { db }: Context,
  filter: Condition,
  { cursor, limit }: PageQuery,
  viewer: Caller,
): Promise<Page<ListedOrder>> {
  const [last] = numbersInCursor(cursor, 1);
  const earlier = sql<SqlBool>`
    (scheduled_at, serial) < (select scheduled_at, serial from orders where serial = ${last})`;
  const rows = await selectSummaries(db)
    .select([partyColumn('customerId').$notNull().as('customer'), partyColumn('driverId').as('driver')])
    .where(filter)
    .$if(last !== undefined, (orders) => orders.where(earlier))
    .orderBy('scheduledAt', 'desc')
    .orderBy('serial', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => ({
    ...toSummary(row, viewer),
    customer: row.customer,
    driver: row.driver,
    plate: row.vehiclePlate,
  }));
}
