import { z } from 'zod';
import { instantField, optionalText, requiredText, temperatureField } from '../fields';
import { STAGES } from '../rules/order-states';
import { signatureSchema } from '../signature';
import { orderSchema, orderSummarySchema } from './order-shapes';
import { defineRoutes } from './route';
import { doneSchema, idParams, idSchema, instantSchema, pageOf, pageQuery } from './shapes';
import { ticketSchema } from './support';
import { userSchema } from './users';

/** When the driver did it, and when this try was sent, both by the phone's clock. */
const queuedInput = z.object({ at: instantField, sentAt: instantField.nullish() });
export type PhoneStamp = z.output<typeof queuedInput>;

/** What the app and the back office ask for. */
export const deliveryInput = z.object({
  recipientName: requiredText(100, 'Enter the name of who received the load'),
  /** A cash order must say. False is "Cash not received". */
  cashCollected: z.boolean('Give true or false').optional(),
});
export type Delivery = z.output<typeof deliveryInput>;

/** The load has changed hands already, so a delivery that says less than the app would is still recorded. */
export const stageInput = queuedInput.extend({
  status: z.enum(STAGES, `Use one of ${STAGES.join(', ')}`),
  recipientName: optionalText(100),
  cashCollected: deliveryInput.shape.cashCollected.nullable(),
  signature: signatureSchema.nullish(),
});
export type StageReport = z.output<typeof stageInput>;

export const readingInput = queuedInput.extend({ valueC: temperatureField });
export type ReadingReport = z.output<typeof readingInput>;

const handBackInput = z.object({ reason: requiredText(300, 'Say why you can’t do this job') });
const problemReportInput = z.object({ message: requiredText(2000, 'Tell us what happened') });

/** The 409 codes that tell a driver that the job is no longer theirs. What they had queued is kept. */
export const JOB_LOST_CODES = ['job_cancelled', 'job_reassigned'] as const;

/** Why a driver's other jobs keep them from taking this one now. */
const clashSchema = z.object({ code: z.enum(['job_active', 'overlap']), message: z.string() });
export type Clash = z.infer<typeof clashSchema>;

export const offerSchema = orderSummarySchema.extend({ clash: clashSchema.nullable() });
export type Offer = z.infer<typeof offerSchema>;

/** A driver whom staff could give an order. */
export const fittingDriverSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  plate: z.string(),
  online: z.boolean(),
  clash: clashSchema.nullable(),
});
export type FittingDriver = z.infer<typeof fittingDriverSchema>;

/** A stage that arrived after the order was cancelled, reassigned or finished by staff. */
export const lateReportSchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  status: z.enum(STAGES),
  at: instantSchema,
  receivedAt: instantSchema,
  recipientName: z.string().nullable(),
  cashCollected: z.boolean().nullable(),
});
export type LateReport = z.infer<typeof lateReportSchema>;

const driverAction = { method: 'POST', access: ['driver'], params: idParams } as const;

export const dispatchRoutes = defineRoutes({
  setOnline: {
    method: 'PUT',
    path: '/me/online',
    summary: 'Start or stop receiving offers',
    access: ['driver'],
    body: z.object({ online: z.boolean('Give true or false') }),
    response: userSchema,
  },
  offers: {
    method: 'GET',
    path: '/offers',
    summary: 'The orders on offer to this driver, newest first',
    access: ['driver'],
    query: pageQuery,
    response: pageOf(offerSchema),
  },
  accept: {
    ...driverAction,
    path: '/orders/:id/accept',
    summary: 'Take an offered job. The first driver wins',
    response: orderSchema,
  },
  decline: {
    ...driverAction,
    path: '/orders/:id/decline',
    summary: 'Never be offered this job again',
    response: doneSchema,
  },
  start: {
    ...driverAction,
    path: '/orders/:id/start',
    summary: 'Set off on an upcoming job. This puts the driver online',
    response: orderSchema,
  },
  stage: {
    ...driverAction,
    path: '/orders/:id/stage',
    summary: 'Report the next stage of a job. A repeat changes nothing',
    body: stageInput,
    response: orderSchema,
  },
  addReading: {
    ...driverAction,
    path: '/orders/:id/readings',
    summary: 'Log the cargo temperature. A repeat with the same time and value changes nothing',
    body: readingInput,
    response: orderSchema,
  },
  handBack: {
    ...driverAction,
    path: '/orders/:id/hand-back',
    summary: 'Give up a job before loading',
    body: handBackInput,
    response: doneSchema,
  },
  reportProblem: {
    ...driverAction,
    path: '/orders/:id/problem',
    summary: 'Open an urgent ticket about a job under way',
    body: problemReportInput,
    response: ticketSchema,
  },
  retry: {
    method: 'POST',
    path: '/orders/:id/retry',
    summary: 'Offer an order again after no driver was found',
    access: ['customer'],
    params: idParams,
    response: orderSchema,
  },
});
