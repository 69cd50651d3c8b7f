import { z } from 'zod';
import {
  amountOrZeroField,
  choiceField,
  freeText,
  instantField,
  optionalText,
  phoneField,
  requiredText,
} from '../fields';
import { APP_ROLES, PAYMENT_METHODS, ROLES, VEHICLE_TYPES } from '../kinds';
import { latLngSchema } from './geo';
import { orderSchema, orderSummarySchema } from './order-shapes';
import { defineRoutes } from './route';
import { idParams, pageOf, pageQuery } from './shapes';
import { loadInput, stopsApartCheck } from './vehicles';

export const MAX_DAYS_AHEAD = 14;

export const contactInput = z.object({
  contactName: requiredText(100, 'Enter a contact name'),
  contactPhone: phoneField,
  note: optionalText(200),
});

export const stopInput = latLngSchema.extend({
  label: requiredText(200, 'Choose an address'),
  detail: optionalText(300),
  ...contactInput.shape,
});

export const cargoInput = loadInput.extend({
  description: requiredText(300, 'Say what the cargo is'),
  reference: optionalText(60),
  /** Left out for a pickup now. */
  scheduledAt: instantField.nullish(),
});

const bookingInput = cargoInput
  .extend({
    pickup: stopInput,
    dropoff: stopInput,
    vehicleType: choiceField(VEHICLE_TYPES, 'Choose a vehicle'),
    paymentMethod: choiceField(PAYMENT_METHODS, 'Choose how to pay'),
    /** The price that the customer saw. */
    priceQuote: amountOrZeroField,
  })
  .check(stopsApartCheck);
export type Booking = z.output<typeof bookingInput>;

const orderListQuery = pageQuery.extend({
  /** Left out for all. `live` is the current orders whose driver has set off. */
  list: z.enum(['current', 'past', 'live']).optional(),
  /** An order number, or words of the reference, places or description. */
  q: freeText(100).optional(),
});
export type OrderListQuery = z.output<typeof orderListQuery>;

/** What Book again takes over from an order: all but its time, reference and price. */
const repeatTripSchema = orderSummarySchema.pick({
  id: true,
  pickup: true,
  dropoff: true,
  tempClass: true,
  weightKg: true,
  pallets: true,
  description: true,
  vehicleType: true,
  paymentMethod: true,
});
export type RepeatTrip = z.infer<typeof repeatTripSchema>;

const repeatsSchema = pageOf(repeatTripSchema).extend({
  lastPaymentMethod: z.enum(PAYMENT_METHODS).nullable(),
});
export type Repeats = z.infer<typeof repeatsSchema>;

const RATING_HINT = 'Choose 1 to 5 stars';

export const orderRoutes = defineRoutes({
  book: {
    method: 'POST',
    path: '/orders',
    summary: 'Book a vehicle',
    access: ['customer'],
    body: bookingInput,
    response: orderSchema,
  },
  list: {
    method: 'GET',
    path: '/orders',
    summary: "A customer's orders or a driver's jobs, newest first",
    access: APP_ROLES,
    query: orderListQuery,
    response: pageOf(orderSummarySchema),
  },
  counts: {
    method: 'GET',
    path: '/orders/counts',
    summary: 'How many orders each list holds',
    access: APP_ROLES,
    response: z.object({ current: z.number(), past: z.number() }),
  },
  repeats: {
    method: 'GET',
    path: '/orders/repeats',
    summary: 'Recent distinct trips to book again, and the last payment method',
    access: ['customer'],
    response: repeatsSchema,
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order with its timeline, readings, driver and position',
    access: ROLES,
    params: idParams,
    response: orderSchema,
  },
  cancel: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel free of charge, until the driver reaches the pickup',
    access: ['customer'],
    params: idParams,
    response: orderSchema,
  },
  rate: {
    method: 'POST',
    path: '/orders/:id/rating',
    summary: 'Rate a delivered order, or change its rating',
    access: ['customer'],
    params: idParams,
    body: z.object({ rating: z.int(RATING_HINT).min(1, RATING_HINT).max(5, RATING_HINT) }),
    response: orderSchema,
  },
});
