import {
  type Booking,
  DAY,
  formatMoney,
  formatPallets,
  formatTemperatureLimit,
  formatWeight,
  MAX_DAYS_AHEAD,
  MINUTE,
  misfit,
  percentOf,
  priceTrip,
  type VehicleTariff,
  words,
} from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { requireRoute } from '../geo/require-route';
import { conflict, invalid } from '../http/problems';
import type { Work } from '../services';
import { lockAccount } from '../users/users';
import { readTerms, tariffOf } from '../vehicles/tariffs';
import { insertOrder, type LockedOrder } from './lock';
import { recordStatus } from './move';

/** A time picked a moment ago may have passed by the time it is confirmed. It then means "now". */
const JUST_PASSED_MS = 5 * MINUTE;

function pickupTime({ scheduledAt }: Booking, now: Date): Date {
  const ahead = scheduledAt ? Date.parse(scheduledAt) - now.getTime() : 0;
  if (ahead < -JUST_PASSED_MS) throw invalid('scheduledAt', 'That pickup time has passed. Pick a later one');
  if (ahead > MAX_DAYS_AHEAD * DAY) throw invalid('scheduledAt', `Pick a time within ${MAX_DAYS_AHEAD} days`);
  return new Date(now.getTime() + Math.max(0, ahead));
}

function requireFit(tariff: VehicleTariff, booking: Booking): void {
  const field = misfit(tariff, booking);
  if (!field) return;
  const limit = {
    weightKg: `carries up to ${formatWeight(tariff.maxWeightKg)}`,
    pallets: `takes up to ${formatPallets(tariff.maxPallets)}`,
    tempClass: `cools only to ${formatTemperatureLimit(tariff.minTempC)}`,
  }[field];
  throw invalid(field, `A ${words.vehicleType[tariff.vehicleType].toLowerCase()} ${limit}`);
}

export async function bookOrder(work: Work, customer: Caller, booking: Booking): Promise<LockedOrder> {
  // So that an account cannot be deleted while its order is being made.
  await lockAccount(work, customer.id);
  const scheduledAt = pickupTime(booking, work.now);
  const tariff = await tariffOf(work, booking.vehicleType);
  requireFit(tariff, booking);

  const currency = work.settings.CURRENCY;
  const route = requireRoute(work.geo, booking.pickup, booking.dropoff);
  const { price, ...priceLines } = priceTrip(tariff, route.distanceKm, booking.tempClass);
  if (price !== booking.priceQuote) {
    throw conflict('price_changed', `The price is now ${formatMoney(price, currency)}`, { price });
  }

  const { driverSharePercent } = await readTerms(work);
  const order = await insertOrder(work, {
    ...booking,
    customerId: customer.id,
    status: 'requested',
    weightKg: String(booking.weightKg),
    scheduledAt,
    distanceKm: String(route.distanceKm),
    durationMin: route.durationMin,
    priceLines,
    driverFee: percentOf(price, driverSharePercent),
    currency,
    paymentStatus: 'unpaid',
    createdAt: work.now,
    updatedAt: work.now,
  });
  await work.db.insertInto('orderRoutes').values({ orderId: order.id, route }).execute();
  return recordStatus(work, null, order, { by: customer });
}
