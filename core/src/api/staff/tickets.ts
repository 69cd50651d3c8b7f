import { STAFF_ROLES } from '../../kinds';
import { defineRoutes } from '../route';
import { idParams } from '../shapes';
import { replyInput, threadSchema } from '../support';

export const staffTicketRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/staff/tickets/:id',
    summary: "Anyone's ticket, with its messages",
    access: STAFF_ROLES,
    params: idParams,
    response: threadSchema,
  },
  reply: {
    method: 'POST',
    path: '/staff/tickets/:id/messages',
    summary: 'Answer a ticket, and tell its user',
    access: STAFF_ROLES,
    params: idParams,
    body: replyInput,
    response: threadSchema,
  },
  close: {
    method: 'POST',
    path: '/staff/tickets/:id/close',
    summary: 'Close a ticket. Its user can reopen it by writing again',
    access: STAFF_ROLES,
    params: idParams,
    response: threadSchema,
  },
});
