import type { NewTicket, Thread, TicketStatus } from '@frostlane/core';
import { conflict, notFound } from '../http/problems';
import { notify } from '../notifications/notify';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import { lockAccount } from '../users/users';
import { previewOf, viewThread } from './view';

/** A thread is sent whole, so it has an end. */
const MAX_MESSAGES = 200;
/** So that one user can't bury the others in the staff's queue. */
const MAX_OPEN_TICKETS = 50;

async function addMessage(work: Work, ticketId: string, body: string, fromStaff: boolean): Promise<Thread> {
  await work.db.insertInto('ticketMessages').values({ ticketId, fromStaff, body, at: work.now }).execute();
  return announceThread(work, ticketId);
}

async function announceThread(work: Work, id: string): Promise<Thread> {
  const thread = await viewThread(work, id);
  announce(work, [thread.userId, STAFF], 'changed', { record: 'ticket', id });
  return thread;
}

/** This locks the ticket, so its status always follows from whoever wrote last. */
async function setStatus({ db, now }: Work, id: string, status: TicketStatus): Promise<{ userId: string }> {
  return db
    .updateTable('tickets')
    .set({ status, updatedAt: now })
    .where('id', '=', id)
    .returning('userId')
    .executeTakeFirstOrThrow(() => notFound('ticket'));
}

/** For a ticket that a user asks for. It locks the account, so it comes before any other lock. */
export async function requireRoomForTicket(work: Work, userId: string): Promise<void> {
  await lockAccount(work, userId);
  const open = await work.db
    .selectFrom('tickets')
    .where((ticket) => ticket.and({ userId, status: 'open' }))
    .execute();
  if (open.length >= MAX_OPEN_TICKETS) {
    throw conflict(
      'too_many_tickets',
      `You have ${open.length} tickets waiting for an answer. Write on one of those`,
    );
  }
}

export async function openTicket(
  work: Work,
  userId: string,
  { subject, message, orderId, urgent = false }: NewTicket & { urgent?: boolean },
): Promise<Thread> {
  const { id } = await work.db
    .insertInto('tickets')
    .values({ userId, orderId, subject, urgent, status: 'open', createdAt: work.now, updatedAt: work.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return addMessage(work, id, message, false);
}

export async function replyAsUser(work: Work, id: string, userId: string, message: string): Promise<Thread> {
  const ticket = await setStatus(work, id, 'open');
  if (ticket.userId !== userId) throw notFound('ticket');
  const thread = await addMessage(work, id, message, false);
  if (thread.messages.length > MAX_MESSAGES) {
    throw conflict('ticket_full', `A ticket holds ${MAX_MESSAGES} messages. Open a new one`);
  }
  return thread;
}

export async function replyAsStaff(work: Work, id: string, message: string): Promise<Thread> {
  const { userId } = await setStatus(work, id, 'answered');
  await work.db
    .selectFrom('users')
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() =>
      conflict('account_deleted', 'This account was deleted, so nobody would read a reply'),
    );
  await notify(work, [userId], {
    kind: 'support_reply',
    title: 'Support has replied',
    body: previewOf(message),
    ticketId: id,
    urgent: true,
  });
  return addMessage(work, id, message, true);
}

export async function closeTicket(work: Work, id: string): Promise<Thread> {
  await setStatus(work, id, 'closed');
  return announceThread(work, id);
}
