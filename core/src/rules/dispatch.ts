import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { HOUR } from '../time';

/** A job accepted further ahead than this waits under Upcoming, and shares no location. */
export const UPCOMING_AFTER_MS = HOUR;

/** The calendar day in a time zone, as 2027-01-31. */
export function dayIn(timeZone: string, instant: Date): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** A licence holds through its last day in the operator's zone. */
export function isLicenceValid(licenceExpiry: string, timeZone: string, now: Date): boolean {
  return licenceExpiry >= dayIn(timeZone, now);
}

export function startsOnAccept(scheduledAt: Date, now: Date): boolean {
  return scheduledAt.getTime() - now.getTime() <= UPCOMING_AFTER_MS;
}
