import type { DriverProfile, Profile } from '@frostlane/core';
import { violates } from '../db/connect';
import { conflict, invalid } from '../http/problems';
import type { Work } from '../services';
import { limitsOfType } from '../vehicles/tariffs';

export async function saveProfile(work: Work, userId: string, profile: Profile): Promise<void> {
  const { role, name, phone, businessName } = profile;
  const businessType = profile.businessType ?? (businessName ? 'other' : 'individual');
  await work.db
    .updateTable('users')
    .set({ role, name, phone, businessName, businessType })
    .where('id', '=', userId)
    .where((user) => user('role', 'is', null).or('role', '=', role))
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('role_chosen', 'An account keeps the role that it chose first'));
  if (profile.role === 'driver') await saveDriver(work, userId, profile);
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
}

/** A new or changed vehicle takes no jobs until staff have approved it. */
async function registerVehicle(
  work: Work,
  driverId: string,
  { plate, vehicleType }: DriverProfile,
): Promise<void> {
  const job = await work.db
    .selectFrom('orders')
    .select('id')
    .where('driverId', '=', driverId)
    .where('finishedAt', 'is', null)
    .executeTakeFirst();
  if (job) throw invalid('plate', 'Finish or hand back your jobs before you change your vehicle');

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
