import { MAX_DAYS_AHEAD } from '../api/orders';
import { DAY, MINUTE } from '../time';

/** A time picked a moment ago may have passed by the time it is confirmed. It then means "now". */
const JUST_PASSED_MS = 5 * MINUTE;

export const latestPickup = (now: Date): Date => new Date(now.getTime() + MAX_DAYS_AHEAD * DAY);

export function pickupTimeProblem(scheduledAt: Date, now: Date): string | undefined {
  if (scheduledAt > latestPickup(now)) return `Pick a time within ${MAX_DAYS_AHEAD} days`;
  const passed = now.getTime() - scheduledAt.getTime() > JUST_PASSED_MS;
  return passed ? 'That pickup time has passed. Pick a later one' : undefined;
}
