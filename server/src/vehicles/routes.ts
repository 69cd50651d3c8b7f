import { type Quote, quoteVehicles, type Trip, vehicleRoutes } from '@frostlane/core';
import { requireRoute } from '../geo/require-route';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { listTariffs } from './tariffs';

async function quoteTrip(context: Context, trip: Trip): Promise<Quote> {
  const { distanceKm, durationMin } = requireRoute(context.geo, trip.pickup, trip.dropoff);
  const items = quoteVehicles(await listTariffs(context), trip, distanceKm);
  return { distanceKm, durationMin, currency: context.settings.CURRENCY, items };
}

export function serveVehicles(api: Api): void {
  api.answer(vehicleRoutes.types, async (context) => ({ items: await listTariffs(context), next: null }));
  api.answer(vehicleRoutes.quote, (context, { body }) => quoteTrip(context, body));
}
