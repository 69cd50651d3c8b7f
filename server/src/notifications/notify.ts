import type { Notification } from '@frostlane/core';
import { type Selectable, sql } from 'kysely';
import { schedule } from '../jobs/job';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import type { NotificationTables } from './tables';
import { FORWARD_URGENT } from './urgent';

export interface Notice extends Pick<Notification, 'kind' | 'title' | 'body'> {
  orderId?: string;
  ticketId?: string;
  /** It cannot wait, so a user who is not connected also gets it by e-mail or SMS. */
  urgent?: boolean;
}

export function toNotification(row: Selectable<NotificationTables['notifications']>): Notification {
  const { serial, userId, at, ...shown } = row;
  return { ...shown, at: at.toISOString() };
}

/**
 * Stored with the change that causes it, so that a user who is away finds it on return. Names, addresses
 * and whatever else users typed belong in the body: erasure leaves the title.
 */
export async function notify(work: Work, userIds: string[], notice: Notice): Promise<void> {
  if (userIds.length === 0) return;
  const { kind, title, body, orderId, ticketId, urgent } = notice;
  const rows = await work.db
    .insertInto('notifications')
    .columns(['userId', 'kind', 'title', 'body', 'orderId', 'ticketId', 'at'])
    .expression(
      sql`select id, ${sql.join([kind, title, body, orderId, ticketId, work.now])}
        from users where id = any(${userIds}) and deletion_requested_at is null`,
    )
    .returningAll()
    .execute();
  for (const row of rows) {
    announce(work, [row.userId], 'notification', toNotification(row));
    if (urgent) await schedule(work, FORWARD_URGENT, { id: row.id });
  }
}
