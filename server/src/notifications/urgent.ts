import { DAY, formatOrderNumber, idParams, type Notification, SECOND } from '@frostlane/core';
import { type Job, schedule } from '../jobs/job';
import { sendMessage } from '../messaging/send';
import type { Work } from '../services';

export const FORWARD_URGENT: Job<{ id: string }> = { name: 'forward_urgent', payload: idParams, slow: true };

/** Longer than a dead socket can pass for a live one. */
const SECOND_LOOK_MS = 30 * SECOND;
const GIVE_UP_MS = DAY;

/** Fixed words, so that nothing a user typed can reach a mail header. */
const SUBJECTS: Record<Notification['kind'], string> = {
  status: 'Order update',
  temp_alert: 'Temperature alert',
  support_reply: 'Support has replied',
  offer: 'New job',
  reminder: 'Job reminder',
  account: 'Your account',
};

/** A process that does not answer counts as "no": a message too many beats a missed alert. */
async function isConnected({ sockets }: Work, userId: string): Promise<boolean> {
  const open = await sockets
    .in(userId)
    .fetchSockets()
    .catch(() => []);
  return open.length > 0;
}

/** Sends an unread notification to the sign-in address of a user who has no socket on any process. */
export async function forwardUrgent(work: Work, { id }: { id: string }): Promise<void> {
  const unread = await work.db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .leftJoin('orders', 'orders.id', 'notifications.orderId')
    .select(['userId', 'authSubject', 'kind', 'title', 'body', 'at', 'orders.serial'])
    .where('notifications.id', '=', id)
    .where('read', '=', false)
    .where('at', '>', new Date(work.now.getTime() - GIVE_UP_MS))
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (!unread?.authSubject) return;

  if (await isConnected(work, unread.userId)) {
    const secondLook = new Date(unread.at.getTime() + SECOND_LOOK_MS);
    if (work.now < secondLook) await schedule(work, FORWARD_URGENT, { id }, secondLook);
    return;
  }
  await sendMessage(work, unread.authSubject, {
    subject: SUBJECTS[unread.kind] + (unread.serial ? `: ${formatOrderNumber(unread.serial)}` : ''),
    text: `${unread.title}\n${unread.body}\n\nOpen Frostlane to see more.`,
  });
}
