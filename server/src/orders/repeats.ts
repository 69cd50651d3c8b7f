import { type LatLng, metresBetween, type RepeatTrip, type Repeats } from '@frostlane/core';
import type { Context } from '../services';

const ORDERS_LOOKED_AT = 100;
const MAX_REPEATS = 6;
/** A pin dropped twice on one door never lands on quite the same point. */
const SAME_SPOT_METRES = 5;

export const isSameSpot = (a: LatLng, b: LatLng): boolean => metresBetween(a, b) <= SAME_SPOT_METRES;

const isSameTrip = (a: RepeatTrip, b: RepeatTrip): boolean =>
  a.tempClass === b.tempClass && isSameSpot(a.pickup, b.pickup) && isSameSpot(a.dropoff, b.dropoff);

/** The first of each kind, up to `most`. */
export function withoutRepeats<Item>(
  items: Item[],
  isSame: (a: Item, b: Item) => boolean,
  most: number,
): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.length < most && !kept.some((earlier) => isSame(earlier, item))) kept.push(item);
  }
  return kept;
}

/** Newest first. */
export async function recentTrips({ db }: Context, customerId: string): Promise<RepeatTrip[]> {
  const rows = await db
    .selectFrom('orders')
    .select(['id', 'pickup', 'dropoff', 'vehicleType', 'paymentMethod'])
    .select(['tempClass', 'weightKg', 'pallets', 'description'])
    .where('customerId', '=', customerId)
    .orderBy('serial', 'desc')
    .limit(ORDERS_LOOKED_AT)
    .execute();
  return rows.map((row) => ({ ...row, weightKg: Number(row.weightKg) }));
}

export async function listRepeats(context: Context, customerId: string): Promise<Repeats> {
  const trips = await recentTrips(context, customerId);
  return {
    items: withoutRepeats(trips, isSameTrip, MAX_REPEATS),
    next: null,
    lastPaymentMethod: trips[0]?.paymentMethod ?? null,
  };
}
