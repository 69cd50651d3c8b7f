import { z } from 'zod';
import { APP_ROLES } from '../kinds';
import { defineRoutes } from './route';
import { idSchema, instantSchema, moneySchema } from './shapes';

export const ERASED_WITHIN_DAYS = 30;
export const PINGS_KEPT_DAYS = 90;

export const looseEndsSchema = z.object({
  /** An order or a job that is neither delivered nor cancelled. Deletion is refused while there is one. */
  blockingOrder: z.object({ id: idSchema, number: z.string() }).nullable(),
  walletBalance: moneySchema,
  /** Deliveries that are not paid for: invoices, and cash that the driver did not get. */
  openInvoices: z.object({ count: z.number(), total: moneySchema }),
  currency: z.string(),
});
export type LooseEnds = z.infer<typeof looseEndsSchema>;

export const deletionRoutes = defineRoutes({
  looseEnds: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What blocks deleting the account, and what would be left to settle',
    access: APP_ROLES,
    response: looseEndsSchema,
  },
  request: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete the account. A 409 `order_active` has `orderId` and `orderNumber` in its details',
    access: 'signed_in',
    response: z.object({ deletionRequestedAt: instantSchema }),
  },
});
