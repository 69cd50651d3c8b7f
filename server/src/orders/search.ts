import { DAY, type PageQuery, parseOrderNumber } from '@frostlane/core';
import { type Expression, expressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { numbersInCursor } from '../db/page';
import { hasEachWord } from '../db/search';
import type { Tables } from '../db/tables';
import type { Context } from '../services';

const WEEK = 7 * DAY;
/** Spelt as the search index has it. */
const pickupWeek = sql<Date>`date_bin('7 days', scheduled_at, 'epoch')`;
/** How far back a search goes in each step, before it takes all the rest at once. */
const WEEKS_BACK = [1, 8];

const weekOf = (time: Date): number => Math.floor(+time / WEEK);
const startOf = (week: number): Date => new Date(week * WEEK);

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
 * cargo have each word. The text index keeps no order, so recent weeks are asked first: otherwise every
 * match there has ever been would be read and sorted.
 */
export async function searchOrders(
  { now }: Context,
  page: PageOfOrders,
  typed: string,
  limit: number,
): Promise<number[]> {
  const latest = await page.select('scheduledAt').limit(1).executeTakeFirst();
  if (!latest) return [];
  const latestWeek = weekOf(latest.scheduledAt);
  const found: { serial: number }[] = [];
  let unread = page.select('orders.serial').where(matches(typed));
  let end = latestWeek + 1;

  for (const back of WEEKS_BACK) {
    const first = Math.min(latestWeek, weekOf(now)) - back;
    const weeks = Array.from({ length: end - first }, (_, index) => startOf(first + index));
    const step = unread.where(pickupWeek, 'in', weeks).where('scheduledAt', '>=', startOf(first));
    found.push(...(await step.execute()));
    unread = unread.where('scheduledAt', '<', startOf(first));
    end = first;
    if (found.length === 0 || found.length > limit) break;
  }
  if (found.length <= limit) found.push(...(await unread.execute()));
  return found.map(({ serial }) => serial);
}
