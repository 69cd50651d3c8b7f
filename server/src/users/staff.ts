import { STAFF_ROLES } from '@frostlane/core';
import type { Context } from '../services';

export type StaffRole = (typeof STAFF_ROLES)[number];

/** Undefined if the address belongs to a customer or a driver. */
export function addStaff(
  { db, now }: Pick<Context, 'db' | 'now'>,
  email: string,
  role: StaffRole,
): Promise<{ id: string } | undefined> {
  return db
    .insertInto('users')
    .values({ authSubject: email, role, createdAt: now })
    .onConflict((known) =>
      known
        .column('authSubject')
        .where('deletionRequestedAt', 'is', null)
        .doUpdateSet({ role })
        .where((user) => user('users.role', 'is', null).or('users.role', 'in', STAFF_ROLES)),
    )
    .returning('id')
    .executeTakeFirst();
}
