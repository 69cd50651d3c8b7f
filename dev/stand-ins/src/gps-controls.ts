/// <reference lib="dom" />
import type { LocationAccess } from '@frostlane/app/src/services/locator';
import type { LatLng } from '@frostlane/core';

/** Below the speed at which the server takes a move for a GPS fault. */
export const TOP_SPEED_KMH = 200;

export interface GpsControls {
  speedKmh: number;
  /** Stands still, and keeps giving fixes. */
  paused: boolean;
  /** False gives no fixes, as in a tunnel. The vehicle drives on. */
  signal: boolean;
  access: LocationAccess;
  /** Set it to place the vehicle. Driving keeps it up to date. */
  position: LatLng & { heading?: number; movedAt?: number };
}

const DEFAULTS: GpsControls = {
  speedKmh: 100,
  paused: false,
  signal: true,
  access: 'granted',
  // 400 m by road from Frigorífico Kali.
  position: { lat: -34.877163, lng: -56.178634 },
};

/** A key for each control, so that a page which sets one never undoes another. */
export const gpsEntries = (
  phone: string,
  controls: Partial<GpsControls>,
): { name: string; value: string }[] =>
  Object.entries(controls).map(([control, value]) => ({
    name: `${phone}/gps/${control}`,
    value: JSON.stringify(value),
  }));

/** From any page of the same origin. The phone follows within a second. */
export function setGps(phone: string, controls: Partial<GpsControls>): void {
  for (const { name, value } of gpsEntries(phone, controls)) localStorage.setItem(name, value);
}

export function readGps(phone: string): GpsControls {
  const controls = gpsEntries(phone, DEFAULTS).map(({ name, value }) => [
    name.split('/').at(-1),
    JSON.parse(localStorage.getItem(name) ?? value),
  ]);
  return Object.fromEntries(controls);
}
