import { formatOrderNumber, type OrderStatus } from '@frostlane/core';
import type { Moved } from '../orders/move';
import type { Work } from '../services';
import { notify } from './notify';

const TITLES: Record<OrderStatus, string> = {
  requested: 'We’re finding you a driver',
  unassigned: 'We couldn’t find a driver',
  assigned: 'A driver took your order',
  at_pickup: 'Your driver is at the pickup',
  in_transit: 'Your load is on its way',
  at_dropoff: 'Your load has arrived',
  delivered: 'Your load was delivered',
  cancelled: 'Your order was cancelled',
};

export async function notifyOfMove(work: Work, { order }: Moved): Promise<void> {
  await notify(work, [order.customerId], {
    kind: 'status',
    title: TITLES[order.status],
    body: `${formatOrderNumber(order.serial)} to ${order.dropoff.label}`,
    orderId: order.id,
  });
}
