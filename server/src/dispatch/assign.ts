import { type DriverState, type FittingDriver, isLoaded, startsOnAccept } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { conflict, notFound } from '../http/problems';
import { type LockedOrder, lockOrder } from '../orders/lock';
import { moveOrder } from '../orders/move';
import type { Context, Work } from '../services';
import { lockDriver } from '../users/users';
import { requireGoodStanding, storeOnline } from './availability';
import { hasPair, selectFits } from './matching';
import { loadClashFinder } from './workload';

/** The one way in which a driver gets a job. The caller has locked both, and checked that they fit. */
export async function giveJob(
  work: Work,
  order: LockedOrder,
  driver: DriverState & { id: string },
  by: Caller,
): Promise<LockedOrder> {
  const findClash = await loadClashFinder(work, [driver.id]);
  const clash = findClash(driver.id, order);
  if (clash) throw conflict(clash.code, clash.message);

  const startedAt = startsOnAccept(order.scheduledAt, work.now) ? work.now : null;
  if (startedAt && !driver.online) await storeOnline(work, driver.id, true);
  const changes = { driverId: driver.id, vehiclePlate: driver.plate, startedAt };
  return moveOrder(work, order, { to: 'assigned', by, changes });
}

/** Staff assign, or before loading reassign, any driver who fits: also one who is offline or declined. */
export async function assignDriver(
  work: Work,
  orderId: string,
  driverId: string,
  staff: Caller,
): Promise<LockedOrder> {
  const driver = await lockDriver(work, driverId);
  let order = await lockOrder(work, orderId);
  if (order.driverId === driverId && !order.finishedAt) return order;

  requireGoodStanding(work, driver);
  if (!(await hasPair(selectFits(work), orderId, driverId))) {
    throw conflict('no_fit', 'This driver’s vehicle is not of the booked type, or can’t take the load');
  }
  if (isLoaded(order.status)) throw conflict('loaded', 'The cargo is loaded, so the driver can’t be changed');
  if (order.status === 'requested' && !order.offeredAt) {
    throw conflict('not_covered', 'This order gets no driver until its payment is covered');
  }

  if (order.driverId) {
    order = await moveOrder(work, order, { to: 'requested', by: staff, note: 'Passed to another driver' });
  }
  return giveJob(work, order, { ...driver, id: driverId }, staff);
}

/** Everyone but its present driver who fits an order: the free before the busy, the online first. */
export async function listFittingDrivers(context: Context, orderId: string): Promise<FittingDriver[]> {
  const order = await context.db
    .selectFrom('orders')
    .select(['id', 'serial', 'scheduledAt', 'durationMin'])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => notFound('order'));
  const drivers = await selectFits(context)
    .select(['users.id', 'users.name', 'users.phone', 'plate', 'online'])
    .where('orders.id', '=', orderId)
    .whereRef('orders.driverId', 'is distinct from', 'users.id')
    .orderBy('online', 'desc')
    .orderBy('users.name')
    .execute();
  const findClash = await loadClashFinder(
    context,
    drivers.map(({ id }) => id),
  );
  return drivers
    .map((driver) => ({ ...driver, clash: findClash(driver.id, order) }))
    .sort((one, other) => Number(one.clash !== null) - Number(other.clash !== null));
}
