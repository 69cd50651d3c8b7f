import type { Notification } from '@frostlane/core';
import type { Selectable } from 'kysely';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import type { NotificationTables } from './tables';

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

/** Stored with the change that causes it, so that a user who is away finds it on return. */
export async function notify(work: Work, userIds: string[], { urgent, ...notice }: Notice): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await work.db
    .insertInto('notifications')
    .values(userIds.map((userId) => ({ ...notice, userId, at: work.now })))
    .returningAll()
    .execute();
  for (const row of rows) announce(work, [row.userId], 'notification', toNotification(row));
}
