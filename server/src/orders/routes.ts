import { orderRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { conflict } from '../http/problems';
import { bookOrder } from './book';
import { countOrders, listOrders } from './lists';
import { amendOrder, lockOwnOrder } from './lock';
import { moveOrder } from './move';
import { listRepeats } from './repeats';
import { viewOrder } from './view';

export function serveOrders(api: Api): void {
  api.answer(orderRoutes.list, (context, { caller, query }) => listOrders(context, caller, query));
  api.answer(orderRoutes.counts, (context, { caller }) => countOrders(context, caller));
  api.answer(orderRoutes.repeats, (context, { caller }) => listRepeats(context, caller.id));
  api.answer(orderRoutes.get, (context, { caller, params }) => viewOrder(context, params.id, caller));

  api.write(orderRoutes.book, async (work, { caller, body }) => {
    const { id } = await bookOrder(work, caller, body);
    return viewOrder(work, id, caller);
  });

  api.write(orderRoutes.cancel, async (work, { caller, params: { id } }) => {
    const order = await lockOwnOrder(work, id, caller);
    if (order.status !== 'cancelled') await moveOrder(work, order, { to: 'cancelled', by: caller });
    return viewOrder(work, id, caller);
  });

  api.write(orderRoutes.rate, async (work, { caller, params: { id }, body: { rating } }) => {
    const order = await lockOwnOrder(work, id, caller);
    if (order.status !== 'delivered') throw conflict('not_delivered', 'Only a delivered order can be rated');
    await amendOrder(work, order, { rating });
    return viewOrder(work, id, caller);
  });
}
