import { z } from 'zod';
import { orderSummarySchema } from '../order-shapes';
import { defineRoutes } from '../route';
import { instantSchema } from '../shapes';
import { staffRead } from './shapes';
import { queuedTicketSchema } from './tickets';

/** Of each kind of problem, the board holds this many. */
export const MOST_PROBLEMS = 50;
export const MAX_BADGE_COUNT = 100;

const boardOrderSchema = orderSummarySchema
  .pick({ id: true, number: true, status: true, vehicleType: true, tempClass: true, flagged: true })
  .extend({
    ...orderSummarySchema.pick({ scheduledAt: true, startedAt: true, lastPing: true }).shape,
    driverName: z.string().nullable(),
    driverPhone: z.string().nullable(),
    plate: z.string().nullable(),
  });
export type BoardOrder = z.infer<typeof boardOrderSchema>;

const boardSchema = z.object({
  /** Every active job. */
  vehicles: z.array(boardOrderSchema),
  waitingForDriver: z.number(),
  deliveredToday: z.number(),
  /** Of today's deliveries that have a reading. Null if none has. */
  inRangePercent: z.number().nullable(),
  /** Temperature flags that nobody has marked handled, each with its latest bad reading. */
  alerts: z.array(boardOrderSchema.extend({ valueC: z.number(), at: instantSchema })),
  urgentTickets: z.array(queuedTicketSchema),
  unassigned: z.array(boardOrderSchema),
  notStarted: z.array(boardOrderSchema),
});
export type Board = z.infer<typeof boardSchema>;

const badgesSchema = z.object({ driversToApprove: z.number(), openTickets: z.number() });
export type Badges = z.infer<typeof badgesSchema>;

export const staffBoardRoutes = defineRoutes({
  get: {
    ...staffRead,
    path: '/staff/board',
    summary: "The vehicles under way, today's figures and what needs attention",
    response: boardSchema,
  },
  badges: {
    ...staffRead,
    path: '/staff/badges',
    summary: `How many drivers and tickets wait for staff, up to ${MAX_BADGE_COUNT}`,
    response: badgesSchema,
  },
});
