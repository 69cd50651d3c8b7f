import { z } from 'zod';
import { dayFilter, freeText, optionalText } from '../../fields';
import { PAYMENT_METHODS } from '../../kinds';
import { ORDER_STATUSES } from '../../rules/order-states';
import { signatureSchema } from '../../signature';
import { deliveryInput, fittingDriverSchema, lateReportSchema } from '../dispatch';
import { roadRouteSchema } from '../geo';
import { orderSchema, orderSummarySchema } from '../order-shapes';
import { defineRoutes } from '../route';
import { idParams, idSchema, pageOf, pageQuery } from '../shapes';
import { partySchema, personSchema, reasonInput, staffAction, staffRead } from './shapes';

// The search index knows text in threes. A shorter search would read every order.
const hasLongWord = (typed: string): boolean =>
  typed.split(/\s+/).some((word) => word.length >= 3 && /[\p{L}\p{N}]/u.test(word));

const orderFilter = z.object({
  /** An order number, a plate, a customer's or driver's name, or words of the reference, places or cargo. */
  q: freeText(100)
    .refine((typed) => !typed || hasLongWord(typed), 'Type a word or number of three characters or more')
    .optional(),
  /** `unpaid` is delivered and not paid for. */
  list: z.enum(['current', 'flagged', 'unpaid']).optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
  /** Days of pickup in the operator's zone, both included. */
  from: dayFilter,
  to: dayFilter,
  customerId: idSchema.optional(),
  driverId: idSchema.optional(),
});
export type OrderFilter = z.output<typeof orderFilter>;

const listedOrderSchema = orderSummarySchema.extend({
  customer: partySchema,
  driver: partySchema.nullable(),
  plate: z.string().nullable(),
});
export type ListedOrder = z.infer<typeof listedOrderSchema>;

const staffOrderSchema = orderSchema.extend({
  customer: personSchema,
  /** Who is behind each event, by `byUserId`. */
  actors: z.record(z.string(), z.string()),
  lateReports: z.array(lateReportSchema),
  signature: signatureSchema.nullable(),
  /** Its temperature flag is still under "Needs attention". */
  alertOpen: z.boolean(),
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;

export const staffOrderRoutes = defineRoutes({
  list: {
    ...staffRead,
    path: '/staff/orders',
    summary: "Everyone's orders, latest pickup first",
    query: orderFilter.extend(pageQuery.shape),
    response: pageOf(listedOrderSchema),
  },
  csv: {
    ...staffRead,
    path: '/staff/orders.csv',
    summary: 'Every order that passes the filter, as CSV',
    logged: { as: 'Exported orders' },
    query: orderFilter,
    response: z.string(),
  },
  get: {
    ...staffRead,
    path: '/staff/orders/:id',
    summary: 'An order with its customer, signature and late reports',
    params: idParams,
    response: staffOrderSchema,
  },
  track: {
    ...staffRead,
    path: '/staff/orders/:id/track',
    summary: 'Where the vehicle went: a thinned line for each driver who had the job',
    params: idParams,
    response: z.object({ lines: z.array(roadRouteSchema.shape.line) }),
  },
  fittingDrivers: {
    ...staffRead,
    path: '/staff/orders/:id/drivers',
    summary: 'The drivers whose vehicles fit an order, the free ones first',
    params: idParams,
    response: pageOf(fittingDriverSchema),
  },
  assign: {
    ...staffAction,
    path: '/staff/orders/:id/assign',
    summary: 'Give an order to a driver or, before loading, to another',
    logged: { as: 'Assigned a driver', order: 'id', user: 'driverId' },
    body: z.object({ driverId: z.guid('Choose a driver').toLowerCase() }),
  },
  cancel: {
    ...staffAction,
    path: '/staff/orders/:id/cancel',
    summary: 'Cancel an order at any stage',
    logged: { as: 'Cancelled an order', order: 'id' },
    body: reasonInput,
  },
  finish: {
    ...staffAction,
    path: '/staff/orders/:id/finish',
    summary: 'Record a delivery that the driver could not, and charge it',
    logged: { as: 'Finished a delivery', order: 'id' },
    body: deliveryInput.extend({ note: optionalText(300) }),
  },
  refund: {
    ...staffAction,
    path: '/staff/orders/:id/refund',
    summary: "Put a paid order's price in its customer's wallet",
    logged: { as: 'Refunded an order', order: 'id' },
    body: reasonInput,
  },
  markPaid: {
    ...staffAction,
    path: '/staff/orders/:id/mark-paid',
    summary: 'Close an open invoice that was paid to the bank',
    logged: { as: 'Marked an invoice paid', order: 'id' },
    body: z.object({ reference: optionalText(120) }),
  },
  handleAlert: {
    ...staffAction,
    path: '/staff/orders/:id/handle-alert',
    summary: 'Take a temperature flag off "Needs attention". The order stays flagged',
    logged: { as: 'Handled a temperature flag', order: 'id' },
    body: z.object({ note: optionalText(300) }),
  },
});
