import {
  formatKm,
  formatMoney,
  type Offer,
  offerEndsAt,
  type Page,
  type PageQuery,
  words,
} from '@frostlane/core';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import { newestFirst } from '../db/page';
import { notify } from '../notifications/notify';
import { lockOrder } from '../orders/lock';
import { moveOrder } from '../orders/move';
import { selectSummaries, toSummary } from '../orders/view';
import type { Context, Work } from '../services';
import type { AboutOrder } from './jobs';
import { offeredDrivers, selectOffered } from './matching';
import { loadClashFinder } from './workload';

export async function listOffers(context: Context, driver: Caller, page: PageQuery): Promise<Page<Offer>> {
  const findClash = await loadClashFinder(context, [driver.id]);
  const offered = selectOffered(context)
    .select('orders.id')
    .where('userId', '=', driver.id)
    .where('status', '=', 'requested');
  // An array is worked out once. Open orders are so few in a long history that the planner may expect
  // none, and would then work out a subquery again for each.
  const offers = selectSummaries(context.db)
    .where('orders.status', '=', 'requested')
    .where('orders.id', '=', sql<string>`any(array${offered})`);
  return newestFirst(offers, 'orders.serial', page, (row) => ({
    ...toSummary(row, driver),
    clash: findClash(driver.id, row),
  }));
}

/** Drivers who are too busy to take the job are not disturbed. */
export async function notifyOfOffer(work: Work, { orderId }: AboutOrder): Promise<void> {
  const order = await lockOrder(work, orderId);
  if (order.status !== 'requested') return;
  const drivers = await offeredDrivers(work, orderId);
  const findClash = await loadClashFinder(work, drivers);
  const free = drivers.filter((driverId) => !findClash(driverId, order));
  const route = `${order.pickup.label} to ${order.dropoff.label}`;
  await notify(work, free, {
    kind: 'offer',
    title: `New job for ${formatMoney(order.driverFee, order.currency)}`,
    body: `${route} · ${formatKm(Number(order.distanceKm))} · ${words.tempClass[order.tempClass]}`,
    orderId,
  });
}

export async function endOffer(work: Work, { orderId }: AboutOrder): Promise<void> {
  const order = await lockOrder(work, orderId);
  if (order.status !== 'requested' || !order.offeredAt) return;
  if (offerEndsAt(order.scheduledAt, order.offeredAt) > work.now) return;
  await moveOrder(work, order, { to: 'unassigned', by: 'timer' });
}
