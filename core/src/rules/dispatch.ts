import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { PaymentMethod, PaymentStatus } from '../kinds';
import { DAY, HOUR, MINUTE } from '../time';
import { canMove, type OrderStatus } from './order-states';

/** A job accepted further ahead than this waits under Upcoming, and shares no location. */
export const UPCOMING_AFTER_MS = HOUR;

/** How long past its pickup time, or past being put on offer, an order waits for a driver. */
export const OFFER_LASTS_MS = 15 * MINUTE;

/** Allowed on top of the drive, for loading, unloading and reaching the next pickup. */
const TURNAROUND_MS = 30 * MINUTE;

export const LICENCE_WARNING_DAYS = 30;

const NUMERIC_DAY = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day in a time zone, as 2027-01-31. Phones call it, and on Hermes @date-fns/tz needs polyfills. */
export function dayIn(timeZone: string, instant: Date): string {
  const inZone = dayFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...NUMERIC_DAY, timeZone });
  dayFormats.set(timeZone, inZone);
  const [month, day, year] = inZone.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** The first instant of a calendar day in a time zone, and the first of the day after. */
export function boundsOfDay(timeZone: string, day: string): { start: Date; end: Date } {
  const start = parseISO(day, { in: tz(timeZone) });
  return { start: new Date(+start), end: new Date(+startOfDay(addDays(start, 1))) };
}

/** Zero on the licence's last day in the operator's zone, and negative after it. */
export function licenceDaysLeft(licenceExpiry: string, timeZone: string, now: Date): number {
  return (Date.parse(licenceExpiry) - Date.parse(dayIn(timeZone, now))) / DAY;
}

export function isLicenceValid(licenceExpiry: string, timeZone: string, now: Date): boolean {
  return licenceDaysLeft(licenceExpiry, timeZone, now) >= 0;
}

export function startsOnAccept(scheduledAt: Date, now: Date): boolean {
  return scheduledAt.getTime() - now.getTime() <= UPCOMING_AFTER_MS;
}

export function offerEndsAt(scheduledAt: Date, offeredAt: Date): Date {
  return new Date(Math.max(+scheduledAt, +offeredAt) + OFFER_LASTS_MS);
}

export interface JobTimes {
  scheduledAt: Date;
  startedAt: Date | null;
  durationMin: number;
}

/** A job that runs late is taken to have its whole drive still ahead. */
function busySpan({ scheduledAt, startedAt, durationMin }: JobTimes, now: Date): [number, number] {
  const pickup = Math.max(+scheduledAt, +now);
  return [startedAt ? +now : pickup, pickup + durationMin * MINUTE + TURNAROUND_MS];
}

export function jobsOverlap(one: JobTimes, other: JobTimes, now: Date): boolean {
  const [oneFrom, oneUntil] = busySpan(one, now);
  const [otherFrom, otherUntil] = busySpan(other, now);
  return oneFrom < otherUntil && otherFrom < oneUntil;
}

export const mayHandBack = (status: OrderStatus): boolean => canMove(status, 'requested', 'driver');

/** The driver must take the price at the door, or say that it was not paid. */
export function collectsCash(order: { paymentMethod: PaymentMethod; paymentStatus: PaymentStatus }): boolean {
  return order.paymentMethod === 'cash' && order.paymentStatus === 'unpaid';
}
