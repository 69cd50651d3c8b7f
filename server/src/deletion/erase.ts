import { idParams } from '@frostlane/core';
import type { Job } from '../jobs/job';
import type { Work } from '../services';

export const ERASE_ACCOUNT: Job<{ id: string }> = { name: 'erase_account', payload: idParams };

/** The account's row stays, with nothing in it, so that orders and the ledger still add up. */
export async function eraseAccount({ db, now }: Work, { id }: { id: string }): Promise<void> {
  for (const table of ['notifications', 'tickets', 'requestKeys'] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute();
  }
  await db
    .updateTable('users')
    .set({ authSubject: null, name: '', phone: '', businessName: null, businessType: null })
    .set({ preferredPayment: null, creditLimit: null, erasedAt: now })
    .where('id', '=', id)
    .execute();
}
