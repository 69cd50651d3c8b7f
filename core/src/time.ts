export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Clock {
  now(): Date;
}

const TOLERATED_CLOCK_ERROR_MS = 30 * SECOND;

/**
 * Moves a time from a phone's clock to the server's. `sentAt` is from the same clock as `at`, so its
 * distance from `now` is that clock's error. A small distance is only the network's delay.
 */
export function onServerClock(stamp: { at: string; sentAt?: string | null }, now: Date): Date {
  const error = stamp.sentAt ? now.getTime() - Date.parse(stamp.sentAt) : 0;
  return new Date(Date.parse(stamp.at) + (Math.abs(error) > TOLERATED_CLOCK_ERROR_MS ? error : 0));
}
