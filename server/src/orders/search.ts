import { type PageQuery, parseOrderNumber } from '@frostlane/core';
import { type Expression, expressionBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { numbersInCursor } from '../db/page';
import { hasEachWord, wordsOf } from '../db/search';
import type { Db, Tables } from '../db/tables';
import type { Context } from '../services';

/** 28 days, in a unit whose length does not change with summer time. */
const PERIOD = sql`interval '672 hours'`;
/** Spelt as the search index has it. */
const pickupPeriod = sql<Date>`date_bin('28 days', scheduled_at, 'epoch')`;
/** Sorting more matches than this costs more than asking years of periods in turn. */
const FEW_MATCHES = 200;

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
  const fragments = sql`covering_fragments(fold_text(${wordsOf(typed).join(' ')}))`;
  // Folding can leave no text, and asking the index for no fragments would read all of it.
  const isCandidate = sql<SqlBool>`(${fragments} = '{}' or all_fragments(search_text) @> ${fragments})`;
  const hasWords = order.and([isCandidate, hasEachWord(order.ref('searchText'), typed)]);
  const serial = parseOrderNumber(typed);
  return serial === undefined ? hasWords : order.or([hasWords, order('orders.serial', '=', serial)]);
}

interface Search {
  db: Db;
  /** In no order, and with no limit. */
  matching: SelectQueryBuilder<Tables, 'orders', { serial: number; scheduledAt: Date }>;
  wanted: number;
}

/** The latest matches with a pickup from `since` on, which is the start of a period. */
interface Findings {
  since: Date;
  serials: number[];
}

/**
 * Asks one period after another until it has enough. `start` selects what has been found so far and a
 * time to go back to. Each match takes the walk one period further than that.
 */
async function walkBack(
  { db, matching, wanted }: Search,
  start: Expression<unknown>,
): Promise<Findings | undefined> {
  // "offset 0" keeps the planner from reading along the pickup times in the hope of an early match.
  const inPeriod = matching.where(pickupPeriod, '=', sql<Date>`since - ${PERIOD}`).offset(sql.lit(0));
  const { rows } = await sql<Findings>`
    with recursive walk (since, serials, until) as (
      ${start}
      union all
      select since - ${PERIOD}, serials || array(
        select serial from ${inPeriod} as found
        order by scheduled_at desc, serial desc limit ${wanted} - cardinality(serials)
      ), until
      from walk
      where cardinality(serials) < ${wanted} and since + cardinality(serials) * ${PERIOD} > until
        and since > (select scheduled_at from orders order by scheduled_at limit 1)
    )
    select since, to_json(serials) as serials from walk order by since limit 1
  `.execute(db);
  return rows[0];
}

/** Every match before a time, latest first. Undefined if there are more than a few. */
async function fewBefore({ db, matching }: Search, time: Date): Promise<number[] | undefined> {
  const older = matching.where('scheduledAt', '<', time).limit(FEW_MATCHES + 1);
  const rows = await db
    .selectFrom(older.as('older'))
    .select('serial')
    .orderBy('scheduledAt', 'desc')
    .orderBy('serial', 'desc')
    .execute();
  return rows.length > FEW_MATCHES ? undefined : rows.map(({ serial }) => serial);
}

/**
 * The serials of the orders on a page, and one more, whose number is the text or whose reference, places
 * and cargo have each word. The text index keeps no order, so a common word is followed back period by
 * period until the page is full, and only a rare one is looked for in the whole history at once.
 */
export async function searchOrders(
  { db, now }: Context,
  page: PageOfOrders,
  typed: string,
  limit: number,
): Promise<number[]> {
  const matching = page.clearOrderBy().clearLimit().select(['serial', 'scheduledAt']).where(matches(typed));
  const search = { db, matching, wanted: limit + 1 };

  const latestPeriods = sql`
    select ${pickupPeriod} + ${PERIOD}, '{}'::bigint[], least(scheduled_at, ${now}) - ${PERIOD}
    from ${page.select('scheduledAt').limit(1)} as latest`;
  const recent = await walkBack(search, latestPeriods);
  if (!recent) return [];
  const { since, serials } = recent;
  if (serials.length === search.wanted) return serials;

  const older = await fewBefore(search, since);
  if (older) return [...serials, ...older].slice(0, search.wanted);

  const allTheRest = sql`select ${since}::timestamptz, ${serials}::bigint[], '-infinity'::timestamptz`;
  return (await walkBack(search, allTheRest))?.serials ?? serials;
}
