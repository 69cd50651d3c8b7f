import { formatMoney, formatOrderNumber, words } from '@frostlane/core';
import type { LocalServer } from '../local-server';
import { TEST_LOGINS } from '../sample/logins';
import type { DeskState } from './routes';

export async function readBusiness({
  services: { db, settings },
}: LocalServer): Promise<Pick<DeskState, 'driversToApprove' | 'customers' | 'waitingOrders'>> {
  const people = db
    .selectFrom('users')
    .where('deletionRequestedAt', 'is', null)
    .orderBy('users.serial', 'desc')
    .limit(6);
  const drivers = await people
    .innerJoin('vehicles', 'vehicles.driverId', 'users.id')
    .select(['users.id', 'name', 'type', 'plate'])
    .where('approved', '=', false)
    .execute();
  const customers = await people
    .leftJoin('wallets', 'wallets.userId', 'users.id')
    .select(['id', 'name', 'businessName', 'available'])
    .where('role', '=', 'customer')
    .execute();
  const waiting = await db
    .selectFrom('orders')
    .select(['serial', 'vehicleType'])
    .where('status', '=', 'requested')
    .where('offeredAt', 'is not', null)
    .orderBy('serial', 'desc')
    .execute();

  return {
    driversToApprove: drivers.map(({ id, name, type, plate }) => ({
      id,
      title: name,
      about: `${words.vehicleType[type]} · ${plate}`,
    })),
    customers: customers.map(({ id, name, businessName, available }) => ({
      id,
      title: businessName ?? name,
      about: `${formatMoney(available ?? '0.00', settings.CURRENCY)} available`,
    })),
    waitingOrders: waiting.map(({ serial, vehicleType }) => ({
      number: formatOrderNumber(serial),
      vehicleType,
      login: TEST_LOGINS[vehicleType].email,
    })),
  };
}
