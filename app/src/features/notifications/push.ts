import { notificationRoutes, toRequest } from '@frostlane/core';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import type { Storage } from '../../services/device';
import { useUser } from '../../store/endpoints/account';
import { onForeground } from '../connection';
import { type Feature, type Session, useSession } from '../session';
import { type PushAccess, pushChanged, selectPush } from './slice';

const storageKey = (userId: string): string => `push/${userId}`;

export const forgetPushChoice = (storage: Storage, userId: string): Promise<void> =>
  storage.removeItem(storageKey(userId));

function keepChoice({ store, device }: Session, userId: string, access: PushAccess): void {
  store.dispatch(pushChanged(access));
  device.storage.setItem(storageKey(userId), access).catch(console.warn);
}

async function register(session: Session, userId: string): Promise<void> {
  const token = await session.device.push?.register().catch(() => undefined);
  keepChoice(session, userId, token ? 'granted' : 'refused');
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  if (token) void session.http(toRequest(notificationRoutes.registerDevice, { token, platform }));
}

/** Once the system has asked, this follows its answer, which the phone's settings can change at any time. */
export const keepPushRegistered: Feature = (session, userId) => {
  const { device, socket, store } = session;
  if (!device.push) return () => undefined;

  function renew(): void {
    const access = selectPush(store.getState() as object);
    if (access === 'granted' || access === 'refused') void register(session, userId);
  }

  device.storage.getItem(storageKey(userId)).then((stored) => {
    store.dispatch(pushChanged((stored ?? 'unasked') as PushAccess));
    renew();
  }, console.warn);
  socket.on('connect', renew);
  const stop = onForeground(renew);
  return () => {
    socket.off('connect', renew);
    stop();
  };
};

interface Push {
  access?: PushAccess;
  ask(): Promise<void>;
  postpone(): void;
}

export function usePush(): Push {
  const session = useSession();
  const { id } = useUser();
  return {
    access: useSelector(selectPush),
    ask: () => register(session, id),
    postpone: () => keepChoice(session, id, 'postponed'),
  };
}
