import { type ClientEvents, SECOND, type ServerEvents } from '@frostlane/core';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

export const RETRY_MS = { first: SECOND / 2, longest: 10 * SECOND };

/** The app's one socket. Once told to connect, it keeps trying for ever, with backoff and jitter. */
export function createSocket(apiUrl: string, token: string | null): AppSocket {
  // Socket.IO would take a path in the address for a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  return io(origin, {
    path: pathname,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    extraHeaders: { Authorization: `Bearer ${token}` },
    auth: { token },
    reconnectionDelay: RETRY_MS.first,
    reconnectionDelayMax: RETRY_MS.longest,
    randomizationFactor: 0.5,
    timeout: 10 * SECOND,
  });
}
