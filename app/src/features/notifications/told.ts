import type { Notification } from '@frostlane/core';
import { z } from 'zod';
import type { Storage } from '../../services/device';

/** Well over a page of the inbox, since offers come and go between what stays there. */
const REMEMBERED = 300;

const storageKey = (userId: string): string => `told/${userId}`;

export const forgetTold = (storage: Storage, userId: string): Promise<void> =>
  storage.removeItem(storageKey(userId));

/** Each gives what is news to the user, oldest first, and never gives it again. */
interface Told {
  siftMessage(notification: Notification): Notification[];
  siftInbox(newestFirst: Notification[]): Notification[];
}

/** Which notifications this phone has told its user of. It outlasts a restart. */
export async function openTold(storage: Storage, userId: string): Promise<Told> {
  const stored = await storage
    .getItem(storageKey(userId))
    .then((text) => z.array(z.string()).parse(JSON.parse(text ?? '')))
    .catch(() => null);
  let ids = stored ?? [];
  let knowsInbox = stored !== null;
  let pageEnd = '';

  function sift(notifications: Notification[]): Notification[] {
    const untold = notifications.filter(({ id }) => !ids.includes(id));
    ids = [...new Set([...notifications.map(({ id }) => id), ...ids])].slice(0, REMEMBERED);
    storage.setItem(storageKey(userId), JSON.stringify(ids)).catch(console.warn);
    return untold.filter(({ read }) => !read).reverse();
  }

  return {
    siftMessage: (notification) => sift([notification]),
    siftInbox(newestFirst) {
      // When an offer leaves the page, an old notification moves up into it.
      const news = sift(newestFirst).filter(({ at }) => at >= pageEnd);
      pageEnd = newestFirst.at(-1)?.at ?? '';
      if (knowsInbox) return news;
      // What came before the first sign-in on this phone is history, and the bell counts it.
      knowsInbox = true;
      return [];
    },
  };
}
