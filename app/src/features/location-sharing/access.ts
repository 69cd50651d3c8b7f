import { SECOND } from '@frostlane/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocationAccess, Locator } from '../../services/locator';
import { useDevice } from '../session';

/** No event tells of a change, and Android's location switch can be flipped without leaving the app. */
const LOOK_EVERY_MS = 2 * SECOND;

/** Calls back with what the phone allows: now, on each return to the app, and regularly while in it. */
export function pollAccess(locator: Locator, onAccess: (access: LocationAccess) => void): () => void {
  let stopped = false;
  function look(): void {
    if (AppState.currentState === 'background') return;
    locator.access().then((access) => stopped || onAccess(access), console.warn);
  }
  look();
  const timer = setInterval(look, LOOK_EVERY_MS);
  const changes = AppState.addEventListener('change', look);
  return () => {
    stopped = true;
    clearInterval(timer);
    changes.remove();
  };
}

interface AccessControl {
  /** Undefined for the moment that the phone takes to say. */
  access: LocationAccess | undefined;
  /** Shows the system's question or, where that can't help, opens the settings. */
  request(): Promise<unknown>;
}

export function useLocationAccess(): AccessControl {
  const { location, links } = useDevice();
  const [access, setAccess] = useState<LocationAccess>();
  useEffect(() => pollAccess(location, setAccess), [location]);

  function request(): Promise<unknown> {
    if (access === 'gps_off') return location.openGpsSettings();
    if (access === 'denied' || access === 'approximate') return links.openSettings();
    return location.ask().then(setAccess);
  }
  return { access, request };
}
