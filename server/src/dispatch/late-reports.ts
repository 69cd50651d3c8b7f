import { formatMoney, formatOrderNumber, type LateReport, type StageReport } from '@frostlane/core';
import { eraseAgain } from '../deletion/erase';
import { amendOrder } from '../orders/lock';
import { announce, STAFF } from '../realtime/announce';
import type { Context, Work } from '../services';
import { openTicket } from '../support/tickets';
import type { HeldJob } from './held-job';
import { storeSignature } from './signatures';

/** Stores a stage that can no longer move the order, and tells staff of anything that they must settle. */
export async function keepLateReport(work: Work, job: HeldJob, report: StageReport, at: Date): Promise<void> {
  const { status, recipientName, cashCollected, signature } = report;
  const orderId = job.order.id;
  const onTimeline = await work.db
    .selectFrom('statusEvents')
    .select('id')
    .where((event) => event.and({ orderId, status, byUserId: job.driver.id }))
    .executeTakeFirst();
  if (onTimeline) return;

  const proof = { recipientName, cashCollected, signature: signature ? JSON.stringify(signature) : null };
  const stored = await work.db
    .insertInto('lateReports')
    .values({
      orderId,
      driverId: job.driver.id,
      status,
      at,
      receivedAt: work.now,
      ...(status === 'delivered' && proof),
    })
    .onConflict((repeat) => repeat.doNothing())
    .returning('serial')
    .executeTakeFirst();
  if (!stored) return;

  await eraseAgain(work, { orderId });
  announce(work, [STAFF], 'changed', { record: 'order', id: orderId });
  if (job.lost && status !== 'at_pickup') await raiseStrayCargo(work, job);
  if (job.lost || status !== 'delivered') return;
  await signRecord(work, job, report);
  await raiseCashMismatch(work, job, cashCollected ?? undefined);
}

/** Staff had no signature when they finished this delivery. It goes under the name of whoever signed. */
async function signRecord(work: Work, { order }: HeldJob, report: StageReport): Promise<void> {
  if (!(await storeSignature(work, order.id, report.signature))) return;
  await amendOrder(work, order, { recipientName: report.recipientName ?? order.recipientName });
}

async function raiseStrayCargo(work: Work, { order, driver }: HeldJob): Promise<void> {
  const reports = await listLateReports(work, order.id);
  const loaded = reports.filter(({ driverId, status }) => driverId === driver.id && status !== 'at_pickup');
  if (loaded.length > 1) return;
  const fate = order.status === 'cancelled' ? 'cancelled' : 'reassigned';
  await openTicket(work, driver.id, {
    subject: `${formatOrderNumber(order.serial)} was ${fate}, but its cargo was loaded`,
    message: `The driver went on with the cargo before hearing that the job was ${fate}. Their reports are stored with the order.`,
    orderId: order.id,
    urgent: true,
  });
}

/** Staff finished this delivery without hearing from the driver's phone, and may have guessed wrong. */
async function raiseCashMismatch(work: Work, { order, driver }: HeldJob, collected?: boolean): Promise<void> {
  const receipt = await work.db
    .selectFrom('cashReceipts')
    .select('amount')
    .where('orderId', '=', order.id)
    .executeTakeFirst();
  if (!receipt || collected === undefined || collected === (receipt.amount !== null)) return;
  const amount = formatMoney(order.priceQuote, order.currency);
  await openTicket(work, driver.id, {
    subject: `Check the cash for ${formatOrderNumber(order.serial)}`,
    message: `The driver reports that ${amount} was ${collected ? 'collected' : 'not received'}. Staff recorded the opposite when they finished the delivery.`,
    orderId: order.id,
  });
}

export async function listLateReports({ db }: Context, orderId: string): Promise<LateReport[]> {
  const reports = await db
    .selectFrom('lateReports')
    .innerJoin('users', 'users.id', 'lateReports.driverId')
    .select([
      'driverId',
      'name as driverName',
      'status',
      'at',
      'receivedAt',
      'recipientName',
      'cashCollected',
    ])
    .where('orderId', '=', orderId)
    .orderBy('lateReports.serial')
    .execute();
  return reports.map((row) => ({
    ...row,
    at: row.at.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
  }));
}
