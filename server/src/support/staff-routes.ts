import { staffTicketRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { viewPerson } from '../users/people';
import { listQueue } from './queue';
import { closeTicket, replyAsStaff } from './tickets';
import { viewThread } from './view';

export function serveStaffTickets(api: Api): void {
  api.answer(staffTicketRoutes.list, (context, { query }) => listQueue(context, query));
  api.answer(staffTicketRoutes.get, async (context, { params }) => {
    const thread = await viewThread(context, params.id);
    return { ...thread, user: await viewPerson(context, thread.userId) };
  });
  api.write(staffTicketRoutes.reply, (work, { params, body }) => replyAsStaff(work, params.id, body.message));
  api.write(staffTicketRoutes.close, (work, { params }) => closeTicket(work, params.id));
}
