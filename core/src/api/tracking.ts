import { z } from 'zod';
import { latLngSchema, roadRouteSchema } from './geo';
import { idSchema, instantSchema } from './shapes';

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
