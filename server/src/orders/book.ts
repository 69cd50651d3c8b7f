import {
  type Booking,
  describeMisfit,
  formatMoney,
  misfit,
  percentOf,
  pickupTimeProblem,
  priceTrip,
  type VehicleTariff,
} from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { requireRoute } from '../geo/require-route';
import { conflict, invalid } from '../http/problems';
import type { Work } from '../services';
import { lockAccount } from '../users/users';
import { readTerms, tariffOf } from '../vehicles/tariffs';
import { insertOrder, type LockedOrder } from './lock';
import { recordStatus } from './move';

function pickupTime({ scheduledAt }: Booking, now: Date): Date {
  const picked = scheduledAt ? new Date(scheduledAt) : now;
  const problem = pickupTimeProblem(picked, now);
  if (problem) throw invalid('scheduledAt', problem);
  return picked > now ? picked : now;
}

function requireFit(tariff: VehicleTariff, booking: Booking): void {
  const field = misfit(tariff, booking);
  if (field) throw invalid(field, describeMisfit(tariff, field));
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
