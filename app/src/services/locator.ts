import type { LatLng } from '@frostlane/core';

/** `approximate` is a permission without precise location, which can be kilometres out. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'approximate' | 'gps_off';

export interface OwnPosition extends LatLng {
  heading: number | null;
  /** When the fix was taken, in milliseconds by the receiver's clock. */
  at: number;
}

export interface Locator {
  access(): Promise<LocationAccess>;
  /** Shows the system's question, if the system will still ask it. */
  ask(): Promise<LocationAccess>;
  /** Opens the nearest page to the phone's location switch. */
  openGpsSettings(): Promise<unknown>;
  /** One fresh fix. Rejects when the phone can't get one. */
  current(): Promise<OwnPosition>;
  /** About one fix a second while the app is on screen, until the returned function is called. */
  watch(onFix: (fix: OwnPosition) => void): () => void;
  /** Call this as the bundle loads: the system may run the handler with no screen. */
  onBackgroundFix(handler: (fix: OwnPosition) => Promise<void>): void;
  /** Feeds that handler whether the app is on screen or not. Only an app on screen may start it. */
  startBackground(): Promise<void>;
  stopBackground(): Promise<void>;
}
