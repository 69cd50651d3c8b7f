import { isFinished, SECOND, type ServerEvents } from '@frostlane/core';
import { io, type Socket } from 'socket.io-client';
import { api } from '../store/api';
import { connectionChanged, SESSION_ENDED, signedOut } from '../store/session';
import { store } from '../store/store';
import { setServerTime } from './clock';
import { forgetPosition, forgetPositions, keepPosition } from './positions';

/** The first news is acted on at once. A busy fleet's is then gathered, so that no page refetches without pause. */
function gatherNews(): (...topics: (string | undefined)[]) => void {
  const waiting = new Set<string>();
  let timer: number | undefined;

  function flush(): void {
    timer = waiting.size > 0 ? window.setTimeout(flush, SECOND) : undefined;
    if (timer) store.dispatch(api.util.invalidateTags([...waiting].map((id) => ({ type: 'news', id }))));
    waiting.clear();
  }

  return (...topics) => {
    for (const topic of topics) if (topic) waiting.add(topic);
    timer ??= window.setTimeout(flush, 20);
  };
}

/** Keeps what is on screen current until the returned function is called. */
export function stayConnected(token: string): () => void {
  const socket: Socket<ServerEvents> = io({ transports: ['websocket'], auth: { token }, forceNew: true });
  const refresh = gatherNews();
  let retry: number | undefined;

  function lose(): void {
    store.dispatch(connectionChanged({ offline: true }));
    // Socket.IO does not retry a handshake that the server refused.
    if (!socket.active) retry = window.setTimeout(() => socket.connect(), 3 * SECOND);
  }

  socket.on('connect', () => {
    forgetPositions();
    store.dispatch(connectionChanged({ offline: false }));
    store.dispatch(api.util.invalidateTags(['news']));
  });
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed_out') store.dispatch(signedOut(SESSION_ENDED));
    else lose();
  });
  // The server hangs up on a session that has ended, and the next handshake says so.
  socket.on('disconnect', (reason) => (reason === 'io server disconnect' ? socket.connect() : lose()));

  socket.on('clock', ({ now }) => setServerTime(now));
  socket.on('ping', keepPosition);
  socket.on('leg', ({ orderId }) => refresh(orderId));
  socket.on('changed', ({ record, id }) => refresh(record, id));
  socket.on('status', ({ orderId, status }) => {
    if (status === 'requested' || isFinished(status)) forgetPosition(orderId);
    refresh('order', orderId);
  });

  return () => {
    clearTimeout(retry);
    socket.off().close();
  };
}
