import { type Clash, formatOrderNumber, jobsOverlap, type JobTimes, startsOnAccept } from '@frostlane/core';
import { sql } from 'kysely';
import type { Context } from '../services';

interface OpenJob extends JobTimes {
  id: string;
  serial: number;
}

const selectOpenJobs = ({ db }: Context) =>
  db
    .selectFrom('orders')
    .select(['id', 'serial', 'driverId', 'scheduledAt', 'startedAt', 'durationMin'])
    .where('finishedAt', 'is', null)
    .orderBy('scheduledAt');

/** A driver's active and upcoming jobs, soonest first. */
export function openJobsOf(context: Context, driverId: string): Promise<OpenJob[]> {
  return selectOpenJobs(context).where('driverId', '=', driverId).execute();
}

export async function hasActiveJob(context: Context, driverId: string): Promise<boolean> {
  return (await openJobsOf(context, driverId)).some((job) => job.startedAt);
}

export const finishFirst = (job: OpenJob): Clash => ({
  code: 'job_active',
  message: `${formatOrderNumber(job.serial)} must be finished first`,
});

type FindClash = (driverId: string, order: Omit<OpenJob, 'startedAt'>) => Clash | null;

/** Reads these drivers' jobs once, to tell of any order what keeps one of them from taking it. */
export async function loadClashFinder(context: Context, driverIds: string[]): Promise<FindClash> {
  const { now } = context;
  const jobsByDriver = new Map<string | null, OpenJob[]>(driverIds.map((id) => [id, []]));
  const jobs = await selectOpenJobs(context)
    .where('driverId', '=', sql<string>`any(${driverIds})`)
    .execute();
  for (const job of jobs) jobsByDriver.get(job.driverId)?.push(job);

  return (driverId, order) => {
    const held = jobsByDriver.get(driverId) ?? [];
    const wanted = { ...order, startedAt: startsOnAccept(order.scheduledAt, now) ? now : null };
    const active = wanted.startedAt && held.find((job) => job.startedAt);
    if (active) return finishFirst(active);
    const other = held.find((job) => jobsOverlap(job, wanted, now));
    return other
      ? { code: 'overlap', message: `The time overlaps ${formatOrderNumber(other.serial)}` }
      : null;
  };
}
