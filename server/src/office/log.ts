import {
  type ApiRoute,
  formatOrderNumber,
  isStaff,
  type LogEntry,
  type LogQuery,
  type Page,
} from '@frostlane/core';
import type { FastifyRequest } from 'fastify';
import { newestFirst } from '../db/page';
import { eraseAgain } from '../deletion/erase';
import { announce, STAFF } from '../realtime/announce';
import type { Context, Work } from '../services';
import { partyColumn } from '../users/people';

/** Such a route must be logged, or the server does not start. */
export const isStaffWrite = ({ method, access }: ApiRoute): boolean =>
  method !== 'GET' && typeof access !== 'string' && access.some(isStaff);

/** Runs in the action's own transaction, so there is an entry exactly when the action took place. */
export async function logAction(
  work: Work,
  { logged }: ApiRoute,
  { caller, params, body }: FastifyRequest,
  result?: unknown,
): Promise<void> {
  if (!logged || !caller || !isStaff(caller.role)) return;
  const { as: action, ...about } = logged;
  const entered = { ...(params as object), ...(body as object) };
  const known: Record<string, string> = { ...(result as object), ...entered };
  const idOf = (field?: string): string | undefined => field && known[field];
  const details = Object.entries(entered).filter(([field]) => !Object.values(about).includes(field));
  const concerned = { userId: idOf(about.user), orderId: idOf(about.order), ticketId: idOf(about.ticket) };

  await work.db
    .insertInto('staffActions')
    .values({ staffId: caller.id, action, ...concerned, details: Object.fromEntries(details), at: work.now })
    .execute();
  await eraseAgain(work, concerned);
  announce(work, [STAFF], 'changed', { record: 'me' });
}

export function listActions(
  { db }: Context,
  { cursor, limit, ...filter }: LogQuery,
): Promise<Page<LogEntry>> {
  const actions = db
    .selectFrom('staffActions')
    .leftJoin('orders', 'orders.id', 'orderId')
    .select(['staffActions.serial', 'action', 'orderId', 'ticketId', 'details', 'at'])
    .select('orders.serial as orderSerial')
    .select([partyColumn('staffActions.staffId').$notNull().as('staff'), partyColumn('userId').as('user')])
    .where((action) => action.and(filter));
  return newestFirst(actions, 'staffActions.serial', { cursor, limit }, (row) => ({
    ...row,
    id: String(row.serial),
    at: row.at.toISOString(),
    by: row.staff.name,
    orderNumber: row.orderSerial === null ? null : formatOrderNumber(row.orderSerial),
  }));
}
