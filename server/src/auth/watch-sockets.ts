import { MINUTE } from '@frostlane/core';
import { sql } from 'kysely';
import type { Api } from '../http/api';
import { type Context, contextOf } from '../services';

export async function closeEndedSockets({ db, now, sockets }: Context): Promise<void> {
  const open = [...sockets.sockets.sockets.values()];
  if (open.length === 0) return;
  const sessions = await db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', '=', sql<string>`any(${open.map(({ data }) => data.sessionHash)})`)
    .where('expiresAt', '>', now)
    .execute();
  const alive = new Set(sessions.map(({ tokenHash }) => tokenHash));
  for (const socket of open) if (!alive.has(socket.data.sessionHash)) socket.disconnect(true);
}

/**
 * Ending a session closes its sockets at once, unless the word is lost: its process may die, or it may
 * overtake a handshake. So each process also looks for itself.
 */
export function watchSockets({ app, services }: Api): void {
  const watch = setInterval(() => {
    closeEndedSockets(contextOf(services)).catch((error: unknown) =>
      services.log.warn({ err: error }, 'The sessions of open sockets could not be checked'),
    );
  }, MINUTE);
  app.addHook('onClose', async () => clearInterval(watch));
}
