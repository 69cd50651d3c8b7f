import { conflict } from '../http/problems';
import type { LockedOrder } from '../orders/lock';
import { announce, STAFF } from '../realtime/announce';
import type { Context, Work } from '../services';

/** Puts the order under "Needs attention", also if staff have handled an earlier reading. */
export async function openAlert({ db }: Work, order: LockedOrder, valueC: number, at: Date): Promise<void> {
  await db
    .insertInto('openAlerts')
    .values({ orderId: order.id, valueC, at })
    .onConflict((open) => open.column('orderId').doUpdateSet({ valueC, at }).where('openAlerts.at', '<=', at))
    .execute();
}

export async function closeAlert(work: Work, { id }: LockedOrder): Promise<void> {
  await work.db
    .deleteFrom('openAlerts')
    .where('orderId', '=', id)
    .returning('orderId')
    .executeTakeFirstOrThrow(() => conflict('no_open_alert', 'This order has no flag left to handle'));
  announce(work, [STAFF], 'changed', { record: 'order', id });
}

export async function hasOpenAlert({ db }: Context, orderId: string): Promise<boolean> {
  const alert = db.selectFrom('openAlerts').select('at').where('orderId', '=', orderId);
  return (await alert.executeTakeFirst()) !== undefined;
}
