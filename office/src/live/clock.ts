import { SECOND } from '@frostlane/core';
import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let offset = 0;
let now = new Date();

function tick(): void {
  now = new Date(Date.now() + offset);
  for (const listener of listeners) listener();
}
setInterval(tick, SECOND);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setServerTime(time: string | null | undefined): void {
  if (!time) return;
  const before = offset;
  offset = Date.parse(time) - Date.now();
  if (Math.abs(offset - before) > SECOND) tick();
}

/** Follows the server's clock, and draws again only when the value taken from it changes. */
export function useClock<Value extends string | number>(select: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribe, () => select(now));
}

export const serverNow = (): Date => now;
export const useNow = (): Date => useSyncExternalStore(subscribe, serverNow);
