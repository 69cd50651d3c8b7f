import type { LedgerKind } from '@frostlane/core';
import { type LockedOrder, type OrderChanges, updateOrder } from '../orders/lock';
import type { Work } from '../services';
import { post } from './ledger';

const ORDER_AFTER = {
  hold: { paymentMethod: 'wallet', paymentStatus: 'authorized', holdReleased: false },
  capture: { paymentStatus: 'paid' },
  release: { paymentStatus: 'unpaid', holdReleased: true },
  refund: { paymentStatus: 'refunded' },
} satisfies Partial<Record<LedgerKind, OrderChanges>>;

/** Moves an order's price in its customer's wallet. The order comes back unchanged if the wallet refuses. */
export async function movePrice(
  work: Work,
  order: LockedOrder,
  kind: keyof typeof ORDER_AFTER,
  note?: string,
): Promise<LockedOrder> {
  const entry = { userId: order.customerId, orderId: order.id, kind, amount: order.priceQuote, note };
  return (await post(work, entry)) ? updateOrder(work, order, ORDER_AFTER[kind]) : order;
}

/** Holds the price unless it is held already, and captures it if the order is delivered. */
export async function drawOnWallet(work: Work, order: LockedOrder): Promise<LockedOrder> {
  const held = order.paymentStatus === 'unpaid' ? await movePrice(work, order, 'hold') : order;
  const isDue = held.status === 'delivered' && held.paymentStatus === 'authorized';
  return isDue ? movePrice(work, held, 'capture') : held;
}
