import type { Locator, OwnPosition } from '@frostlane/app/src/services/locator';
import { SECOND } from '@frostlane/core';
import { readGps, setGps } from '@frostlane/stand-ins/gps-controls';
import { showSystemNote } from '../system-note';
import { createVehicle } from './vehicle';

/** A receiver in a vehicle that drives by itself. */
export function simulatedLocator(phone: string, apiUrl: string): Locator {
  const drive = createVehicle(phone, apiUrl);
  const listeners = new Set<(fix: OwnPosition) => unknown>();
  let task: (fix: OwnPosition) => unknown = () => undefined;

  function takeFix(): OwnPosition | undefined {
    const { access, signal, position } = readGps(phone);
    const { lat, lng, heading = null, movedAt = Date.now() } = position;
    return access === 'granted' && signal ? { lat, lng, heading, at: movedAt } : undefined;
  }

  function tell(listener: (fix: OwnPosition) => unknown): void {
    const fix = takeFix();
    if (fix) listener(fix);
  }

  function listen(listener: (fix: OwnPosition) => unknown): () => void {
    listeners.add(listener);
    tell(listener);
    return () => listeners.delete(listener);
  }

  async function tick(): Promise<void> {
    await drive();
    listeners.forEach(tell);
    setTimeout(tick, SECOND);
  }
  void tick();

  return {
    access: async () => readGps(phone).access,
    async ask() {
      if (readGps(phone).access === 'unasked') {
        showSystemNote('The phone asks for location, and is allowed');
        setGps(phone, { access: 'granted' });
      }
      return readGps(phone).access;
    },
    openGpsSettings: async () => showSystemNote('The phone opens its location settings'),
    current: async () => takeFix() ?? Promise.reject(new Error('No position')),
    watch: listen,
    onBackgroundFix: (handler) => void (task = handler),
    startBackground: async () => void listen(task),
    stopBackground: async () => void listeners.delete(task),
  };
}
