import { supportRoutes } from '@frostlane/core';
import { newestFirst } from '../db/page';
import type { Api } from '../http/api';
import { notFound } from '../http/problems';
import { lockOwnOrder } from '../orders/lock';
import { openTicket, replyAsUser, requireRoomForTicket } from './tickets';
import { selectTickets, toTicket, viewThread } from './view';

export function serveSupport(api: Api): void {
  api.answer(supportRoutes.list, ({ db }, { caller, query }) =>
    newestFirst(selectTickets(db).where('userId', '=', caller.id), 'tickets.serial', query, toTicket),
  );

  api.answer(supportRoutes.get, async (context, { caller, params }) => {
    const thread = await viewThread(context, params.id);
    if (thread.userId !== caller.id) throw notFound('ticket');
    return thread;
  });

  api.write(supportRoutes.open, async (work, { caller, body }) => {
    await requireRoomForTicket(work, caller.id);
    if (body.orderId) await lockOwnOrder(work, body.orderId, caller);
    return openTicket(work, caller.id, body);
  });

  api.write(supportRoutes.reply, (work, { caller, params, body }) =>
    replyAsUser(work, params.id, caller.id, body.message),
  );
}
