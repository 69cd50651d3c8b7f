import { idParams } from '@frostlane/core';
import { sql } from 'kysely';
import { type Job, schedule } from '../jobs/job';
import type { Work } from '../services';
import { eraseMentions } from './erase-mentions';
import { eraseCustomerFromOrders, eraseDriverFromOrders, ordersOf } from './erase-orders';

export const ERASE_ACCOUNT: Job<{ id: string }> = { name: 'erase_account', payload: idParams };

/** Other people's stored answers quote these records. Their keys stay taken, so no write can run twice. */
async function voidStoredResults({ db }: Work, ids: string[]): Promise<void> {
  await db
    .updateTable('requestKeys')
    .set({ result: null, requestHash: '' })
    .where('result', 'like', sql<string>`any(${ids.map((id) => `%${id}%`)})`)
    .execute();
}

/** The log keeps who did what and when. Of what was entered it keeps only an amount, whatever fields are added later. */
async function eraseFromLog({ db }: Work, userId: string, otherTicketIds: string[]): Promise<void> {
  await db
    .updateTable('staffActions')
    .set({ details: sql`jsonb_strip_nulls(jsonb_build_object('amount', details -> 'amount'))` })
    .where(
      'serial',
      'in',
      sql<number>`(
      select serial from staff_actions where user_id = ${userId} or ticket_id = any(${otherTicketIds})
      union select serial from staff_actions where order_id in ${ordersOf(userId)}
    )`,
    )
    .execute();
}

async function eraseOwnRecords({ db }: Work, userId: string): Promise<void> {
  for (const table of ['notifications', 'tickets', 'savedPlaces', 'requestKeys'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db
    .updateTable('ledgerEntries')
    .set({ note: null })
    .where('userId', '=', userId)
    .where('note', 'is not', null)
    .execute();
  // A timer about one person, such as a licence's expiry, has their id in its key.
  await sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs where key like ${`%${userId}%`}
  `.execute(db);
}

/** The account's row stays, with nothing in it, so that orders and the ledger still add up. */
export async function eraseAccount(work: Work, { id }: { id: string }): Promise<void> {
  const user = await work.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) return;

  // First, while the details to look for are still there.
  const ticketIds = user.erasedAt ? [] : await eraseMentions(work, user);
  if (user.role === 'customer') await eraseCustomerFromOrders(work, id);
  if (user.role === 'driver') await eraseDriverFromOrders(work, id);
  await eraseFromLog(work, id, ticketIds);
  await eraseOwnRecords(work, id);
  await voidStoredResults(work, [id, ...ticketIds]);
  await work.db
    .updateTable('users')
    .set({ name: 'Deleted account', authSubject: null, phone: '', businessName: null, businessType: null })
    .set({ preferredPayment: null, creditLimit: null, erasedAt: user.erasedAt ?? work.now })
    .where('id', '=', id)
    .execute();
}

/** Call it after storing typed text about a user or an order, such as the reason for a late payout. */
export async function eraseAgain(work: Work, about: { userId?: string; orderId?: string }): Promise<void> {
  const concerned = sql<string>`(
    select ${about.userId}::uuid
    union select unnest(array[customer_id, driver_id]) from orders where id = ${about.orderId}
  )`;
  const erased = await work.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', concerned)
    .where('erasedAt', 'is not', null)
    .execute();
  for (const user of erased) await schedule(work, ERASE_ACCOUNT, user);
}
