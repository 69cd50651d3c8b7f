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
import { toPage } from '../db/page';
import type { Tables } from '../db/tables';
import type { Context } from '../services';
import { lastReadingColumn } from '../temperature/view';
import { lastPingColumn } from '../tracking/view';
import { matchesPerson, partyColumn } from '../users/people';
import { latestPickupFirst, type PageOfOrders, searchOrders } from './search';
import { toSummary } from './view';

type Condition = Expression<SqlBool>;

const order = expressionBuilder<Tables, 'orders'>();

export const isUnpaidDelivery: Condition = order.and({ status: 'delivered', paymentStatus: 'unpaid' });

const LISTS: Record<NonNullable<OrderFilter['list']>, Condition> = {
  current: order('finishedAt', 'is', null),
  flagged: order('flagged', '=', true),
  unpaid: isUnpaidDelivery,
};

const FEW_PEOPLE = 50;

/** Besides by an order's own text. */
async function waysToMatch({ db }: Context, typed: string): Promise<Condition[]> {
  const matching = db.selectFrom('users').select('id').where(matchesPerson(typed));
  const found = await matching
    .select('role')
    .limit(FEW_PEOPLE + 1)
    .execute();
  // With many people, any stretch of orders soon fills a page.
  const byPeople =
    found.length > FEW_PEOPLE
      ? [order('customerId', 'in', matching).or('driverId', 'in', matching)]
      : found.map(({ id, role }) => order(role === 'driver' ? 'driverId' : 'customerId', '=', id));
  return [order('vehiclePlate', '=', spellPlate(typed)), ...byPeople];
}

/** Selects one page and one order more, latest pickup first. The caller chooses the columns. */
type SelectPage = (page: PageQuery) => Promise<PageOfOrders>;

export async function filterOrders(
  context: Context,
  { q, list, from, to, ...exact }: OrderFilter,
): Promise<SelectPage> {
  const zone = context.settings.TIME_ZONE;
  const conditions: Condition[] = [order.and(exact)];
  if (list) conditions.push(LISTS[list]);
  if (from) conditions.push(order('scheduledAt', '>=', boundsOfDay(zone, from).start));
  if (to) conditions.push(order('scheduledAt', '<', boundsOfDay(zone, to).end));
  const ways = q ? await waysToMatch(context, q) : [];

  return async ({ cursor, limit }) => {
    const filtered = latestPickupFirst(context, { cursor, limit }).where(order.and(conditions));
    if (!q) return filtered;

    // A page for each way, from its own index. Joined by "or", a rare match would read every order.
    const pages = sql.join(
      ways.map((way) => filtered.select(['orders.serial', 'scheduledAt']).where(way)),
      sql` union `,
    );
    const latest = sql`select serial from (${pages}) as pages order by scheduled_at desc, serial desc`;
    const byText = await searchOrders(context, filtered, q, limit);
    const found = sql<number>`any(array(${latest} limit ${limit + 1}) || ${byText}::bigint[])`;
    return latestPickupFirst(context, { limit }).where('orders.serial', '=', found);
  };
}

export async function listAllOrders(
  context: Context,
  { cursor, limit, ...filter }: OrderFilter & PageQuery,
  viewer: Caller,
): Promise<Page<ListedOrder>> {
  const selectPage = await filterOrders(context, filter);
  const page = await selectPage({ cursor, limit });
  const rows = await page
    .selectAll()
    .select([lastReadingColumn, lastPingColumn])
    .select([partyColumn('customerId').$notNull().as('customer'), partyColumn('driverId').as('driver')])
    .execute();
  return toPage(rows, limit, (row) => ({
    ...toSummary(row, viewer),
    customer: row.customer,
    driver: row.driver,
    plate: row.vehiclePlate,
  }));
}
