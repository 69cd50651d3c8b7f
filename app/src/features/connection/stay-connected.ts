import { operatorRoutes, SECOND, toRequest } from '@frostlane/core';
import { AppState } from 'react-native';
import { api, TAGS } from '../../store/api';
import { watch } from '../../store/store';
import type { Session } from '../session/session';
import { connectionChanged, selectOnline } from './slice';

/** With the socket's 25 s heartbeat, a dead link shows as Offline within 30 s. */
const PROBE_TIMEOUT_MS = 4 * SECOND;
const RETRY_AFTER_REFUSAL_MS = 5 * SECOND;

/** Keeps the socket open, and the store's word on the connection true. */
export function stayConnected({ device, http, socket, store, clock, end }: Session): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function probe(): Promise<void> {
    const { error } = await http({
      ...toRequest(operatorRoutes.health, undefined),
      timeoutMs: PROBE_TIMEOUT_MS,
    });
    if (error && !socket.connected) store.dispatch(connectionChanged(false));
  }

  function retrySoon(): void {
    // Socket.IO retries by itself, except after the server has turned it away.
    if (!socket.active) retry = setTimeout(() => socket.connect(), Math.random() * RETRY_AFTER_REFUSAL_MS);
  }

  function lookAgain(): void {
    if (!socket.connected) socket.disconnect().connect();
    void probe();
  }

  socket.on('connect', () => {
    store.dispatch(connectionChanged(true));
    store.dispatch(api.util.invalidateTags([...TAGS]));
  });
  socket.on('clock', ({ now }) => clock.set(now));
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed_out') return end();
    retrySoon();
    void probe();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
    else if (reason !== 'io client disconnect') void probe();
  });
  socket.connect();

  const foreground = AppState.addEventListener('change', (state) => state === 'active' && lookAgain());
  const stops = [
    () => foreground.remove(),
    device.onNetworkChange(lookAgain),
    // A request got no answer, so the open socket may be dead too. Its retries find the way back.
    watch(store, selectOnline, (online) => !online && socket.connected && socket.disconnect().connect()),
    () => clearTimeout(retry),
    () => socket.off().disconnect(),
  ];
  return () => stops.forEach((stop) => stop());
}
