import type { Page, QueuedTicket, TicketsQuery } from '@frostlane/core';
import { sql, type SqlBool } from 'kysely';
import { numbersInCursor, toPage } from '../db/page';
import type { Context } from '../services';
import { partyColumn } from '../users/people';
import { selectTickets, toTicket } from './view';

/** The cursor holds a place in the order and not a ticket, since answering a ticket moves it. */
export async function listQueue(
  { db }: Context,
  { cursor, limit, status, ...about }: TicketsQuery,
): Promise<Page<QueuedTicket>> {
  const [urgent, time = 0, serial] = numbersInCursor(cursor, 3);
  const place = sql`tickets.updated_at, tickets.serial`;
  const last = sql`${new Date(time)}, ${serial}`;
  const [order, isPastCursor] =
    status === 'open'
      ? [sql`not urgent, ${place}`, sql<SqlBool>`(not urgent, ${place}) > (${!urgent}, ${last})`]
      : [sql`tickets.updated_at desc, tickets.serial desc`, sql<SqlBool>`(${place}) < (${last})`];

  const rows = await selectTickets(db)
    .select(partyColumn('tickets.userId').$notNull().as('user'))
    .where((ticket) => ticket.and({ ...about, 'tickets.status': status }))
    .$if(cursor !== undefined, (tickets) => tickets.where(isPastCursor))
    .orderBy(order)
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => ({ ...toTicket(row), user: row.user }),
    (row) => [+row.urgent, +row.updatedAt, row.serial],
  );
}
