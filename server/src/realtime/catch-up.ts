import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@frostlane/core';
import type { Services } from '../services';

/** The adapter, which carries sign-outs, listens again one to three seconds after the database is back. */
const ADAPTER_RETURN_MS = 4 * SECOND;
const RECORDS = ['order', 'offers', 'me', 'wallet', 'ticket'] as const;

/**
 * While this process had no database its sockets stayed open, and missed what other processes announced,
 * sign-outs included. They are told to refetch one by one, so that they do not swamp the pool.
 */
export async function catchUp(
  { db, sockets }: Pick<Services, 'db' | 'sockets'>,
  signal: AbortSignal,
): Promise<void> {
  await pause(ADAPTER_RETURN_MS, null, { signal });
  for (const socket of [...sockets.sockets.sockets.values()]) {
    const session = await db
      .selectFrom('sessions')
      .select('userId')
      .where('tokenHash', '=', socket.data.sessionHash)
      .executeTakeFirst();
    if (session) for (const record of RECORDS) socket.emit('changed', { record });
    else socket.disconnect(true);
    await pause(5, null, { signal });
  }
}
