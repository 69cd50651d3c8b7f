import { z } from 'zod';
import { APP_ROLES } from '../kinds';
import { defineRoutes } from './route';
import { idSchema, instantSchema, pageOf, pageQuery } from './shapes';

export const NOTIFICATION_KINDS = [
  'status',
  'temp_alert',
  'support_reply',
  'offer',
  'reminder',
  'account',
] as const;

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  orderId: idSchema.nullable(),
  ticketId: idSchema.nullable(),
  read: z.boolean(),
  at: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'The inbox, newest first',
    access: APP_ROLES,
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
});
