import { z } from 'zod';
import { APP_ROLES } from '../kinds';
import { defineRoutes } from './route';
import { doneSchema, idParams, idSchema, instantSchema, pageOf, pageQuery } from './shapes';

const NOTIFICATION_KINDS = ['status', 'temp_alert', 'support_reply', 'offer', 'reminder', 'account'] as const;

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

/** Counting stops here. A badge shows it as "99+". */
export const MAX_UNREAD_COUNT = 100;

const unreadSchema = z.object({ unread: z.number() });

export const deviceTokenInput = z.object({
  token: z.string('Give the push token').regex(/^[!-~]{1,1024}$/, 'Use 1 to 1,024 visible ASCII characters'),
  platform: z.enum(['ios', 'android'], 'Use ios or android'),
});
export type DeviceToken = z.output<typeof deviceTokenInput>;

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'The inbox, newest first',
    access: APP_ROLES,
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  unread: {
    method: 'GET',
    path: '/me/notifications/unread',
    summary: `How many are unread, up to ${MAX_UNREAD_COUNT}`,
    access: APP_ROLES,
    response: unreadSchema,
  },
  markRead: {
    method: 'POST',
    path: '/me/notifications/:id/read',
    summary: 'Mark one as read',
    access: APP_ROLES,
    params: idParams,
    response: unreadSchema,
  },
  markAllRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark all as read',
    access: APP_ROLES,
    response: unreadSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/me/device',
    summary: "Tie this phone's push token to this session",
    access: 'signed_in',
    body: deviceTokenInput,
    response: doneSchema,
  },
});
