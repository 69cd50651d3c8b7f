import { isCovered } from '@frostlane/core';
import { type LockedOrder, updateOrder } from '../orders/lock';
import type { Moved } from '../orders/move';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import { matchingDrivers } from './offers';

/** Offers a requested order to drivers, provided that its payment is covered. */
export async function putOnOffer(work: Work, order: LockedOrder): Promise<LockedOrder> {
  if (!isCovered(order)) return order;
  const offered = await updateOrder(work, order, { offeredAt: work.now });
  announce(work, await matchingDrivers(work, order.id), 'changed', { record: 'offers' });
  return offered;
}

export async function dispatchAfterMove(work: Work, { before, order }: Moved): Promise<LockedOrder> {
  if (order.status === 'requested') return putOnOffer(work, order);
  if (before?.status === 'requested') {
    announce(work, await matchingDrivers(work, order.id), 'changed', { record: 'offers' });
  }
  return order;
}
