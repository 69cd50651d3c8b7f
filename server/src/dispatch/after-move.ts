import {
  isActiveJob,
  isCovered,
  isFinished,
  isUpcomingJob,
  offerEndsAt,
  UPCOMING_AFTER_MS,
} from '@frostlane/core';
import { schedule } from '../jobs/job';
import { type LockedOrder, updateOrder } from '../orders/lock';
import type { Moved } from '../orders/move';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import { END_OFFER, NOTIFY_OF_OFFER, RELEASE_UNSTARTED, REMIND_OF_JOB, REVIEW_STANDING } from './jobs';
import { offeredDrivers } from './matching';

function refreshOffers(work: Work, driverIds: (string | null)[]): void {
  announce(work, driverIds, 'changed', { record: 'offers' });
}

/** Offers a requested order to drivers, provided that its payment is covered. */
export async function putOnOffer(work: Work, order: LockedOrder): Promise<LockedOrder> {
  if (order.status !== 'requested' || !isCovered(order)) return order;
  const orderId = order.id;
  const offered = await updateOrder(work, order, { offeredAt: work.now });
  refreshOffers(work, await offeredDrivers(work, orderId));
  // As a job, so that a booking doesn't wait for the whole fleet's notifications.
  await schedule(work, NOTIFY_OF_OFFER, { orderId });
  await schedule(work, END_OFFER, { orderId }, offerEndsAt(order.scheduledAt, work.now));
  return offered;
}

async function watchUpcoming(work: Work, { id: orderId, scheduledAt }: LockedOrder): Promise<void> {
  const remindAt = new Date(+scheduledAt - UPCOMING_AFTER_MS);
  await schedule(work, REMIND_OF_JOB, { orderId }, remindAt, `remind ${orderId}`);
  await schedule(work, RELEASE_UNSTARTED, { orderId }, scheduledAt);
}

async function partWithDriver(work: Work, { before, order, actor }: Moved): Promise<void> {
  if (!before?.driverId) return;
  const { id: orderId, driverId, vehiclePlate, startedAt } = before;
  refreshOffers(work, [driverId]);
  // A suspension or an expired licence waits for the job under way.
  if (isActiveJob(before)) await schedule(work, REVIEW_STANDING, { driverId });
  if (order.driverId) return;

  const stint = { vehiclePlate, startedAt, handedBack: actor === 'driver' };
  await work.db
    .insertInto('formerDrivers')
    .values({ orderId, driverId, ...stint })
    .onConflict((again) => again.columns(['orderId', 'driverId']).doUpdateSet(stint))
    .execute();
}

export async function dispatchAfterMove(work: Work, moved: Moved): Promise<LockedOrder> {
  const { before, order } = moved;
  if (before?.status === 'requested') refreshOffers(work, await offeredDrivers(work, order.id));
  else if (order.status === 'assigned') refreshOffers(work, [order.driverId]);

  if (isUpcomingJob(order)) await watchUpcoming(work, order);
  if (order.status === 'requested' || isFinished(order.status)) await partWithDriver(work, moved);
  return putOnOffer(work, order);
}
