import { authRoutes, toRequest } from '@frostlane/core';
import type { Device } from '../../services/device';
import { createHttp, type Http } from '../../services/http';
import { withRequestKeys } from '../../services/request-keys';
import { createServerClock, type ServerClock } from '../../services/server-clock';
import { type AppSocket, createSocket } from '../../services/socket';
import { forgetCache, keepCacheStored, loadCache } from '../../store/kept-cache';
import { type AppStore, createStore } from '../../store/store';
import { connectionChanged, refreshOnMessages, stayConnected } from '../connection';
import { rememberSignOut, reportSignOuts } from './sign-outs';

/** All that belongs to one token, or to nobody being signed in. The next person gets a new one. */
export interface Session {
  device: Device;
  signedIn: boolean;
  http: Http;
  socket: AppSocket;
  store: AppStore;
  clock: ServerClock;
  signIn(token: string): void;
  /** Tells the server too: now, or once it can be reached. */
  signOut(): void;
  /** For a token that the server no longer knows. */
  end(): void;
  close(): void;
}

/** `onReplaced` is called once the stored token has changed and this session is closed. */
export async function openSession(device: Device, onReplaced: () => void): Promise<Session> {
  const token = await device.tokenStore.read();
  const clock = createServerClock();
  const send = withRequestKeys(createHttp(device.apiUrl, token, clock.set));
  const stops = [reportSignOuts(device.storage, send)];
  let closed = false;

  const http: Http = async (request) => {
    const outcome = await send(request);
    if (outcome.error?.status === 401) session.end();
    else if (outcome.error?.code !== 'timeout')
      store.dispatch(connectionChanged(outcome.error?.code !== 'offline'));
    return outcome;
  };
  const store = createStore(http, token ? await loadCache(device.storage) : {});

  function replaceToken(save: () => Promise<unknown>): void {
    if (closed) return;
    session.close();
    void Promise.allSettled([forgetCache(device.storage), save()]).then(onReplaced);
  }

  const session: Session = {
    device,
    signedIn: token !== null,
    http,
    socket: createSocket(device.apiUrl, token),
    store,
    clock,
    signIn: (newToken) => replaceToken(() => device.tokenStore.write(newToken)),
    signOut() {
      void send(toRequest(authRoutes.signOut, undefined));
      replaceToken(() =>
        Promise.allSettled([device.tokenStore.clear(), token && rememberSignOut(device.storage, token)]),
      );
    },
    end: () => replaceToken(() => device.tokenStore.clear()),
    close() {
      closed = true;
      stops.splice(0).forEach((stop) => stop());
    },
  };

  if (token) {
    refreshOnMessages(session);
    stops.push(keepCacheStored(store, device.storage), stayConnected(session));
  }
  return session;
}
