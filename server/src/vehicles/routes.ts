import { compareMoney, fits, priceTrip, type Quote, type Trip, vehicleRoutes } from '@frostlane/core';
import { requireRoute } from '../geo/require-route';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { listTariffs } from './tariffs';

async function quoteTrip(context: Context, trip: Trip): Promise<Quote> {
  const { distanceKm, durationMin } = requireRoute(context.geo, trip.pickup, trip.dropoff);
  const items = (await listTariffs(context))
    .filter((tariff) => fits(tariff, trip))
    .map((tariff) => ({ ...tariff, ...priceTrip(tariff, distanceKm, trip.tempClass) }))
    .sort((a, b) => compareMoney(a.price, b.price));
  return { distanceKm, durationMin, currency: context.settings.CURRENCY, items };
}

export function serveVehicles(api: Api): void {
  api.answer(vehicleRoutes.types, async (context) => ({ items: await listTariffs(context), next: null }));
  api.answer(vehicleRoutes.quote, (context, { body }) => quoteTrip(context, body));
}
