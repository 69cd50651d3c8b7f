import type { ServerMessages } from '@frostlane/core';
import type { Work } from '../services';
import type { Sockets } from './sockets';

/** The room of all staff. Every other room is named by a user's id or a session's hash. */
export const STAFF = 'staff';

export interface Announcement {
  rooms: string[];
  name: keyof ServerMessages;
  message: ServerMessages[keyof ServerMessages];
}

export function emitHere(sockets: Sockets, { rooms, name, message }: Announcement): void {
  sockets.local.to(rooms).emit(name, message as never);
}

/** Tells users' sockets, in every process, once the transaction has committed. */
export function announce<Name extends keyof ServerMessages>(
  work: Work,
  audience: (string | null)[],
  name: Name,
  message: ServerMessages[Name],
): void {
  const rooms = audience.filter((room) => room !== null);
  // To Socket.IO, no rooms means everyone.
  if (rooms.length === 0) return;
  work.afterCommit(() => {
    emitHere(work.sockets, { rooms, name, message });
    work.peers.tell('announcement', { rooms, name, message });
  });
}
