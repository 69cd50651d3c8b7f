import type { DeviceToken } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { signedOut } from '../http/problems';
import type { Work } from '../services';

/**
 * A token belongs to the session that posted it last, and ends with it. So a second person on the same
 * phone gets nothing of the first, even if the first never signed out.
 */
export async function registerDevice(
  { db }: Work,
  { id: userId, sessionHash }: Caller,
  { token, platform }: DeviceToken,
): Promise<void> {
  await db
    .selectFrom('sessions')
    .where('tokenHash', '=', sessionHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
  await db.deleteFrom('deviceTokens').where('sessionHash', '=', sessionHash).execute();
  await db
    .insertInto('deviceTokens')
    .values({ token, userId, sessionHash, platform })
    .onConflict((known) => known.column('token').doUpdateSet({ userId, sessionHash, platform }))
    .execute();
}
