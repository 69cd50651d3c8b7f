import { z } from 'zod';
import { requiredText } from '../fields';
import { APP_ROLES, TICKET_STATUSES } from '../kinds';
import { defineRoutes } from './route';
import { idSchema, instantSchema, pageOf, pageQuery } from './shapes';

export const ticketInput = z.object({
  subject: requiredText(120, 'Enter a subject'),
  message: requiredText(4000, 'Tell us what happened'),
  orderId: idSchema.nullish(),
});
export type NewTicket = z.output<typeof ticketInput>;

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema.nullable(),
  subject: z.string(),
  status: z.enum(TICKET_STATUSES),
  urgent: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const supportRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/tickets',
    summary: "The user's tickets, newest first",
    access: APP_ROLES,
    query: pageQuery,
    response: pageOf(ticketSchema),
  },
  open: {
    method: 'POST',
    path: '/tickets',
    summary: 'Open a ticket',
    access: APP_ROLES,
    body: ticketInput,
    response: ticketSchema,
  },
});
