import type { Clock } from '@frostlane/core';

/** The server's time, kept by the phone, whose own clock may be wrong. */
export interface ServerClock extends Clock {
  set(serverTime: string): void;
}

export function createServerClock(): ServerClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (serverTime) => void (offset = Date.parse(serverTime) - Date.now()),
  };
}
