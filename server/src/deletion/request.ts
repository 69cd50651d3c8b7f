import { isStaff } from '@frostlane/core';
import { endAllSessions } from '../auth/sessions';
import { conflict, forbidden } from '../http/problems';
import { schedule } from '../jobs/job';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import { lockAccount, lockDriver } from '../users/users';
import { ERASE_ACCOUNT } from './erase';
import { erasureTime } from './erasure-time';
import { findBlockingOrder } from './loose-ends';

/** A booking takes the account's lock and an Accept the driver's, so neither can slip past the check. */
export async function requestDeletion(work: Work, id: string): Promise<void> {
  const { db, now } = work;
  const { role } = await lockAccount(work, id);
  if (isStaff(role)) throw forbidden();
  if (role === 'driver') await lockDriver(work, id);

  const order = await findBlockingOrder(work, id);
  if (order) {
    const until = role === 'driver' ? 'finished or handed back' : 'delivered or cancelled';
    throw conflict('order_active', `You can delete your account once ${order.number} is ${until}`, {
      orderId: order.id,
      orderNumber: order.number,
    });
  }

  await db.updateTable('users').set({ deletionRequestedAt: now }).where('id', '=', id).execute();
  // The vehicle goes with the driver, which frees its plate.
  await db.deleteFrom('drivers').where('userId', '=', id).execute();
  await endAllSessions(work, id);
  announce(work, [STAFF], 'changed', { record: 'me', id });
  await schedule(work, ERASE_ACCOUNT, { id }, erasureTime(now));
}
