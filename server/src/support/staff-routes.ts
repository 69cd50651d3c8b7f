import { staffTicketRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { closeTicket, replyAsStaff } from './tickets';
import { viewThread } from './view';

export function serveStaffTickets(api: Api): void {
  api.answer(staffTicketRoutes.get, (context, { params }) => viewThread(context, params.id));
  api.write(staffTicketRoutes.reply, (work, { params, body }) => replyAsStaff(work, params.id, body.message));
  api.write(staffTicketRoutes.close, (work, { params }) => closeTicket(work, params.id));
}
