import { operatorRoutes, SECOND, toRequest } from '@frostlane/core';
import { api, TAGS } from '../../store/api';
import { watch } from '../../store/store';
import type { Session } from '../session/session';
import { withBackoff } from './backoff';
import { onClockJump, onForeground } from './phone-events';
import { connectionChanged, selectOnline } from './slice';

/** With the socket's 25 s heartbeat, a dead link shows as Offline within 30 s. */
const PROBE_TIMEOUT_MS = 4 * SECOND;

/** Keeps the socket open, and the store's word on the connection and the server's clock true. */
export function stayConnected({ device, http, socket, store, clock, end }: Session): () => void {
  const retry = withBackoff(reopen);

  function reopen(): void {
    retry.cancel();
    socket.disconnect().connect();
  }

  /** Whether the server is well. Like any answer, it also tells the server's time. */
  async function probe(): Promise<boolean> {
    const { error } = await http({
      ...toRequest(operatorRoutes.health, undefined),
      timeoutMs: PROBE_TIMEOUT_MS,
    });
    if (error?.code === 'timeout' && !socket.connected) store.dispatch(connectionChanged(false));
    return !error;
  }

  /** A socket that slept with the app may be dead, and still call itself connected. */
  function lookAgain(slept: boolean): void {
    if (slept || !socket.connected) reopen();
    void probe();
  }

  let wasOnline = true;
  /** Requests and the socket disagree: an open socket may be dead, and a closed one need wait no longer. */
  function reconcile(online: boolean): void {
    if (online !== wasOnline && online !== socket.connected) retry.soon();
    wasOnline = online;
  }

  socket.on('connect', () => {
    retry.cancel();
    store.dispatch(connectionChanged(true));
    store.dispatch(api.util.invalidateTags([...TAGS]));
  });
  socket.on('clock', ({ now }) => clock.set(now));
  socket.on('connect_error', async ({ message }) => {
    if (message === 'signed_out') return end();
    // Socket.IO retries by itself, except after the server has turned it away.
    if (!socket.active) retry.soon();
    // Some networks pass requests and block WebSockets. There, each failed try fetches what it would have told.
    if (await probe())
      store.dispatch(api.util.invalidateTags(['order', 'orders', 'offers', 'notifications']));
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retry.soon();
    else if (reason !== 'io client disconnect') void probe();
  });
  socket.connect();

  const stops = [
    onForeground(lookAgain),
    device.onNetworkChange(() => lookAgain(false)),
    onClockJump(() => void probe()),
    watch(store, selectOnline, reconcile),
    retry.cancel,
    () => socket.off().disconnect(),
  ];
  return () => stops.forEach((stop) => stop());
}
