import { formatOrderNumber, type Thread, type Ticket } from '@frostlane/core';
import type { InferResult } from 'kysely';
import type { Db } from '../db/tables';
import { notFound } from '../http/problems';
import type { Context } from '../services';

const PREVIEW_LENGTH = 140;

export function previewOf(message: string): string {
  const characters = [...message.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start.trimEnd()}…` : start;
}

export const selectTickets = (db: Db) =>
  db
    .selectFrom('tickets')
    .leftJoin('orders', 'orders.id', 'tickets.orderId')
    .crossJoinLateral((ticket) =>
      ticket
        .selectFrom('ticketMessages')
        .select(['body', 'fromStaff', 'at'])
        .whereRef('ticketId', '=', 'tickets.id')
        .orderBy('ticketMessages.serial', 'desc')
        .limit(1)
        .as('last'),
    )
    .selectAll('tickets')
    .select(['orders.serial as orderSerial', 'last.body', 'last.fromStaff', 'last.at']);

export function toTicket(row: InferResult<ReturnType<typeof selectTickets>>[number]): Ticket {
  const { serial, orderSerial, body, fromStaff, at, ...ticket } = row;
  return {
    ...ticket,
    orderNumber: orderSerial === null ? null : formatOrderNumber(orderSerial),
    lastMessage: { preview: previewOf(body), fromStaff, at: at.toISOString() },
    createdAt: ticket.createdAt.toISOString(),
    updatedAt: ticket.updatedAt.toISOString(),
  };
}

export async function viewThread({ db }: Context, id: string): Promise<Thread> {
  const ticket = await selectTickets(db)
    .where('tickets.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('ticket'));
  const messages = await db
    .selectFrom('ticketMessages')
    .select(['id', 'ticketId', 'fromStaff', 'body', 'at'])
    .where('ticketId', '=', id)
    .orderBy('serial')
    .execute();
  return {
    ...toTicket(ticket),
    messages: messages.map((message) => ({ ...message, at: message.at.toISOString() })),
  };
}
