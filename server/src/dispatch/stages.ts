import { onServerClock, type StageReport } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { lockOwnOrder, type OrderChanges } from '../orders/lock';
import { moveOrder } from '../orders/move';
import type { Work } from '../services';

export async function reportStage(
  work: Work,
  orderId: string,
  driver: Caller,
  report: StageReport,
): Promise<void> {
  const order = await lockOwnOrder(work, orderId, driver);
  if (order.status === report.status) return;

  const delivery: OrderChanges = {
    recipientName: report.recipientName,
    ...(order.paymentMethod === 'cash' && report.cashCollected && { paymentStatus: 'paid' }),
  };
  await moveOrder(work, order, {
    to: report.status,
    by: driver,
    at: onServerClock(report, work.now),
    changes: report.status === 'delivered' ? delivery : {},
  });
}
