import { DAY, HOUR } from '@frostlane/core';
import type { RecurringJob } from '../jobs/recurring';
import type { Work } from '../services';
import { endExpiredSessions } from './sessions';

export const SWEEP_EXPIRED: RecurringJob = { name: 'sweep_expired', everyMs: HOUR };

/** Long enough for a phone that was off for a holiday to send its queue again. */
const REQUEST_KEY_LIFE_MS = 21 * DAY;

export async function sweepExpired(work: Work): Promise<void> {
  const { db, now } = work;
  const oldestKept = new Date(now.getTime() - REQUEST_KEY_LIFE_MS);
  await db.deleteFrom('requestKeys').where('createdAt', '<', oldestKept).execute();
  await endExpiredSessions(work);
  for (const table of ['signInCodes', 'signInLimits'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
