import { useSyncExternalStore } from 'react';
import type { LocationAccess } from '../../services/locator';
import { useDevice } from '../session';
import { accessMonitor } from './access';

interface AccessControl {
  /** Undefined for the moment that the phone takes to say. */
  access: LocationAccess | undefined;
  /** Shows the system's question or, where that can't help, opens the settings. */
  request(): Promise<unknown>;
}

export function useLocationAccess(): AccessControl {
  const device = useDevice();
  const monitor = accessMonitor(device);
  const access = useSyncExternalStore(monitor.subscribe, monitor.latest);

  function request(): Promise<unknown> {
    if (access === 'gps_off') return device.location.openGpsSettings();
    if (access === 'denied' || access === 'approximate') return device.links.openSettings();
    return device.location.ask().then(monitor.look);
  }
  return { access, request };
}
