import { type DriverProfile, mayPayByInvoice, type Profile } from '@frostlane/core';
import { violates } from '../db/connect';
import { watchLicence } from '../dispatch/standing';
import { openJobsOf } from '../dispatch/workload';
import { conflict, invalid } from '../http/problems';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import { limitsOfType } from '../vehicles/tariffs';
import { lockAccount } from './users';

export async function saveProfile(work: Work, userId: string, profile: Profile): Promise<void> {
  const { role, name, phone, businessName } = profile;
  const user = await lockAccount(work, userId);
  if (user.role && user.role !== role) {
    throw conflict('role_chosen', 'An account keeps the role that it chose first');
  }

  const businessType = profile.businessType ?? (businessName ? 'other' : 'individual');
  const losesInvoice =
    user.preferredPayment === 'invoice' && !mayPayByInvoice({ businessName, businessType });
  await work.db
    .updateTable('users')
    .set({ role, name, phone, businessName, businessType, ...(losesInvoice && { preferredPayment: null }) })
    .where('id', '=', userId)
    .execute();
  if (profile.role === 'driver') await saveDriver(work, userId, profile);
  announce(work, [STAFF], 'changed', { record: 'me', id: userId });
}

async function saveDriver(work: Work, userId: string, profile: DriverProfile): Promise<void> {
  const { licenceExpiry, plate, vehicleType } = profile;
  await work.db
    .insertInto('drivers')
    .values({ userId, licenceExpiry })
    .onConflict((known) => known.column('userId').doUpdateSet({ licenceExpiry }))
    .execute();

  const vehicle = await work.db
    .selectFrom('vehicles')
    .select(['plate', 'type'])
    .where('driverId', '=', userId)
    .executeTakeFirst();
  if (vehicle?.plate !== plate || vehicle.type !== vehicleType) await registerVehicle(work, userId, profile);
  await watchLicence(work, userId);
}

/** A new or changed vehicle takes no jobs until staff have approved it. */
async function registerVehicle(
  work: Work,
  driverId: string,
  { plate, vehicleType }: DriverProfile,
): Promise<void> {
  const jobs = await openJobsOf(work, driverId);
  if (jobs.length > 0) throw invalid('plate', 'Finish or hand back your jobs before you change your vehicle');

  const vehicle = { plate, type: vehicleType, approved: false, ...(await limitsOfType(work, vehicleType)) };
  await work.db
    .insertInto('vehicles')
    .values({ driverId, ...vehicle })
    .onConflict((known) => known.column('driverId').doUpdateSet(vehicle))
    .execute()
    .catch((error: unknown) => {
      throw violates(error, 'one_vehicle_a_plate')
        ? invalid('plate', 'Another driver has registered this plate')
        : error;
    });
  await work.db.updateTable('drivers').set({ online: false }).where('userId', '=', driverId).execute();
}
