import { mayPayByInvoice, type Preferences } from '@frostlane/core';
import { invalid } from '../http/problems';
import type { Work } from '../services';
import { lockAccount } from './users';

export async function savePreferences(work: Work, userId: string, changes: Preferences): Promise<void> {
  const user = await lockAccount(work, userId);
  if (changes.preferredPayment && user.role !== 'customer') {
    throw invalid('preferredPayment', 'Only customers choose a way to pay');
  }
  if (changes.preferredPayment === 'invoice' && !mayPayByInvoice(user)) {
    throw invalid('preferredPayment', 'Invoice is for businesses. Add yours to your profile first');
  }
  const { notificationsOn = user.notificationsOn, preferredPayment } = changes;
  await work.db
    .updateTable('users')
    .set({ notificationsOn, preferredPayment })
    .where('id', '=', userId)
    .execute();
}
