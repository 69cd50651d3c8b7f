import {
  DAY,
  dayIn,
  formatDay,
  formatMoney,
  HOUR,
  MINUTE,
  type Money,
  type Operator,
  type OrderSummary,
} from '@frostlane/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Staff read every time in the operator's zone, as documents and day totals have it. */
export interface Spelling {
  /** 2027-01-31 */
  today: string;
  money(amount: Money): string;
  /** "Today 09:26", "3 Jan 17:45" */
  when(instant: string): string;
  /** As `when`, but only "09:26" for today. */
  time(instant: string): string;
  /** "3 Jan 2027" */
  date(instant: string): string;
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY;

/** In the currency that the order was booked in. */
export const formatPrice = ({ priceQuote, currency }: OrderSummary): string =>
  formatMoney(priceQuote, currency);

export function formatAgo(instant: string, now: Date): string {
  const age = +now - Date.parse(instant);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} h ago` : `${Math.floor(age / DAY)} days ago`;
}

export function spellingFor({ currency, timeZone }: Operator, today: string): Spelling {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  const spelling: Spelling = {
    today,
    time: (instant) => spelling.when(instant).replace('Today ', ''),
    money: (amount) => formatMoney(amount, currency),
    date: (instant) => formatDay(dayIn(timeZone, new Date(instant))),
    when(instant) {
      const day = dayIn(timeZone, new Date(instant));
      const pattern = day.startsWith(today.slice(0, 4)) ? 'd MMM' : 'd MMM yyyy';
      const name = NEAR_DAYS[daysBetween(today, day)] ?? format(parseISO(day), pattern);
      return `${name} ${clock.format(new Date(instant))}`;
    },
  };
  return spelling;
}
