import { boundsOfDay, DAY, isUpcomingJob, LICENCE_WARNING_DAYS } from '@frostlane/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { schedule } from '../jobs/job';
import { notify } from '../notifications/notify';
import { lockOrder } from '../orders/lock';
import { type Move, moveOrder } from '../orders/move';
import type { Work } from '../services';
import { lockDriver } from '../users/users';
import { standingFault, storeOnline } from './availability';
import { type AboutDriver, type AboutLicence, REVIEW_STANDING, WARN_OF_LICENCE } from './jobs';
import { openJobsOf } from './workload';

/**
 * Call it after suspending a driver. One who may no longer work loses their upcoming jobs and goes
 * offline. A job under way is left alone, since the cargo must still arrive.
 */
export async function enforceStanding(work: Work, driverId: string, by: Move['by']): Promise<void> {
  const driver = await lockDriver(work, driverId);
  if (!standingFault(work, driver)) return;

  const jobs = await openJobsOf(work, driverId);
  for (const { id } of jobs) {
    const order = await lockOrder(work, id);
    if (order.driverId !== driverId || !isUpcomingJob(order)) continue;
    // The customer reads this note, and has no business knowing which fault it was.
    await moveOrder(work, order, { to: 'requested', by, note: 'The driver is no longer available' });
  }
  if (driver.online && !jobs.some((job) => job.startedAt)) await storeOnline(work, driverId, false);
}

/** Call it after saving an expiry date. */
export async function watchLicence(work: Work, driverId: string): Promise<void> {
  const { licenceExpiry } = await lockDriver(work, driverId);
  const lastDay = boundsOfDay(work.settings.TIME_ZONE, licenceExpiry);
  if (lastDay.end <= work.now) return enforceStanding(work, driverId, 'timer');

  await schedule(work, REVIEW_STANDING, { driverId }, lastDay.end, `licence ends ${driverId}`);
  // At midday, so that it wakes nobody.
  const warnAt = new Date(+lastDay.start - LICENCE_WARNING_DAYS * DAY + DAY / 2);
  if (warnAt <= work.now) return;
  await schedule(work, WARN_OF_LICENCE, { driverId, licenceExpiry }, warnAt, `licence warning ${driverId}`);
}

/** A timer can outlive the account that it was set for. */
async function licenceOnFile({ db }: Work, driverId: string): Promise<string | undefined> {
  const driver = await db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .select('licenceExpiry')
    .where('userId', '=', driverId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  return driver?.licenceExpiry;
}

export async function reviewStanding(work: Work, { driverId }: AboutDriver): Promise<void> {
  if (await licenceOnFile(work, driverId)) await enforceStanding(work, driverId, 'timer');
}

export async function warnOfLicence(work: Work, { driverId, licenceExpiry }: AboutLicence): Promise<void> {
  if ((await licenceOnFile(work, driverId)) !== licenceExpiry) return;
  await notify(work, [driverId], {
    kind: 'account',
    title: `Your licence expires on ${format(parseISO(licenceExpiry), 'd MMMM')}`,
    body: 'Renew it and enter the new date in your profile, to keep taking jobs.',
  });
}
