import { formatOrderNumber, isLoaded, type Ticket } from '@frostlane/core';
import { conflict } from '../http/problems';
import { moveOrder } from '../orders/move';
import type { Work } from '../services';
import { openTicket } from '../support/tickets';
import { neverOfferAgain } from './accept';
import { type HeldJob, requireStarted } from './held-job';

export async function handBack(
  work: Work,
  { order, driver, handedBack, lost }: HeldJob,
  reason: string,
): Promise<void> {
  if (handedBack) return;
  if (lost) throw lost;
  if (isLoaded(order.status)) throw conflict('loaded', 'The cargo is on board. Report a problem instead');
  await neverOfferAgain(work, order.id, driver.id);
  await moveOrder(work, order, { to: 'requested', by: driver, note: reason });
}

/** Also open to a driver who has lost the job, since the cargo may still be in their vehicle. */
export function reportProblem(work: Work, job: HeldJob, message: string): Promise<Ticket> {
  const { order, driver } = job;
  requireStarted(job);
  return openTicket(work, driver.id, {
    subject: `Problem with ${formatOrderNumber(order.serial)}`,
    message,
    orderId: order.id,
    urgent: order.status !== 'delivered',
  });
}
