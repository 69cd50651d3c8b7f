import { isStaff } from '@frostlane/core';
import type { Insertable, Updateable } from 'kysely';
import type { Caller } from '../auth/sessions';
import { notFound } from '../http/problems';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import { trackChange } from '../tracking/legs';
import type { OrderRow, OrderTables } from './tables';

declare const locked: unique symbol;

/** An order that no one else can change until the transaction ends. Only this file makes one. */
export type LockedOrder = OrderRow & { readonly [locked]: true };

export type OrderChanges = Updateable<OrderTables['orders']>;

export async function lockOrder({ db }: Work, id: string): Promise<LockedOrder> {
  const order = await db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('order'));
  return order as LockedOrder;
}

export function maySee(caller: Caller, order: Pick<OrderRow, 'customerId' | 'driverId'>): boolean {
  return isStaff(caller.role) || caller.id === order.customerId || caller.id === order.driverId;
}

export async function lockOwnOrder(work: Work, id: string, caller: Caller): Promise<LockedOrder> {
  const order = await lockOrder(work, id);
  if (!maySee(caller, order)) throw notFound('order');
  return order;
}

export async function insertOrder(
  { db }: Work,
  values: Insertable<OrderTables['orders']>,
): Promise<LockedOrder> {
  const order = await db.insertInto('orders').values(values).returningAll().executeTakeFirstOrThrow();
  return order as LockedOrder;
}

/** For anything but the status, which only `moveOrder` changes. */
export async function updateOrder(
  work: Work,
  order: LockedOrder,
  changes: OrderChanges,
): Promise<LockedOrder> {
  const updated = await work.db
    .updateTable('orders')
    .set({ ...changes, updatedAt: work.now })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await trackChange(work, order, updated);
  return updated as LockedOrder;
}

/** Tells everyone who has the order on screen of a change that no `status` message carries. */
export function announceOrder(work: Work, { id, customerId, driverId }: OrderRow): void {
  announce(work, [customerId, driverId, STAFF], 'changed', { record: 'order', id });
}

export function amendOrder(work: Work, order: LockedOrder, changes: OrderChanges): Promise<LockedOrder> {
  announceOrder(work, order);
  return updateOrder(work, order, changes);
}
