import { DAY, type PageQuery, parseOrderNumber } from '@frostlane/core';
import { type Expression, expressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { numbersInCursor } from '../db/page';
import { hasEachWord } from '../db/search';
import type { Tables } from '../db/tables';
import type { Context } from '../services';

const PERIOD_MS = 28 * DAY;
/** Spelt as the search index has it. */
const pickupPeriod = sql<Date>`date_bin('28 days', scheduled_at, 'epoch')`;

const periodOf = (time: Date): number => Math.floor(+time / PERIOD_MS);
const startOf = (period: number): Date => new Date(period * PERIOD_MS);

export type PageOfOrders = SelectQueryBuilder<Tables, 'orders', object>;

/** One page and one order more. The caller adds conditions and chooses the columns. */
export function latestPickupFirst({ db }: Context, { cursor, limit }: PageQuery): PageOfOrders {
  const [last] = numbersInCursor(cursor, 1);
  const earlier = sql<SqlBool>`
    (scheduled_at, orders.serial) < (select scheduled_at, serial from orders where serial = ${last})`;
  const page = db
    .selectFrom('orders')
    .orderBy('scheduledAt', 'desc')
    .orderBy('orders.serial', 'desc')
    .limit(limit + 1);
  return cursor ? page.where(earlier) : page;
}

function matches(typed: string): Expression<SqlBool> {
  const order = expressionBuilder<Tables, 'orders'>();
  const hasWords = hasEachWord(order.ref('searchText'), typed);
  const serial = parseOrderNumber(typed);
  return serial === undefined ? hasWords : order.or([hasWords, order('orders.serial', '=', serial)]);
}

/**
 * The serials of enough orders to fill the page, whose number is the text or whose reference, places and
 * cargo have each word. The text index keeps no order, so recent periods are asked first: otherwise every
 * match there has ever been would be read and sorted.
 */
export async function searchOrders(
  { db, now }: Context,
  page: PageOfOrders,
  typed: string,
  limit: number,
): Promise<number[]> {
  const latest = await page.select('scheduledAt').limit(1).executeTakeFirst();
  if (!latest) return [];
  const last = periodOf(latest.scheduledAt);
  const first = Math.min(last, periodOf(now)) - 1;
  const starts = Array.from({ length: last - first + 1 }, (_, back) => startOf(last - back));
  const matching = page.select(['orders.serial', 'scheduledAt']).where(matches(typed));

  const inPeriod = matching.where(pickupPeriod, '=', sql.ref<Date>('start')).clearOrderBy().clearLimit();
  // "offset 0" keeps the planner from merging the periods into one scan.
  const { rows } = await sql<{ serial: number }>`
    select serial from unnest(${starts}::timestamptz[]) with ordinality as periods (start, place),
      lateral ${inPeriod.offset(sql.lit(0))} as found
    order by place, scheduled_at desc, serial desc limit ${limit + 1}
  `.execute(db);
  const older = matching.where('scheduledAt', '<', startOf(first));
  return [...rows, ...(rows.length > limit ? [] : await older.execute())].map(({ serial }) => serial);
}
