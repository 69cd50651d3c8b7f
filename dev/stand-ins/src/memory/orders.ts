import {
  isActiveJob,
  isFinished,
  type Order,
  orderRoutes,
  paymentActions,
  paymentRoutes,
  type User,
} from '@frostlane/core';
import { CURRENCY } from './catalogue';
import { balanceOf, book, move, payFromWallet } from './order-changes';
import { onePage, ordersOf, ownOrder, type Records } from './records';
import { refuse } from './refusals';
import type { Serve } from './router';

const LISTS: Record<'current' | 'past' | 'live', (order: Order) => boolean> = {
  current: ({ status }) => !isFinished(status),
  past: ({ status }) => isFinished(status),
  live: isActiveJob,
};

const shownTo = ({ driver }: User, order: Order): Order => (driver ? order : { ...order, driverFee: null });

export function serveOrders(serve: Serve, records: Records): void {
  const listed = (caller: User, list?: keyof typeof LISTS): Order[] =>
    ordersOf(records, caller)
      .filter((order) => !list || LISTS[list](order))
      .map((order) => shownTo(caller, order));

  serve(orderRoutes.book, (booking, caller) => shownTo(caller, book(records, caller, booking)));
  serve(orderRoutes.list, ({ list }, caller) => onePage(listed(caller, list)));
  serve(orderRoutes.counts, (_, caller) => ({
    current: listed(caller, 'current').length,
    past: listed(caller, 'past').length,
  }));
  serve(orderRoutes.get, ({ id }, caller) => shownTo(caller, ownOrder(records, caller, id)));
  serve(orderRoutes.cancel, ({ id }, caller) =>
    shownTo(caller, move(ownOrder(records, caller, id), 'cancelled', caller)),
  );

  serve(paymentRoutes.wallet, (_, caller) => ({
    ...balanceOf(records, caller),
    currency: CURRENCY,
    topUpInstructions: 'Pay by bank transfer.',
    transferReference: 'WAL-00001',
    credit: { limit: '200.00', used: '0.00', left: '200.00' },
  }));

  serve(paymentRoutes.pay, ({ id, paymentMethod }, caller) => {
    const order = ownOrder(records, caller, id);
    if (paymentActions(order).length === 0) refuse(409, 'nothing_to_pay');
    const failed = paymentMethod === 'wallet' && !payFromWallet(records, caller, order);
    if (!failed) order.paymentMethod = paymentMethod;
    return {
      paymentStatus: failed ? ('failed' as const) : order.paymentStatus,
      message: failed ? 'The wallet is short' : null,
      order: shownTo(caller, order),
    };
  });
}
