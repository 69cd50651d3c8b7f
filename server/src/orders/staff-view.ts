import type { StaffOrder } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { findSignature } from '../dispatch/signatures';
import { listLateReports } from '../dispatch/late-reports';
import type { Context } from '../services';
import { hasOpenAlert } from '../temperature/open-alerts';
import { partyColumn, viewPerson } from '../users/people';
import { viewOrder } from './view';

async function actorsOf({ db }: Context, orderId: string): Promise<StaffOrder['actors']> {
  const events = await db
    .selectFrom('statusEvents')
    .select(partyColumn('byUserId').as('by'))
    .where('orderId', '=', orderId)
    .execute();
  return Object.fromEntries(events.flatMap(({ by }) => (by ? [[by.id, by.name]] : [])));
}

export async function viewOrderAsStaff(context: Context, id: string, staff: Caller): Promise<StaffOrder> {
  const order = await viewOrder(context, id, staff);
  const [customer, actors, lateReports, signature, alertOpen] = await Promise.all([
    viewPerson(context, order.customerId),
    actorsOf(context, id),
    listLateReports(context, id),
    findSignature(context, id),
    hasOpenAlert(context, id),
  ]);
  return { ...order, customer, actors, lateReports, signature, alertOpen };
}
