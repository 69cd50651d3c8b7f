import { formatOrderNumber } from '@frostlane/core';
import type { Moved } from '../orders/move';
import type { Work } from '../services';
import { customerNews } from './customer-news';
import { driverNews } from './driver-news';
import type { News } from './news';
import { notify } from './notify';

/** The customer hears of every move. The driver hears of those that someone else made. */
export async function notifyOfMove(work: Work, moved: Moved): Promise<void> {
  const { before, order, actor } = moved;

  function tell(userId: string, { sentences = [], ...news }: News): Promise<void> {
    const body = [`${formatOrderNumber(order.serial)} to ${order.dropoff.label}`, ...sentences]
      .flatMap((sentence) => (sentence ? sentence.replace(/(?<![.!?…])$/, '.') : []))
      .join(' ');
    return notify(work, [userId], { ...news, kind: 'status', body, orderId: order.id });
  }

  // An offer that can no longer be taken would only clutter the drivers' inboxes.
  if (before?.status === 'requested') {
    await work.db
      .deleteFrom('notifications')
      .where('orderId', '=', order.id)
      .where('kind', '=', 'offer')
      .execute();
  }

  await tell(order.customerId, await customerNews(work, moved));

  const driverId = order.driverId ?? before?.driverId;
  const news = actor !== 'driver' && driverNews(moved);
  if (driverId && news) await tell(driverId, news);
}
