import { z } from 'zod';
import type { Work } from '../services';
import { type Job, schedule } from './job';

/** Work that one of the processes does once in each period, such as deleting what has expired. */
export interface RecurringJob {
  name: string;
  everyMs: number;
}

/** A handler that did only a part, to keep its transaction short, answers `more` and is run again. */
export type RecurringHandler = (work: Work) => Promise<'more' | void>;

/** Periods are counted from 1970, so every process means the same one. */
export const turnOf = ({ name }: RecurringJob): Job<{ period: number }> => ({
  name,
  payload: z.object({ period: z.number() }),
});

export async function scheduleNextTurn(work: Work, job: RecurringJob, lastPeriod = 0): Promise<void> {
  const period = Math.max(lastPeriod, Math.floor(work.now.getTime() / job.everyMs)) + 1;
  await schedule(work, turnOf(job), { period }, new Date(period * job.everyMs), `${job.name}:${period}`);
}
