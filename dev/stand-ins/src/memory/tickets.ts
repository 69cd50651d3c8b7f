import { randomUUID } from 'node:crypto';
import { supportRoutes, type Thread, type User } from '@frostlane/core';
import { now, onePage, ownOrder, type Records } from './records';
import { notFound } from './refusals';
import type { Serve } from './router';

const withMessage = (thread: Omit<Thread, 'status' | 'lastMessage' | 'updatedAt'>, body: string): Thread => ({
  ...thread,
  status: 'open',
  updatedAt: now(),
  lastMessage: { preview: body, fromStaff: false, at: now() },
  messages: [
    ...thread.messages,
    { id: randomUUID(), ticketId: thread.id, fromStaff: false, body, at: now() },
  ],
});

export function serveTickets(serve: Serve, records: Records): void {
  const threadsOf = ({ id }: User): Thread[] => records.threads.filter(({ userId }) => userId === id);
  const ownThread = (caller: User, id: string): Thread =>
    threadsOf(caller).find((thread) => thread.id === id) ?? notFound();

  serve(supportRoutes.list, (_, caller) => onePage(threadsOf(caller)));
  serve(supportRoutes.get, ({ id }, caller) => ownThread(caller, id));

  serve(supportRoutes.open, ({ subject, message, orderId = null }, caller) => {
    const orderNumber = orderId && ownOrder(records, caller, orderId).number;
    const ticket = { id: randomUUID(), userId: caller.id, orderId, orderNumber, subject, urgent: false };
    const thread = withMessage({ ...ticket, createdAt: now(), messages: [] }, message);
    records.threads.unshift(thread);
    return thread;
  });

  serve(supportRoutes.reply, ({ id, message }, caller) => {
    const thread = ownThread(caller, id);
    return Object.assign(thread, withMessage(thread, message));
  });
}
