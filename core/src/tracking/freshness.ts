import { MINUTE, SECOND } from '../time';

export const PING_INTERVAL_MS = 10 * SECOND;
export const STALE_AFTER_MS = 60 * SECOND;

/** On every HTTP answer: the server's time, in ISO 8601. */
export const SERVER_TIME_HEADER = 'server-time';

export type Freshness = { state: 'waiting' } | { state: 'live' } | { state: 'stale'; minutes: number };

/** `now` is on the server's clock, as `at` is, so a wrong phone clock neither hides nor invents staleness. */
export function freshnessOf(position: { at: string } | null | undefined, now: Date): Freshness {
  if (!position) return { state: 'waiting' };
  const age = now.getTime() - Date.parse(position.at);
  return age > STALE_AFTER_MS ? { state: 'stale', minutes: Math.floor(age / MINUTE) } : { state: 'live' };
}
