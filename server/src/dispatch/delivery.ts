import {
  collectsCash,
  type Delivery,
  formatMoney,
  formatOrderNumber,
  type StageReport,
} from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { conflict, invalid } from '../http/problems';
import { type LockedOrder, lockOrder } from '../orders/lock';
import { type Move, moveOrder } from '../orders/move';
import type { Work } from '../services';
import { openTicket } from '../support/tickets';
import { storeSignature } from './signatures';

type Proof = Pick<StageReport, 'recipientName' | 'cashCollected' | 'signature'>;

/** Ends a job with its recipient, signature and cash, whether the driver or staff report them. */
export async function deliver(
  work: Work,
  before: LockedOrder,
  { recipientName, cashCollected, signature }: Proof,
  move: Omit<Move, 'to'>,
): Promise<LockedOrder> {
  const cashDue = collectsCash(before);
  const order = await moveOrder(work, before, {
    ...move,
    to: 'delivered',
    changes: { ...move.changes, recipientName, ...(cashDue && cashCollected && { paymentStatus: 'paid' }) },
  });
  if (cashDue) await recordCash(work, order, cashCollected);
  await storeSignature(work, order.id, signature);
  return order;
}

/** Silence is never taken for payment. */
async function recordCash(work: Work, order: LockedOrder, collected?: boolean | null): Promise<void> {
  const price = formatMoney(order.priceQuote, order.currency);
  await work.db
    .insertInto('cashReceipts')
    .values({ orderId: order.id, amount: collected ? order.priceQuote : null })
    .execute();
  if (collected || !order.driverId) return;
  await openTicket(work, order.driverId, {
    subject: `Cash not received for ${formatOrderNumber(order.serial)}`,
    message: `The load was delivered, but the ${price} due in cash was not ${collected === false ? 'paid' : 'confirmed'}.`,
    orderId: order.id,
  });
}

/** The last word of whoever had the cargo. Only a cancelled order can pass to a driver who had lost it. */
const selectLastLoadedReport = ({ db }: Work, order: LockedOrder) =>
  db
    .selectFrom('lateReports')
    .select(['driverId', 'status', 'at', 'signature'])
    .where('orderId', '=', order.id)
    .where('status', '!=', 'at_pickup')
    .$if(order.status !== 'cancelled', (reports) => reports.where('driverId', '=', order.driverId))
    .orderBy('serial', 'desc');

/**
 * Staff finish a job for a driver whose phone died, or turn a cancellation into a charged delivery.
 * A delivery that the driver reported too late lends its time and signature.
 */
export async function finishDelivery(
  work: Work,
  orderId: string,
  staff: Caller,
  { note, ...delivery }: Delivery & { note?: string | null },
): Promise<LockedOrder> {
  const order = await lockOrder(work, orderId);
  const report = await selectLastLoadedReport(work, order).executeTakeFirst();
  if (!order.startedAt && !report) throw conflict('not_started', 'No driver has set off with this order');
  if (collectsCash(order) && delivery.cashCollected === undefined) {
    const price = formatMoney(order.priceQuote, order.currency);
    throw invalid('cashCollected', `Say whether the ${price} in cash was collected`);
  }

  const changes =
    report && report.driverId !== order.driverId
      ? await work.db
          .selectFrom('formerDrivers')
          .select(['driverId', 'vehiclePlate', 'startedAt'])
          .where((former) => former.and({ orderId, driverId: report.driverId }))
          .executeTakeFirstOrThrow()
      : {};
  const at = report?.status === 'delivered' ? report.at : work.now;
  const move = { by: staff, at, note: note ?? 'Recorded by staff', changes };
  return deliver(work, order, { ...delivery, signature: report?.signature }, move);
}
