import { isCovered, isUpcomingJob } from '@frostlane/core';
import type { Moved } from '../orders/move';
import type { Work } from '../services';
import { type News, reasonOf } from './news';

function requested(moved: Moved): News {
  const { before, order, actor } = moved;
  if (!isCovered(order)) {
    return {
      title: 'Your wallet doesn’t cover this order',
      sentences: ['Top up and retry, or change how you pay', 'Then we’ll look for a driver'],
    };
  }
  if (!before) return { title: 'We’re finding you a driver' };
  if (!before.driverId) return { title: 'We’re looking for a driver again' };
  if (actor === 'staff') return { title: 'We’re changing your driver' };
  return {
    title: actor === 'driver' ? 'Your driver handed the job back' : 'Your driver can’t make the pickup',
    sentences: [actor === 'driver' && reasonOf(moved), 'We’re finding you another driver'],
  };
}

async function assigned({ db }: Work, { order }: Moved): Promise<News> {
  const driver = await db
    .selectFrom('users')
    .select('name')
    .where('id', '=', order.driverId)
    .executeTakeFirstOrThrow();
  const upcoming = isUpcomingJob(order);
  return {
    title: upcoming ? 'A driver is booked for your pickup' : 'Your driver is on the way',
    sentences: [
      `${driver.name} (${order.vehiclePlate}) will collect your load`,
      upcoming && 'Tracking starts when the driver sets off',
    ],
  };
}

function delivered({ before, order }: Moved): News {
  const wasCancelled = before?.status === 'cancelled';
  return {
    title: wasCancelled ? 'Your load was delivered after all' : 'Your load was delivered',
    sentences: [
      order.recipientName && `Received by ${order.recipientName}`,
      wasCancelled && 'The cancellation reached the driver too late, so the delivery is charged',
    ],
  };
}

function cancelled(moved: Moved): News {
  const { order, actor } = moved;
  return {
    title: actor === 'customer' ? 'You cancelled your order' : 'We cancelled your order',
    sentences: [reasonOf(moved), order.holdReleased && 'The hold on your wallet was released'],
    urgent: actor === 'staff',
  };
}

export function customerNews(work: Work, moved: Moved): News | Promise<News> {
  switch (moved.order.status) {
    case 'requested':
      return requested(moved);
    case 'unassigned':
      return {
        title: 'We couldn’t find a driver',
        sentences: ['You can retry, or cancel at no charge'],
        urgent: true,
      };
    case 'assigned':
      return assigned(work, moved);
    case 'at_pickup':
      return { title: 'Your driver is at the pickup' };
    case 'in_transit':
      return { title: 'Your load is on its way' };
    case 'at_dropoff':
      return { title: 'Your load has arrived' };
    case 'delivered':
      return delivered(moved);
    case 'cancelled':
      return cancelled(moved);
  }
}
