import type { Caller } from '../auth/sessions';
import { conflict, notFound } from '../http/problems';
import { lockOrder } from '../orders/lock';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import { lockDriver } from '../users/users';
import { giveJob } from './assign';
import { requireGoodStanding } from './availability';
import { jobCancelled } from './held-job';
import { hasPair, selectFits, selectOffered } from './matching';

export async function acceptOffer(work: Work, orderId: string, caller: Caller): Promise<void> {
  const driver = await lockDriver(work, caller.id);
  const order = await lockOrder(work, orderId);
  const alreadyTheirs = order.driverId === caller.id;
  if (!alreadyTheirs) {
    requireGoodStanding(work, driver);
    if (!driver.online) throw conflict('not_online', 'Go online to accept jobs');
    if (!(await hasPair(selectOffered(work), orderId, caller.id))) throw notFound('offer');
  }

  if (order.status === 'cancelled') throw jobCancelled();
  if (alreadyTheirs) return;
  if (order.driverId) throw conflict('taken', 'Another driver took this job');
  if (order.status === 'unassigned') throw conflict('offer_ended', 'This offer has ended');
  await giveJob(work, order, { ...driver, id: caller.id }, caller);
}

export async function neverOfferAgain(work: Work, orderId: string, driverId: string): Promise<void> {
  await work.db
    .insertInto('declinedOffers')
    .values({ orderId, driverId })
    .onConflict((again) => again.doNothing())
    .execute();
  announce(work, [driverId], 'changed', { record: 'offers' });
}

export async function declineOffer(work: Work, orderId: string, driver: Caller): Promise<void> {
  await lockDriver(work, driver.id);
  if (!(await hasPair(selectFits(work), orderId, driver.id))) throw notFound('offer');
  const { driverId } = await lockOrder(work, orderId);
  if (driverId === driver.id) throw conflict('accepted', 'You have accepted this job. Hand it back instead');
  await neverOfferAgain(work, orderId, driver.id);
}
