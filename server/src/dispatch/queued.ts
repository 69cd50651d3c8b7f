import type { Order } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { viewOrder } from '../orders/view';
import { type Context, transact, type Work } from '../services';
import { type HeldJob, lockHeldJob } from './held-job';

interface QueuedCall<Report> {
  caller: Caller;
  params: { id: string };
  body: Report;
}

/**
 * Serves an action from a phone's offline queue. Unlike `api.write`, it commits before it tells a driver
 * that the job is lost, so their report is kept. `record` knows a repeat by its content, with no key.
 */
export function fromQueue<Report>(record: (work: Work, job: HeldJob, report: Report) => Promise<void>) {
  return async (context: Context, { caller, params, body }: QueuedCall<Report>): Promise<Order> => {
    const answer = await transact(context, async (work) => {
      const job = await lockHeldJob(work, params.id, caller);
      await record(work, job, body);
      return job.lost ?? viewOrder(work, params.id, caller);
    });
    if (answer instanceof Error) throw answer;
    return answer;
  };
}
