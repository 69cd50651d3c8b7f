import { z } from 'zod';
import { requiredText } from '../fields';
import { APP_ROLES, TICKET_STATUSES } from '../kinds';
import { defineRoutes } from './route';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from './shapes';

const MAX_MESSAGE_LENGTH = 4000;

export const ticketInput = z.object({
  subject: requiredText(120, 'Enter a subject'),
  message: requiredText(MAX_MESSAGE_LENGTH, 'Tell us what happened'),
  orderId: idSchema.nullish(),
});
export type NewTicket = z.output<typeof ticketInput>;

export const replyInput = z.object({ message: requiredText(MAX_MESSAGE_LENGTH, 'Write a message') });

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  orderId: idSchema.nullable(),
  orderNumber: z.string().nullable(),
  subject: z.string(),
  status: z.enum(TICKET_STATUSES),
  urgent: z.boolean(),
  /** `preview` is the start of the message, on one line. */
  lastMessage: z.object({ preview: z.string(), fromStaff: z.boolean(), at: instantSchema }),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketMessageSchema = z.object({
  id: idSchema,
  ticketId: idSchema,
  fromStaff: z.boolean(),
  body: z.string(),
  at: instantSchema,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

/** A ticket with its messages, oldest first. */
export const threadSchema = ticketSchema.extend({ messages: z.array(ticketMessageSchema) });
export type Thread = z.infer<typeof threadSchema>;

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
    response: threadSchema,
  },
  get: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket with its messages',
    access: APP_ROLES,
    params: idParams,
    response: threadSchema,
  },
  reply: {
    method: 'POST',
    path: '/tickets/:id/messages',
    summary: 'Write on a ticket, which reopens it',
    access: APP_ROLES,
    params: idParams,
    body: replyInput,
    response: threadSchema,
  },
});
