import { MAX_UNREAD_COUNT, notificationRoutes } from '@frostlane/core';
import { newestFirst } from '../db/page';
import type { Api } from '../http/api';
import { notFound } from '../http/problems';
import type { Context } from '../services';
import { registerDevice } from './devices';
import { toNotification } from './notify';
import { FORWARD_URGENT, forwardUrgent } from './urgent';

async function countUnread({ db }: Context, userId: string): Promise<{ unread: number }> {
  const unread = await db
    .selectFrom('notifications')
    .where('userId', '=', userId)
    .where('read', '=', false)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return { unread: unread.length };
}

const markRead = ({ db }: Context, userId: string) =>
  db.updateTable('notifications').set({ read: true }).where('userId', '=', userId);

export function serveNotifications(api: Api): void {
  api.answer(notificationRoutes.list, ({ db }, { caller, query }) => {
    const own = db.selectFrom('notifications').selectAll().where('userId', '=', caller.id);
    return newestFirst(own, 'notifications.serial', query, toNotification);
  });

  api.answer(notificationRoutes.unread, (context, { caller }) => countUnread(context, caller.id));

  api.write(notificationRoutes.markRead, async (work, { caller, params }) => {
    await markRead(work, caller.id)
      .where('id', '=', params.id)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('notification'));
    return countUnread(work, caller.id);
  });

  api.write(notificationRoutes.markAllRead, async (work, { caller }) => {
    await markRead(work, caller.id).where('read', '=', false).execute();
    return countUnread(work, caller.id);
  });

  api.write(notificationRoutes.registerDevice, async (work, { caller, body }) => {
    await registerDevice(work, caller, body);
    return {};
  });

  api.job(FORWARD_URGENT, forwardUrgent);
}
