import { notificationRoutes } from '@frostlane/core';
import { newestFirst } from '../db/page';
import type { Api } from '../http/api';
import { toNotification } from './notify';

export function serveNotifications(api: Api): void {
  api.answer(notificationRoutes.list, ({ db }, { caller, query }) => {
    const own = db.selectFrom('notifications').selectAll().where('userId', '=', caller.id);
    return newestFirst(own, 'notifications.serial', query, toNotification);
  });
}
