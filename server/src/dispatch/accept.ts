import { startsOnAccept } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { conflict, notFound } from '../http/problems';
import { lockOrder } from '../orders/lock';
import { moveOrder } from '../orders/move';
import type { Work } from '../services';
import { lockDriver } from '../users/users';
import { hasActiveJob } from './availability';
import { matchingDrivers } from './offers';

async function requireMatch(work: Work, orderId: string, driver: Caller): Promise<void> {
  if (!(await matchingDrivers(work, orderId)).includes(driver.id)) throw notFound('offer');
}

export async function acceptOffer(work: Work, orderId: string, driver: Caller): Promise<void> {
  const { plate } = await lockDriver(work, driver.id);
  const order = await lockOrder(work, orderId);
  await requireMatch(work, orderId, driver);
  if (order.status === 'cancelled') throw conflict('cancelled', 'This job was cancelled');
  if (order.driverId === driver.id) return;
  if (order.driverId) throw conflict('taken', 'Another driver took this job');

  const startsNow = startsOnAccept(order.scheduledAt, work.now);
  if (startsNow && (await hasActiveJob(work, driver.id))) {
    throw conflict('job_active', 'Finish your current job first');
  }
  await moveOrder(work, order, {
    to: 'assigned',
    by: driver,
    changes: { driverId: driver.id, vehiclePlate: plate, startedAt: startsNow ? work.now : null },
  });
}

export async function declineOffer(work: Work, orderId: string, driver: Caller): Promise<void> {
  await lockDriver(work, driver.id);
  await requireMatch(work, orderId, driver);
  await work.db.insertInto('declinedOffers').values({ orderId, driverId: driver.id }).execute();
}
