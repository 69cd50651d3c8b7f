import { supportRoutes } from '@frostlane/core';
import { newestFirst } from '../db/page';
import type { Api } from '../http/api';
import { lockOwnOrder } from '../orders/lock';
import { openTicket, toTicket } from './tickets';

export function serveSupport(api: Api): void {
  api.answer(supportRoutes.list, ({ db }, { caller, query }) => {
    const own = db.selectFrom('tickets').selectAll().where('userId', '=', caller.id);
    return newestFirst(own, 'tickets.serial', query, toTicket);
  });

  api.write(supportRoutes.open, async (work, { caller, body }) => {
    if (body.orderId) await lockOwnOrder(work, body.orderId, caller);
    return openTicket(work, caller.id, body);
  });
}
