import { type Clock, PING_INTERVAL_MS } from '@frostlane/core';

/** In each ping interval, in which a phone sends one. */
export const MOST_PINGS = 200;

/** Counts by session, so a phone has one allowance for its sockets and the HTTP route together. */
export function pingLimit(clock: Clock): (sessionHash: string) => boolean {
  const counts = new Map<string, number>();
  let counted = 0;

  return function allows(sessionHash) {
    const interval = Math.floor(clock.now().getTime() / PING_INTERVAL_MS);
    if (interval !== counted) counts.clear();
    counted = interval;
    const count = (counts.get(sessionHash) ?? 0) + 1;
    counts.set(sessionHash, count);
    return count <= MOST_PINGS;
  };
}
