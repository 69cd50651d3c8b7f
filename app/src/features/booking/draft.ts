import {
  type ArgsOf,
  loadInput,
  type orderRoutes,
  PAYMENT_METHODS,
  type RepeatTrip,
  type Stop,
  stopSchema,
  TEMP_CLASSES,
  type Trip,
  VEHICLE_TYPES,
} from '@frostlane/core';
import { z } from 'zod';

export const ENDS = ['pickup', 'dropoff'] as const;
export type End = (typeof ENDS)[number];

const draftStopSchema = stopSchema.extend({ contactName: z.string(), contactPhone: z.string() });
export type DraftStop = z.infer<typeof draftStopSchema>;

export const draftSchema = z.object({
  pickup: draftStopSchema.optional(),
  dropoff: draftStopSchema.optional(),
  /** As typed, right or wrong. */
  cargo: z.object({
    tempClass: z.enum(TEMP_CLASSES).optional(),
    weightKg: z.string().or(z.number()),
    pallets: z.string().or(z.number()),
    description: z.string(),
    reference: z.string().nullish(),
    scheduledAt: z.string().nullish(),
  }),
  vehicleType: z.enum(VEHICLE_TYPES).optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { cargo: { weightKg: '', pallets: '0', description: '' } };

export type BookingRequest = ArgsOf<typeof orderRoutes.book>;

/** The outcome of the first two steps. */
export type Shipment = Omit<Draft['cargo'], keyof Trip> & Trip & Record<End, DraftStop>;

export function shipmentOf({ pickup, dropoff, cargo }: Draft): Shipment | undefined {
  const load = loadInput.safeParse(cargo).data;
  return pickup && dropoff && load && { ...cargo, ...load, pickup, dropoff };
}

export const toDraftStop = (stop: Stop): DraftStop =>
  draftStopSchema.parse({
    ...stop,
    contactName: stop.contactName ?? '',
    contactPhone: stop.contactPhone ?? '',
  });

export function draftRepeating(trip: RepeatTrip): Draft {
  const { tempClass, weightKg, pallets, description, vehicleType, paymentMethod } = trip;
  return {
    pickup: toDraftStop(trip.pickup),
    dropoff: toDraftStop(trip.dropoff),
    cargo: { tempClass, weightKg, pallets, description },
    vehicleType,
    paymentMethod,
  };
}
