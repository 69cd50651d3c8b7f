import { z } from 'zod';
import { instantField } from '../fields';
import { FIX_FAULTS } from '../tracking/fixes';
import { latLngSchema, roadRouteSchema } from './geo';
import { defineRoutes } from './route';
import { idSchema, instantSchema } from './shapes';

// Phones say -1 when they don't know which way they face.
const headingField = z
  .number('Give degrees from north')
  .nullable()
  .default(null)
  .transform((degrees) =>
    degrees === null || degrees < 0 || degrees > 360 ? null : Math.round(degrees) % 360,
  );

export const pingInput = latLngSchema.extend({
  orderId: idSchema.toLowerCase(),
  heading: headingField,
  /** When the fix was taken. */
  at: instantField,
  /** From the same clock as `at`, so that the server can tell how wrong that clock is. */
  sentAt: instantField.nullish(),
});
export type PingInput = z.input<typeof pingInput>;
export type Ping = z.output<typeof pingInput>;

/**
 * `job_over`: this is not the driver's active job, so stop sharing. After any other outcome, carry on.
 * Only a socket answers `invalid` or `unavailable`, where HTTP has its status codes.
 */
export const PING_OUTCOMES = [
  'taken',
  'job_over',
  ...FIX_FAULTS,
  'too_often',
  'invalid',
  'unavailable',
] as const;
export type PingOutcome = (typeof PING_OUTCOMES)[number];

export const pingAnswerSchema = z.object({ outcome: z.enum(PING_OUTCOMES), message: z.string().optional() });
export type PingAnswer = z.infer<typeof pingAnswerSchema>;

/** A ping that the server has accepted. */
export const positionSchema = latLngSchema.extend({
  orderId: idSchema,
  heading: z.number().nullable(),
  /** When the fix was taken, on the server's clock. */
  at: instantSchema,
  /** When the vehicle should reach its next stop. */
  arrivesAt: instantSchema.nullable(),
});
export type Position = z.infer<typeof positionSchema>;

/** The way from the vehicle to its next stop. */
export const legSchema = z.object({ to: z.enum(['pickup', 'dropoff']), route: roadRouteSchema });
export type Leg = z.infer<typeof legSchema>;

export const trackingRoutes = defineRoutes({
  ping: {
    method: 'POST',
    path: '/pings',
    summary: 'Report a position when no socket is open',
    access: ['driver'],
    body: pingInput,
    response: pingAnswerSchema,
  },
});
