import { tz } from '@date-fns/tz';
import {
  boundsOfDay,
  dayIn,
  type Earnings,
  type EarningsQuery,
  idSchema,
  type Money,
  type OrderSummary,
  type Page,
  type PageQuery,
} from '@frostlane/core';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { Tables } from '../db/tables';
import { invalid } from '../http/problems';
import { selectSummaries, toSummary } from '../orders/view';
import type { Context } from '../services';

function daysOf(
  { now, settings }: Context,
  { period, from, to }: EarningsQuery,
): { from: string; to: string } {
  if (from && to) return { from, to };
  const zone = settings.TIME_ZONE;
  const first = period === 'week' ? startOfISOWeek(now, { in: tz(zone) }) : now;
  return { from: dayIn(zone, first), to: dayIn(zone, now) };
}

function finishedIn(context: Context, driverId: string, query: EarningsQuery): Expression<SqlBool> {
  const { from, to } = daysOf(context, query);
  const zone = context.settings.TIME_ZONE;
  return expressionBuilder<Tables, 'orders'>()('orders.driverId', '=', driverId)
    .and('orders.finishedAt', '>=', boundsOfDay(zone, from).start)
    .and('orders.finishedAt', '<', boundsOfDay(zone, to).end);
}

export async function earningsOf(
  context: Context,
  driverId: string,
  query: EarningsQuery,
): Promise<Earnings> {
  const cash = sql`(select amount from cash_receipts where order_id = orders.id)`;
  const totals = await context.db
    .selectFrom('orders')
    .select(({ fn }) => [
      fn.countAll<number>().as('jobs'),
      sql<Money>`coalesce(sum(driver_fee), 0.00)`.as('fees'),
      sql<Money>`coalesce(sum(${cash}), 0.00)`.as('cashCollected'),
      sql<number | null>`round(avg(rating), 1)::float8`.as('rating'),
      fn.count<number>('rating').as('ratedJobs'),
    ])
    .where(finishedIn(context, driverId, query))
    .where('status', '=', 'delivered')
    .executeTakeFirstOrThrow();
  return { ...daysOf(context, query), currency: context.settings.CURRENCY, ...totals };
}

/** In the order of their ends, not of their booking, so that the jobs of a day stand together. */
export async function pastJobsOf(
  context: Context,
  driverId: string,
  { cursor, limit, ...query }: EarningsQuery & PageQuery,
  viewer: Caller,
): Promise<Page<OrderSummary>> {
  if (cursor && !idSchema.safeParse(cursor).success) {
    throw invalid('cursor', 'Use the "next" value of the page before');
  }
  const earlier = sql<SqlBool>`
    (orders.finished_at, orders.serial) < (select finished_at, serial from orders where id = ${cursor})`;
  const rows = await selectSummaries(context.db)
    .where(finishedIn(context, driverId, query))
    .$if(cursor !== undefined, (jobs) => jobs.where(earlier))
    .orderBy('orders.finishedAt', 'desc')
    .orderBy('orders.serial', 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit).map((row) => toSummary(row, viewer));
  return { items, next: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}
