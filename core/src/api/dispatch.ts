import { z } from 'zod';
import { instantField, optionalText } from '../fields';
import { STAGES } from '../rules/order-states';
import { orderSchema, orderSummarySchema } from './order-shapes';
import { defineRoutes } from './route';
import { idParams, pageOf, pageQuery, doneSchema } from './shapes';
import { userSchema } from './users';

export const stageInput = z
  .object({
    status: z.enum(STAGES, `Use one of ${STAGES.join(', ')}`),
    at: instantField,
    sentAt: instantField.optional(),
    recipientName: optionalText(100),
    cashCollected: z.boolean().optional(),
  })
  .refine((stage) => stage.status !== 'delivered' || stage.recipientName, {
    path: ['recipientName'],
    message: 'Enter the name of who received the load',
  });
export type StageReport = z.output<typeof stageInput>;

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
    summary: 'The orders on offer to this driver',
    access: ['driver'],
    query: pageQuery,
    response: pageOf(orderSummarySchema),
  },
  accept: {
    method: 'POST',
    path: '/orders/:id/accept',
    summary: 'Take an offered job. The first driver wins',
    access: ['driver'],
    params: idParams,
    response: orderSchema,
  },
  decline: {
    method: 'POST',
    path: '/orders/:id/decline',
    summary: 'Never be offered this job again',
    access: ['driver'],
    params: idParams,
    response: doneSchema,
  },
  stage: {
    method: 'POST',
    path: '/orders/:id/stage',
    summary: 'Report the next stage of a job',
    access: ['driver'],
    params: idParams,
    body: stageInput,
    response: orderSchema,
  },
});
