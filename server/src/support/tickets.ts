import type { NewTicket, Ticket } from '@frostlane/core';
import type { Selectable } from 'kysely';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import type { SupportTables } from './tables';

export function toTicket({ serial, ...ticket }: Selectable<SupportTables['tickets']>): Ticket {
  return { ...ticket, createdAt: ticket.createdAt.toISOString(), updatedAt: ticket.updatedAt.toISOString() };
}

export async function openTicket(
  work: Work,
  userId: string,
  { subject, message, orderId, urgent = false }: NewTicket & { urgent?: boolean },
): Promise<Ticket> {
  const { db, now } = work;
  const ticket = await db
    .insertInto('tickets')
    .values({ userId, orderId, subject, urgent, status: 'open', createdAt: now, updatedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .insertInto('ticketMessages')
    .values({ ticketId: ticket.id, fromStaff: false, body: message, at: now })
    .execute();
  announce(work, [userId, STAFF], 'changed', { record: 'ticket', id: ticket.id });
  return toTicket(ticket);
}
