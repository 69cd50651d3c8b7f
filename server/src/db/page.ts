import type { Page, PageQuery } from '@frostlane/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { invalid } from '../http/problems';

/** None for the first page. */
export function numbersInCursor(cursor: string | undefined, count: number): number[] {
  if (!cursor) return [];
  const parts = cursor.split('-');
  if (parts.length === count && parts.every((part) => /^\d{1,15}$/.test(part))) return parts.map(Number);
  throw invalid('cursor', 'Use the "next" value of the page before');
}

/** `rows` must have been read with a limit of one more, which tells whether there is a next page. */
export function toPage<Row extends { serial: number }, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  placeOf = (row: Row): number[] => [row.serial],
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(toItem), next: last ? placeOf(last).join('-') : null };
}

/** One page of a query, newest first by a serial column such as `orders.serial`. */
export async function newestFirst<Tables, From extends keyof Tables, Row extends { serial: number }, Item>(
  query: SelectQueryBuilder<Tables, From, Row>,
  serialColumn: `${From & string}.serial`,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const [last] = numbersInCursor(cursor, 1);
  const serial = sql.ref<number>(serialColumn);
  const older = last === undefined ? query : query.where(serial, '<', last);
  const rows = (await older
    .orderBy(serial, 'desc')
    .limit(limit + 1)
    .execute()) as Row[];
  return toPage(rows, limit, toItem);
}
