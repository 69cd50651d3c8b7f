import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

export interface RecordTimes {
  /** "5 March 2027, 09:26" */
  long(at: string): string;
  /** "5 Mar 09:26" */
  short(at: string): string;
}

/** Where the clocks changed between the instants, an hour can occur twice, so each time names its offset. */
export function recordTimes(timeZone: string, instants: string[]): RecordTimes {
  const offsets = new Set(instants.map((at) => tzOffset(timeZone, new Date(at))));
  const suffix = offsets.size > 1 ? ' O' : '';
  const as = (pattern: string) => (at: string) => format(at, pattern + suffix, { in: tz(timeZone) });
  return { long: as('d MMMM yyyy, HH:mm'), short: as('d MMM HH:mm') };
}
