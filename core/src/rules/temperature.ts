import type { TempClass } from '../kinds';
import { MINUTE } from '../time';
import { isLoaded, type OrderStatus } from './order-states';

/** Both ends pass. */
export const TEMP_RANGES: Record<TempClass, { minC: number; maxC: number }> = {
  frozen: { minC: -Infinity, maxC: -18 },
  chilled: { minC: 0, maxC: 5 },
};

export type TempVerdict = 'in_range' | 'too_warm' | 'too_cold';

export function judgeTemperature(tempClass: TempClass, valueC: number): TempVerdict {
  const { minC, maxC } = TEMP_RANGES[tempClass];
  if (valueC > maxC) return 'too_warm';
  return valueC < minC ? 'too_cold' : 'in_range';
}

const READING_EVERY_MS = 30 * MINUTE;

type ReadingOccasion = 'loading' | 'interval' | 'delivery';

interface JobSoFar {
  status: OrderStatus;
  events: { status: OrderStatus; at: string }[];
  readings: { at: string }[];
}

const latest = (records: { at: string }[]): number => Math.max(...records.map(({ at }) => Date.parse(at)));

/** Why the app should ask for a reading now, if it should. Pass the job with its queued actions applied. */
export function readingDue({ status, events, readings }: JobSoFar, now: Date): ReadingOccasion | null {
  if (status !== 'at_pickup' && !isLoaded(status)) return null;
  const stop = status === 'at_dropoff' ? status : 'at_pickup';
  const arrivedAt = latest(events.filter((event) => event.status === stop));
  const readAt = latest(readings);
  if (readings.length === 0 || readAt < arrivedAt) return stop === 'at_pickup' ? 'loading' : 'delivery';
  return now.getTime() - readAt >= READING_EVERY_MS ? 'interval' : null;
}
