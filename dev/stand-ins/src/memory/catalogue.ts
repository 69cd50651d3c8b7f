import {
  geoRoutes,
  notificationRoutes,
  operatorRoutes,
  orderRoutes,
  placeRoutes,
  quoteVehicles,
  VEHICLE_TYPES,
  vehicleRoutes,
} from '@frostlane/core';
import { fixedGeo, FIXED_PLACES, straightRoute } from '../fixed-geo';
import { onePage } from './records';
import type { Serve } from './router';

export const CURRENCY = 'USD';
export const DRIVER_SHARE_PERCENT = 80;

export const TARIFFS = {
  small_van: { maxWeightKg: 800, maxPallets: 2, minTempC: 0, base: '18.00', perKm: '1.40' },
  medium_truck: { maxWeightKg: 3500, maxPallets: 8, minTempC: -20, base: '32.00', perKm: '2.10' },
  large_truck: { maxWeightKg: 12000, maxPallets: 18, minTempC: -25, base: '55.00', perKm: '3.20' },
};

/** What is the same for every caller. */
export function serveCatalogue(serve: Serve): void {
  const tariffs = VEHICLE_TYPES.map((vehicleType) => ({ vehicleType, ...TARIFFS[vehicleType] }));

  serve(operatorRoutes.health, () => ({ status: 'ok' as const }));
  serve(operatorRoutes.get, () => ({
    currency: CURRENCY,
    timeZone: 'America/Montevideo',
    phoneRegion: 'UY',
    smsSignIn: true,
    area: fixedGeo.area,
  }));

  serve(geoRoutes.search, () => onePage(FIXED_PLACES));
  serve(geoRoutes.route, ({ from, to }) => straightRoute(from, to));

  serve(vehicleRoutes.types, () => onePage(tariffs));
  serve(vehicleRoutes.quote, (trip) => {
    const { distanceKm, durationMin } = straightRoute(trip.pickup, trip.dropoff);
    const items = quoteVehicles(tariffs, trip, distanceKm);
    return { distanceKm, durationMin, currency: CURRENCY, items };
  });

  // The first screens ask for these, and here they stay empty.
  for (const list of [placeRoutes.list, placeRoutes.recent, notificationRoutes.list])
    serve(list, () => onePage([]));
  serve(orderRoutes.repeats, () => ({ ...onePage([]), lastPaymentMethod: null }));
  serve(notificationRoutes.unread, () => ({ unread: 0 }));
}
