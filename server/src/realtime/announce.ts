import type { ServerEvents, ServerMessages } from '@frostlane/core';
import type { Work } from '../services';

/** The room of all staff. Every other room is named by a user's id or a session's hash. */
export const STAFF = 'staff';

/** Tells users' sockets, in every process, once the transaction has committed. */
export function announce<Name extends keyof ServerMessages>(
  work: Work,
  audience: (string | null)[],
  name: Name,
  ...message: Parameters<ServerEvents[Name]>
): void {
  const rooms = audience.filter((room) => room !== null);
  // To Socket.IO, no rooms means everyone.
  if (rooms.length === 0) return;
  work.afterCommit(() => work.sockets.to(rooms).emit(name, ...(message as never)));
}
