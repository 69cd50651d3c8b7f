import { z } from 'zod';
import { dayFilter } from '../fields';
import { orderSummarySchema } from './order-shapes';
import { defineRoutes } from './route';
import { moneySchema, pageOf, pageQuery } from './shapes';

/** `from` and `to` are days in the operator's zone, both included. Without them, `period` decides. */
export const earningsQuery = z
  .object({ period: z.enum(['today', 'week']).default('today'), from: dayFilter, to: dayFilter })
  .refine(({ from, to }) => from || !to, { path: ['from'], message: 'Pick the first day too' })
  .refine(({ from, to }) => !from || (to && from <= to), {
    path: ['to'],
    message: 'Pick a last day that is not before the first',
  });
export type EarningsQuery = z.output<typeof earningsQuery>;

export const pastJobsQuery = earningsQuery.safeExtend(pageQuery.shape);

/** Counts delivered jobs only. */
export const earningsSchema = z.object({
  from: z.string(),
  to: z.string(),
  currency: z.string(),
  jobs: z.number(),
  fees: moneySchema,
  cashCollected: moneySchema,
  /** The average, to one decimal. Null if none of the jobs was rated. */
  rating: z.number().nullable(),
  ratedJobs: z.number(),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const earningsRoutes = defineRoutes({
  totals: {
    method: 'GET',
    path: '/me/earnings',
    summary: 'What the driver earned today, this week or in a range of days',
    access: ['driver'],
    query: earningsQuery,
    response: earningsSchema,
  },
  jobs: {
    method: 'GET',
    path: '/me/earnings/jobs',
    summary: 'The jobs delivered or cancelled in those days, latest first',
    access: ['driver'],
    query: pastJobsQuery,
    response: pageOf(orderSummarySchema),
  },
});
