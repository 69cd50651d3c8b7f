import type { DriverState, User } from '@frostlane/core';
import type { Selectable } from 'kysely';
import type { Db } from '../db/tables';
import { notFound, signedOut } from '../http/problems';
import type { Context, Work } from '../services';
import type { UserTables } from './tables';

export async function findOrCreateUser({ db, now }: Work, authSubject: string): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ authSubject, createdAt: now })
    .onConflict((known) =>
      known.column('authSubject').where('deletionRequestedAt', 'is', null).doUpdateSet({ authSubject }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Makes a write take turns with the account's deletion, and refuses it afterwards. Take it before any other lock. */
export function lockAccount({ db }: Work, id: string): Promise<Selectable<UserTables['users']>> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
}

const selectDriver = (db: Db, id: string) =>
  db
    .selectFrom('drivers')
    .innerJoin('vehicles', 'vehicles.driverId', 'drivers.userId')
    .select(['plate', 'type as vehicleType', 'maxWeightKg', 'maxPallets', 'minTempC'])
    .select(['licenceExpiry', 'approved', 'suspended', 'online'])
    .where('userId', '=', id);

/** Makes one driver's actions take turns. Where an order is locked too, the driver comes first. */
export function lockDriver({ db }: Work, id: string): Promise<DriverState> {
  return selectDriver(db, id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('driver'));
}

export async function viewUser({ db }: Context, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'authSubject', 'role', 'name', 'phone', 'businessName', 'businessType'])
    .select(['preferredPayment', 'notificationsOn', 'createdAt', 'deletionRequestedAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('user'));
  const driver = user.role === 'driver' ? await selectDriver(db, id).executeTakeFirst() : null;
  return {
    ...user,
    ...driver,
    driver: driver ?? null,
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}
