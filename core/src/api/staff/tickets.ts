import { z } from 'zod';
import { TICKET_STATUSES } from '../../kinds';
import { defineRoutes } from '../route';
import { idParams, idSchema, pageOf, pageQuery } from '../shapes';
import { replyInput, threadSchema, ticketSchema } from '../support';
import { partySchema, personSchema, staffAction, staffRead } from './shapes';

const ticketsQuery = pageQuery.extend({
  status: z.enum(TICKET_STATUSES).optional(),
  userId: idSchema.optional(),
  orderId: idSchema.optional(),
});
export type TicketsQuery = z.output<typeof ticketsQuery>;

export const queuedTicketSchema = ticketSchema.extend({ user: partySchema });
export type QueuedTicket = z.infer<typeof queuedTicketSchema>;

export const staffTicketRoutes = defineRoutes({
  list: {
    ...staffRead,
    path: '/staff/tickets',
    summary: 'Open tickets come urgent first, then longest waiting. Any other list is latest first',
    query: ticketsQuery,
    response: pageOf(queuedTicketSchema),
  },
  get: {
    ...staffRead,
    path: '/staff/tickets/:id',
    summary: "Anyone's ticket, with its messages",
    params: idParams,
    response: threadSchema.extend({ user: personSchema }),
  },
  reply: {
    ...staffAction,
    path: '/staff/tickets/:id/messages',
    summary: 'Answer a ticket, and tell its user',
    logged: { as: 'Answered a ticket', ticket: 'id', user: 'userId' },
    body: replyInput,
    response: threadSchema,
  },
  close: {
    ...staffAction,
    path: '/staff/tickets/:id/close',
    summary: 'Close a ticket. Its user can reopen it by writing again',
    logged: { as: 'Closed a ticket', ticket: 'id', user: 'userId' },
    response: threadSchema,
  },
});
