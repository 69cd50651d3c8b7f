import { type DriverState, isLicenceValid } from '@frostlane/core';
import { conflict } from '../http/problems';
import type { Context, Work } from '../services';
import { lockDriver } from '../users/users';

export async function hasActiveJob({ db }: Context, driverId: string): Promise<boolean> {
  const job = await db
    .selectFrom('orders')
    .select('id')
    .where('driverId', '=', driverId)
    .where('startedAt', 'is not', null)
    .where('finishedAt', 'is', null)
    .executeTakeFirst();
  return job !== undefined;
}

export function requireGoodStanding({ now, settings }: Context, driver: DriverState): void {
  if (driver.suspended) throw conflict('suspended', 'This account is suspended. Contact Support');
  if (!driver.approved) throw conflict('not_approved', 'We’re still checking this vehicle');
  if (!isLicenceValid(driver.licenceExpiry, settings.TIME_ZONE, now)) {
    throw conflict('licence_expired', 'The driving licence on this account has expired');
  }
}

export async function setOnline(work: Work, driverId: string, online: boolean): Promise<void> {
  const driver = await lockDriver(work, driverId);
  if (online) requireGoodStanding(work, driver);
  else if (await hasActiveJob(work, driverId))
    throw conflict('job_active', 'You stay online until your job is done');
  await work.db.updateTable('drivers').set({ online }).where('userId', '=', driverId).execute();
}
