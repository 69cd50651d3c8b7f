import { type DriverState, isLicenceValid } from '@frostlane/core';
import { conflict, type Refusal } from '../http/problems';
import { announce, STAFF } from '../realtime/announce';
import type { Context, Work } from '../services';
import { lockDriver } from '../users/users';
import { hasActiveJob } from './workload';

/** Why this driver may take no new work, if so. */
export function standingFault({ now, settings }: Context, driver: DriverState): Refusal | undefined {
  if (driver.suspended) return conflict('suspended', 'This account is suspended. Contact Support');
  if (!driver.approved) return conflict('not_approved', 'We’re still checking this vehicle');
  if (isLicenceValid(driver.licenceExpiry, settings.TIME_ZONE, now)) return undefined;
  return conflict('licence_expired', 'The driving licence on this account has expired');
}

export function requireGoodStanding(context: Context, driver: DriverState): void {
  const fault = standingFault(context, driver);
  if (fault) throw fault;
}

/** The caller holds the driver's lock. */
export async function storeOnline(work: Work, driverId: string, online: boolean): Promise<void> {
  await work.db.updateTable('drivers').set({ online }).where('userId', '=', driverId).execute();
  announce(work, [driverId, STAFF], 'changed', { record: 'me' });
  announce(work, [driverId], 'changed', { record: 'offers' });
}

export async function setOnline(work: Work, driverId: string, online: boolean): Promise<void> {
  const driver = await lockDriver(work, driverId);
  if (await hasActiveJob(work, driverId)) {
    if (!online) throw conflict('job_active', 'You stay online until your job is done');
  } else if (online) requireGoodStanding(work, driver);
  await storeOnline(work, driverId, online);
}
