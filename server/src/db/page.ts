import type { Page, PageQuery } from '@frostlane/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { invalid } from '../http/problems';

/** One page of a query, newest first by a serial column such as `orders.serial`. */
export async function newestFirst<Tables, From extends keyof Tables, Row extends { serial: number }, Item>(
  query: SelectQueryBuilder<Tables, From, Row>,
  serialColumn: `${From & string}.serial`,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,15}$/.test(cursor))
    throw invalid('cursor', 'Use the "next" value of the page before');
  const serial = sql.ref<number>(serialColumn);
  const older = cursor ? query.where(serial, '<', Number(cursor)) : query;
  const rows = (await older
    .orderBy(serial, 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  const shown = rows.slice(0, limit);
  return { items: shown.map(toItem), next: rows.length > limit ? String(shown.at(-1)?.serial) : null };
}
