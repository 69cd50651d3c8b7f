import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { type ClientEvents, type Clock, isStaff, SECOND, type ServerEvents } from '@frostlane/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import { type DefaultEventsMap, Server } from 'socket.io';
import { bearerToken, type Caller, findCaller } from '../auth/sessions';
import type { Db } from '../db/tables';
import { openAdapterPool } from './adapter-pool';
import { STAFF } from './announce';
import { parser } from './parser';

/** A client may send anything under a message's name. */
type Unchecked = Record<keyof ClientEvents, (...sent: unknown[]) => void>;

export type Sockets = Server<Unchecked, ServerEvents, DefaultEventsMap, Caller>;

interface SocketParts {
  db: Db;
  databaseUrl: string;
  clock: Clock;
  onError: (error: Error) => void;
}

export function openSockets(
  httpServer: HttpServer,
  { db, databaseUrl, clock, onError }: SocketParts,
): { sockets: Sockets; closeSockets(): Promise<void> } {
  const adapterPool = openAdapterPool(databaseUrl, onError);
  const sockets: Sockets = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    parser,
    // Together under 30 s: how long a dead link can pass for a live one.
    pingInterval: 15 * SECOND,
    pingTimeout: 10 * SECOND,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(adapterPool.pool, { errorHandler: onError }),
  });

  sockets.use((socket, next) => {
    const { auth, headers } = socket.handshake;
    // A browser cannot set headers on a WebSocket.
    const token =
      bearerToken(headers.authorization) ?? (typeof auth.token === 'string' ? auth.token : undefined);
    findCaller({ db, now: clock.now() }, token).then(
      (caller) => {
        if (!caller) return next(new Error('signed_out'));
        socket.data = caller;
        next();
      },
      (error: Error) => {
        onError(error);
        next(new Error('server_error'));
      },
    );
  });

  sockets.on('connection', (socket) => {
    const { id, role, sessionHash } = socket.data;
    void socket.join(isStaff(role) ? [id, sessionHash, STAFF] : [id, sessionHash]);
    socket.emit('clock', { now: clock.now().toISOString() });
  });

  const links = new Set<Duplex>();
  httpServer.on('upgrade', (_request, link) => links.add(link.once('close', () => links.delete(link))));

  async function closeSockets(): Promise<void> {
    // A phone in a tunnel never answers the goodbye, and must not hold up the stop.
    const patience = setTimeout(() => links.forEach((link) => link.destroy()), SECOND);
    await sockets.close();
    clearTimeout(patience);
    await adapterPool.close();
  }

  return { sockets, closeSockets };
}
