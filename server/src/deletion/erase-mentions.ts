import type { Selectable } from 'kysely';
import type { Work } from '../services';
import type { UserTables } from '../users/tables';
import { ERASED_BODY, ordersOf } from './erase-orders';
import { namesIn, redact } from './redact';

/**
 * The other party's tickets about a shared order are theirs to keep, so only the deleted user's details
 * are cut out of them. Resolves to those tickets' ids.
 */
export async function eraseMentions({ db }: Work, user: Selectable<UserTables['users']>): Promise<string[]> {
  const tickets = await db
    .selectFrom('tickets')
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .leftJoin('formerDrivers as former', (join) =>
      join.onRef('former.orderId', '=', 'orders.id').on('former.driverId', '=', user.id),
    )
    .select(['tickets.id', 'subject', 'pickup', 'dropoff', 'recipientName'])
    .select(['orders.driverId', 'orders.vehiclePlate', 'former.vehiclePlate as formerPlate'])
    .where('orders.id', 'in', ordersOf(user.id))
    .where('userId', '!=', user.id)
    .execute();

  for (const { id, subject, ...order } of tickets) {
    const stops = [order.pickup, order.dropoff];
    const onOrder =
      user.role === 'driver'
        ? [order.driverId === user.id ? order.vehiclePlate : order.formerPlate]
        : [
            ...namesIn(order.recipientName),
            ...stops.flatMap((stop) => [stop.label, ...namesIn(stop.contactName), stop.contactPhone]),
          ];
    const details = [...namesIn(user.name), user.businessName, user.phone, user.authSubject, ...onOrder];

    await db
      .updateTable('tickets')
      .set({ subject: redact(subject, details) })
      .where('id', '=', id)
      .execute();
    await db.updateTable('notifications').set({ body: ERASED_BODY }).where('ticketId', '=', id).execute();
    for (const message of await db
      .selectFrom('ticketMessages')
      .selectAll()
      .where('ticketId', '=', id)
      .execute()) {
      const body = redact(message.body, details);
      await db.updateTable('ticketMessages').set({ body }).where('id', '=', message.id).execute();
    }
  }
  return tickets.map(({ id }) => id);
}
