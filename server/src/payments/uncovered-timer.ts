import { idParams, UNCOVERED_GRACE_MS } from '@frostlane/core';
import { type Job, schedule } from '../jobs/job';
import type { LockedOrder } from '../orders/lock';
import type { Work } from '../services';

export const CANCEL_UNCOVERED: Job<{ id: string }> = { name: 'cancel_uncovered', payload: idParams };

export const coverDeadline = (order: LockedOrder): Date =>
  new Date(order.scheduledAt.getTime() + UNCOVERED_GRACE_MS);

export function startUncoveredTimer(work: Work, order: LockedOrder): Promise<void> {
  return schedule(work, CANCEL_UNCOVERED, { id: order.id }, coverDeadline(order));
}
