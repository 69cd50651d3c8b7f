import { tz } from '@date-fns/tz';
import { formatOrderNumber, isUpcomingJob } from '@frostlane/core';
import { format } from 'date-fns/format';
import type { Caller } from '../auth/sessions';
import { conflict } from '../http/problems';
import { notify } from '../notifications/notify';
import { amendOrder, lockOrder } from '../orders/lock';
import { moveOrder } from '../orders/move';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import { lockDriver } from '../users/users';
import { requireGoodStanding, storeOnline } from './availability';
import { lockHeldJob } from './held-job';
import type { AboutOrder } from './jobs';
import { finishFirst, openJobsOf } from './workload';

export async function startJob(work: Work, orderId: string, caller: Caller): Promise<void> {
  const driver = await lockDriver(work, caller.id);
  const { order, lost } = await lockHeldJob(work, orderId, caller);
  if (lost) throw lost;
  if (order.startedAt) return;

  requireGoodStanding(work, driver);
  const jobs = await openJobsOf(work, caller.id);
  const ahead = jobs.find((job) => job.startedAt ?? job.scheduledAt < order.scheduledAt);
  if (ahead) {
    const { code, message } = finishFirst(ahead);
    throw conflict(code, message);
  }

  if (!driver.online) await storeOnline(work, caller.id, true);
  await amendOrder(work, order, { startedAt: work.now });
  announce(work, [caller.id], 'changed', { record: 'offers' });
  await notify(work, [order.customerId], {
    kind: 'reminder',
    title: 'Your driver has set off',
    body: `You can now follow ${formatOrderNumber(order.serial)} on the map.`,
    orderId,
  });
}

export async function remindOfJob(work: Work, { orderId }: AboutOrder): Promise<void> {
  const order = await lockOrder(work, orderId);
  if (!order.driverId || !isUpcomingJob(order) || order.scheduledAt <= work.now) return;
  const time = format(order.scheduledAt, 'HH:mm', { in: tz(work.settings.TIME_ZONE) });
  await notify(work, [order.driverId], {
    kind: 'reminder',
    title: `Pickup at ${time}`,
    body: `${formatOrderNumber(order.serial)} from ${order.pickup.label}. Tap Start before then to keep the job.`,
    orderId,
  });
}

export async function releaseUnstarted(work: Work, { orderId }: AboutOrder): Promise<void> {
  const order = await lockOrder(work, orderId);
  if (!isUpcomingJob(order) || order.scheduledAt > work.now) return;
  await moveOrder(work, order, { to: 'requested', by: 'timer', note: 'Not started by the pickup time' });
}
