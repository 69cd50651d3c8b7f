import type { LedgerKind } from '@frostlane/core';
import { type LockedOrder, type OrderChanges, updateOrder } from '../orders/lock';
import type { Moved } from '../orders/move';
import type { Work } from '../services';
import { post } from './ledger';

const ORDER_AFTER = {
  hold: { paymentStatus: 'authorized' },
  capture: { paymentStatus: 'paid' },
  release: { paymentStatus: 'unpaid', holdReleased: true },
} satisfies Partial<Record<LedgerKind, OrderChanges>>;

/** The order comes back unchanged if the wallet refuses. */
async function movePrice(
  work: Work,
  order: LockedOrder,
  kind: keyof typeof ORDER_AFTER,
): Promise<LockedOrder> {
  const posted = await post(work, {
    userId: order.customerId,
    orderId: order.id,
    kind,
    amount: order.priceQuote,
  });
  return posted ? updateOrder(work, order, ORDER_AFTER[kind]) : order;
}

/** A wallet is held at booking, captured on delivery and released on cancellation. */
export async function settleAfterMove(work: Work, { before, order }: Moved): Promise<LockedOrder> {
  if (!before && order.paymentMethod === 'wallet') return movePrice(work, order, 'hold');
  if (order.paymentStatus !== 'authorized') return order;
  if (order.status === 'delivered') return movePrice(work, order, 'capture');
  return order.status === 'cancelled' ? movePrice(work, order, 'release') : order;
}
