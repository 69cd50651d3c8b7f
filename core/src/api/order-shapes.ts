import { z } from 'zod';
import { PAYMENT_METHODS, PAYMENT_STATUSES, TEMP_CLASSES, VEHICLE_TYPES } from '../kinds';
import { ORDER_STATUSES } from '../rules/order-states';
import { latLngSchema, roadRouteSchema } from './geo';
import { idSchema, instantSchema, moneySchema } from './shapes';
import { legSchema, positionSchema } from './tracking';
import { priceLinesSchema } from './vehicles';

/** A driver gets the contact and the note only from Accept until the job ends. */
export const stopSchema = latLngSchema.extend({
  label: z.string(),
  detail: z.string().nullable(),
  contactName: z.string().nullable(),
  contactPhone: z.string().nullable(),
  note: z.string().nullable(),
});
export type Stop = z.infer<typeof stopSchema>;

export const statusEventSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  status: z.enum(ORDER_STATUSES),
  at: instantSchema,
  /** Later than `at` when the phone had no signal. */
  receivedAt: instantSchema,
  byUserId: idSchema.nullable(),
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const readingSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  valueC: z.number(),
  at: instantSchema,
});
export type Reading = z.infer<typeof readingSchema>;

export const orderSummarySchema = z.object({
  id: idSchema,
  /** For reading aloud: FL-10482. */
  number: z.string(),
  customerId: idSchema,
  driverId: idSchema.nullable(),
  status: z.enum(ORDER_STATUSES),
  vehicleType: z.enum(VEHICLE_TYPES),
  pickup: stopSchema,
  dropoff: stopSchema,
  tempClass: z.enum(TEMP_CLASSES),
  weightKg: z.number(),
  pallets: z.number(),
  description: z.string(),
  reference: z.string().nullable(),
  scheduledAt: instantSchema,
  /** When the driver set off. Null while the job is upcoming. */
  startedAt: instantSchema.nullable(),
  distanceKm: z.number(),
  durationMin: z.number(),
  priceQuote: moneySchema,
  /** Null for customers. */
  driverFee: moneySchema.nullable(),
  currency: z.string(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentStatus: z.enum(PAYMENT_STATUSES),
  flagged: z.boolean(),
  lastReading: readingSchema.nullable(),
  /** Null unless the job is active. */
  lastPing: positionSchema.nullable(),
  rating: z.number().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  finishedAt: instantSchema.nullable(),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  priceLines: priceLinesSchema,
  /** A wallet hold was placed and then given back. */
  holdReleased: z.boolean(),
  /** From the pickup to the drop-off, as priced. */
  route: roadRouteSchema.nullable(),
  leg: legSchema.nullable(),
  events: z.array(statusEventSchema),
  readings: z.array(readingSchema),
  /** The phone number is given only until the job ends. */
  driver: z
    .object({ name: z.string(), phone: z.string().nullable(), plate: z.string().nullable() })
    .nullable(),
  recipientName: z.string().nullable(),
});
export type Order = z.infer<typeof orderSchema>;
