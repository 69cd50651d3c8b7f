import { MINUTE } from '@frostlane/core';
import { LRUCache } from 'lru-cache';

const minutes = new LRUCache<number, string>({
  max: 1000,
  memoMethod: (minute) => new Date(minute * MINUTE).toISOString().slice(0, -'00.000Z'.length),
});

/** The same text as `toISOString`, which took a twentieth of all the time spent on a ping. */
export function toIsoTime(ms: number): string {
  const minute = Math.floor(ms / MINUTE);
  const rest = String(Math.floor(ms) - minute * MINUTE).padStart(5, '0');
  return `${minutes.memo(minute)}${rest.slice(0, 2)}.${rest.slice(2)}Z`;
}
