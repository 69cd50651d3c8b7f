import { orderRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { bookOrder } from './book';
import { countOrders, listOrders } from './lists';
import { lockOwnOrder } from './lock';
import { moveOrder } from './move';
import { viewOrder } from './view';

export function serveOrders(api: Api): void {
  api.answer(orderRoutes.list, (context, { caller, query }) => listOrders(context, caller, query));
  api.answer(orderRoutes.counts, (context, { caller }) => countOrders(context, caller));
  api.answer(orderRoutes.get, (context, { caller, params }) => viewOrder(context, params.id, caller));

  api.write(orderRoutes.book, async (work, { caller, body }) => {
    const { id } = await bookOrder(work, caller, body);
    return viewOrder(work, id, caller);
  });

  api.write(orderRoutes.cancel, async (work, { caller, params: { id } }) => {
    await moveOrder(work, await lockOwnOrder(work, id, caller), { to: 'cancelled', by: caller });
    return viewOrder(work, id, caller);
  });
}
