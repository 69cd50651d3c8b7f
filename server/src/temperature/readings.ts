import {
  formatOrderNumber,
  formatTemperature,
  judgeTemperature,
  type ReadingReport,
  words,
} from '@frostlane/core';
import { type HeldJob, timeOfReport } from '../dispatch/held-job';
import { conflict } from '../http/problems';
import { notify } from '../notifications/notify';
import { announceOrder, type LockedOrder, updateOrder } from '../orders/lock';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import { openAlert } from './open-alerts';

/** Ten days of half-hourly readings. Every view of an order carries them all. */
const MAX_READINGS = 500;

export async function addReading(work: Work, job: HeldJob, report: ReadingReport): Promise<void> {
  const { order } = job;
  const { valueC } = report;
  const at = await timeOfReport(work, job, report);
  const phoneTime = new Date(report.at);

  const stored = await work.db
    .selectFrom('tempReadings')
    .select((reading) => reading.and({ phoneTime, valueC: String(valueC) }).as('same'))
    .where('orderId', '=', order.id)
    .execute();
  if (stored.some(({ same }) => same)) return;
  if (stored.length >= MAX_READINGS) {
    throw conflict('too_many_readings', `An order takes ${MAX_READINGS} readings at most`);
  }
  if (order.status === 'delivered' && order.finishedAt && at > order.finishedAt) {
    throw job.lost ?? conflict('job_finished', 'This load was delivered before that reading was taken');
  }

  await work.db
    .insertInto('tempReadings')
    .values({ orderId: order.id, valueC: String(valueC), at, phoneTime, receivedAt: work.now })
    .execute();
  announceOrder(work, order);
  await alertIfOutOfRange(work, order, valueC, at);
}

async function alertIfOutOfRange(work: Work, order: LockedOrder, valueC: number, at: Date): Promise<void> {
  const { id: orderId, customerId, tempClass } = order;
  const verdict = judgeTemperature(tempClass, valueC);
  if (verdict === 'in_range') return;

  await updateOrder(work, order, { flagged: true });
  await openAlert(work, order, valueC, at);
  announce(work, [customerId, STAFF], 'temp_alert', { orderId, valueC, at: at.toISOString() });
  await notify(work, [customerId], {
    kind: 'temp_alert',
    title: `Your load is too ${verdict === 'too_warm' ? 'warm' : 'cold'}: ${formatTemperature(valueC)}`,
    body: `${formatOrderNumber(order.serial)} to ${order.dropoff.label} should be at ${words.tempRange[tempClass]}.`,
    orderId,
    urgent: true,
  });
}
