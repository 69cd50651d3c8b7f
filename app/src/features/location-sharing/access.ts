import { SECOND } from '@frostlane/core';
import { AppState } from 'react-native';
import type { Device } from '../../services/device';
import type { LocationAccess } from '../../services/locator';
import { onePerDevice } from './one-per-device';

/** No event tells of a change, and Android's location switch can be flipped without leaving the app. */
const LOOK_EVERY_MS = 2 * SECOND;

type Listener = (access: LocationAccess) => void;

interface AccessMonitor {
  latest(): LocationAccess | undefined;
  look(): Promise<void>;
  /** Calls back with what the phone allows: now, on each return to the app, and regularly while in it. */
  subscribe(listener: Listener): () => void;
}

function createMonitor({ location }: Device): AccessMonitor {
  const listeners = new Set<Listener>();
  let latest: LocationAccess | undefined;
  let stopLooking: (() => void) | undefined;

  function tell(access: LocationAccess): void {
    latest = access;
    listeners.forEach((listener) => listener(access));
  }

  async function look(): Promise<void> {
    if (AppState.currentState !== 'background') await location.access().then(tell, console.warn);
  }

  function keepLooking(): () => void {
    const timer = setInterval(look, LOOK_EVERY_MS);
    const changes = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      changes.remove();
      latest = undefined;
    };
  }

  function subscribe(listener: Listener): () => void {
    if (listeners.size === 0) stopLooking = keepLooking();
    listeners.add(listener);
    void look();
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) stopLooking?.();
    };
  }

  return { latest: () => latest, look, subscribe };
}

export const accessMonitor = onePerDevice(createMonitor);
