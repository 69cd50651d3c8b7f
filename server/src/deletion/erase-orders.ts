import type { Stop } from '@frostlane/core';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../services';

/** The ids of the orders that a user booked, drove or once held. */
export const ordersOf = (userId: string): RawBuilder<string> => sql`(
  select id from orders where customer_id = ${userId} or driver_id = ${userId}
  union select order_id from former_drivers where driver_id = ${userId}
)`;

export const ERASED_BODY = 'The details were removed with a deleted account.';

const NO_ADDRESS: Omit<Stop, 'lat' | 'lng'> = {
  label: 'Address removed',
  detail: null,
  contactName: null,
  contactPhone: null,
  note: null,
};

/** A tenth of a degree is about 10 km: a district, not a door. */
const blurred = (stop: 'pickup' | 'dropoff'): RawBuilder<Stop> => sql`
  ${JSON.stringify(NO_ADDRESS)}::jsonb || jsonb_build_object(
    'lat', round((${sql.ref(stop)} ->> 'lat')::numeric, 1),
    'lng', round((${sql.ref(stop)} ->> 'lng')::numeric, 1)
  )
`;

/** Whoever typed a reason may have named either party in it. A timer's notes are our own words. */
async function eraseTypedNotes({ db }: Work, orders: RawBuilder<string>): Promise<void> {
  await db
    .updateTable('statusEvents')
    .set({ note: null })
    .where('orderId', 'in', orders)
    .where('byUserId', 'is not', null)
    .where('note', 'is not', null)
    .execute();
  await db
    .updateTable('ledgerEntries')
    .set({ note: null })
    .where('orderId', 'in', orders)
    .where('kind', '=', 'refund')
    .execute();
}

export async function eraseCustomerFromOrders(work: Work, customerId: string): Promise<void> {
  const { db } = work;
  const orders = ordersOf(customerId);
  await db
    .updateTable('orders')
    .set({ pickup: blurred('pickup'), dropoff: blurred('dropoff') })
    .set({ description: 'Description removed', reference: null, recipientName: null })
    .where('customerId', '=', customerId)
    .execute();
  // A route and a track both end at the customer's door. Legs went when each job ended.
  for (const table of ['orderRoutes', 'locationPings', 'signatures'] as const) {
    await db.deleteFrom(table).where('orderId', 'in', orders).execute();
  }
  await db
    .updateTable('lateReports')
    .set({ recipientName: null, signature: null })
    .where('orderId', 'in', orders)
    .execute();
  await db
    .updateTable('notifications')
    .set({ body: ERASED_BODY })
    .where('orderId', 'in', orders)
    .where('userId', '!=', customerId)
    .execute();
  await eraseTypedNotes(work, orders);
}

export async function eraseDriverFromOrders(work: Work, driverId: string): Promise<void> {
  const { db } = work;
  const orders = ordersOf(driverId);
  for (const table of ['orders', 'formerDrivers'] as const) {
    await db.updateTable(table).set({ vehiclePlate: null }).where('driverId', '=', driverId).execute();
  }
  await db
    .deleteFrom('locationPings')
    .where('orderId', 'in', orders)
    .where('driverId', '=', driverId)
    .execute();
  await db
    .updateTable('notifications')
    .set({ body: ERASED_BODY })
    .where('orderId', 'in', orders)
    .where('kind', 'in', ['status', 'account'])
    .execute();
  await eraseTypedNotes(work, orders);
}
