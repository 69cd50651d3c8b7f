import { z } from 'zod';
import { choiceField, palletsField, weightField } from '../fields';
import { TEMP_CLASSES, VEHICLE_TYPES } from '../kinds';
import { type LatLng, metresBetween } from '../tracking/geometry';
import { latLngSchema } from './geo';
import { defineRoutes } from './route';
import { moneySchema, pageOf } from './shapes';

const MIN_TRIP_METRES = 100;
export const STOPS_TOO_CLOSE = `Pickup and drop-off must be more than ${MIN_TRIP_METRES} m apart`;

interface Stops {
  pickup: LatLng;
  dropoff: LatLng;
}

export function stopsAreApart({ pickup, dropoff }: Stops): boolean {
  return metresBetween(pickup, dropoff) > MIN_TRIP_METRES;
}
export const stopsApartCheck = z.refine<Stops>(stopsAreApart, {
  path: ['dropoff'],
  message: STOPS_TOO_CLOSE,
});

export const loadInput = z.object({
  tempClass: choiceField(TEMP_CLASSES, 'Choose frozen or chilled'),
  weightKg: weightField,
  pallets: palletsField,
});

const tripInput = loadInput.extend({ pickup: latLngSchema, dropoff: latLngSchema }).check(stopsApartCheck);
export type Trip = z.output<typeof tripInput>;

export const vehicleLimitsSchema = z.object({
  maxWeightKg: z.number(),
  maxPallets: z.number(),
  minTempC: z.number(),
});

export const vehicleTariffSchema = vehicleLimitsSchema.extend({
  vehicleType: z.enum(VEHICLE_TYPES),
  base: moneySchema,
  perKm: moneySchema,
});
export type VehicleTariff = z.infer<typeof vehicleTariffSchema>;

export const priceLinesSchema = z.object({
  base: moneySchema,
  perKm: moneySchema,
  distanceCharge: moneySchema,
  frozenSurcharge: moneySchema,
});
export type PriceLines = z.infer<typeof priceLinesSchema>;

const quoteItemSchema = vehicleTariffSchema.extend({ ...priceLinesSchema.shape, price: moneySchema });
export type QuoteItem = z.infer<typeof quoteItemSchema>;

const quoteSchema = z.object({
  distanceKm: z.number(),
  durationMin: z.number(),
  currency: z.string(),
  /** The types that fit the load, cheapest first. */
  items: z.array(quoteItemSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const vehicleRoutes = defineRoutes({
  types: {
    method: 'GET',
    path: '/vehicles/types',
    summary: 'Every vehicle type with its limits and tariff',
    access: 'signed_in',
    response: pageOf(vehicleTariffSchema),
  },
  quote: {
    method: 'POST',
    path: '/vehicles/quote',
    summary: 'Price a trip for each vehicle type that fits the load',
    access: 'signed_in',
    body: tripInput,
    response: quoteSchema,
  },
});
