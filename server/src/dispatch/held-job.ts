import { type JOB_LOST_CODES, onServerClock, type PhoneStamp } from '@frostlane/core';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Caller } from '../auth/sessions';
import { conflict, notFound, type Refusal } from '../http/problems';
import { type LockedOrder, lockOrder } from '../orders/lock';
import type { Work } from '../services';

/** An order as it stands with one driver, who has it or once had it. */
export interface HeldJob {
  order: LockedOrder;
  driver: Caller;
  /** Null if this driver can have nothing to report: they never set off, or gave the job up. */
  startedAt: Date | null;
  handedBack: boolean;
  /** What to tell a driver whose job it no longer is. */
  lost: Refusal | null;
}

const jobLost = (code: (typeof JOB_LOST_CODES)[number], message: string): Refusal => conflict(code, message);

export const jobCancelled = (): Refusal => jobLost('job_cancelled', 'This job was cancelled');

export async function lockHeldJob(work: Work, orderId: string, driver: Caller): Promise<HeldJob> {
  const order = await lockOrder(work, orderId);
  const cancelled = order.status === 'cancelled' ? jobCancelled() : null;
  if (order.driverId === driver.id) {
    return { order, driver, startedAt: order.startedAt, handedBack: false, lost: cancelled };
  }

  const { startedAt, handedBack } = await work.db
    .selectFrom('formerDrivers')
    .select(['startedAt', 'handedBack'])
    .where((former) => former.and({ orderId, driverId: driver.id }))
    .executeTakeFirstOrThrow(() => notFound('order'));
  const lost = cancelled ?? jobLost('job_reassigned', 'This job is no longer assigned to you');
  return { order, driver, startedAt: handedBack ? null : startedAt, handedBack, lost };
}

export function requireStarted({ startedAt, lost }: HeldJob): Date {
  if (!startedAt) throw lost ?? conflict('not_started', 'Start this job first');
  return startedAt;
}

/**
 * When a queued action happened: on the server's clock, between the driver's step before it and now.
 * What others did to the order meanwhile sets no bound, since the driver did not know of it.
 */
export async function timeOfReport({ db, now }: Work, job: HeldJob, stamp: PhoneStamp): Promise<Date> {
  const { order, driver } = job;
  const steps = await db
    .selectFrom('statusEvents')
    .select(['status', 'at'])
    .where((event) => event.and({ orderId: order.id, byUserId: driver.id }))
    .unionAll(
      db
        .selectFrom('lateReports')
        .select(['status', 'at'])
        .where((report) => report.and({ orderId: order.id, driverId: driver.id })),
    )
    .execute();
  const earlier = steps.filter(({ status }) => status !== 'delivered').map(({ at }) => at);
  return max([min([onServerClock(stamp, now), now]), requireStarted(job), ...earlier]);
}
