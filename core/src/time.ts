export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Clock {
  now(): Date;
}

const TOLERATED_CLOCK_ERROR_MS = 30 * SECOND;

/** How far a phone's clock is behind the server's. A small difference is only the network's delay. */
export function clockErrorMs(sentAt: string | null | undefined, now: Date): number {
  const error = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  return Math.abs(error) > TOLERATED_CLOCK_ERROR_MS ? error : 0;
}

/** Moves a time from a phone's clock to the server's. `sentAt` is from the same clock as `at`. */
export function onServerClock(stamp: { at: string; sentAt?: string | null }, now: Date): Date {
  return new Date(Date.parse(stamp.at) + clockErrorMs(stamp.sentAt, now));
}
