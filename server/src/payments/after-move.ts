import { isCovered } from '@frostlane/core';
import type { LockedOrder } from '../orders/lock';
import type { Moved } from '../orders/move';
import type { Work } from '../services';
import { requireCredit } from './invoices';
import { announceWallet } from './ledger';
import { drawOnWallet, movePrice } from './order-money';
import { startUncoveredTimer } from './uncovered-timer';

async function settleWallet(work: Work, { before, order }: Moved): Promise<LockedOrder> {
  if (!before) {
    const booked = await drawOnWallet(work, order);
    if (!isCovered(booked)) await startUncoveredTimer(work, booked);
    return booked;
  }
  // A cancelled order that staff turn into a delivery has lost its hold, and stays unpaid if a new one fails.
  if (order.status === 'delivered') return drawOnWallet(work, order);
  const isReleased = order.status === 'cancelled' && order.paymentStatus === 'authorized';
  return isReleased ? movePrice(work, order, 'release') : order;
}

/** A wallet is held at booking, captured on delivery and released on cancellation. An invoice uses credit. */
export async function settleAfterMove(work: Work, moved: Moved): Promise<LockedOrder> {
  const { before, order } = moved;
  if (order.paymentMethod === 'wallet') return settleWallet(work, moved);
  if (order.paymentMethod === 'invoice') {
    if (!before) await requireCredit(work, order);
    if (!before || order.finishedAt) announceWallet(work, order.customerId);
  }
  return order;
}
