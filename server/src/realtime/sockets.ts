import type { Server as HttpServer } from 'node:http';
import { type Clock, isStaff, SECOND, type ServerEvents } from '@frostlane/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { type DefaultEventsMap, Server } from 'socket.io';
import { bearerToken, type Caller, findCaller } from '../auth/sessions';
import type { Db } from '../db/tables';
import { STAFF } from './announce';

export type Sockets = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Caller>;

interface SocketParts {
  db: Db;
  pool: pg.Pool;
  clock: Clock;
  onError: (error: Error) => void;
}

export function openSockets(httpServer: HttpServer, { db, pool, clock, onError }: SocketParts): Sockets {
  const sockets: Sockets = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    // Together under 30 s: how long a dead link can pass for a live one.
    pingInterval: 15 * SECOND,
    pingTimeout: 10 * SECOND,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, { errorHandler: onError }),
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

  return sockets;
}
