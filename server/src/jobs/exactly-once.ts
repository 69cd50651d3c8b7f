import { DAY, HOUR, SECOND } from '@frostlane/core';
import type { Job as QueuedJob } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context, Work } from '../services';
import type { RecurringJob } from './recurring';

export const ABANDONED_AFTER_MS = 3 * SECOND;

/**
 * The queue strikes a job off only after its transaction, so a crash in between would run it again. This
 * record commits with the job's work instead. False if the work has been done.
 */
export async function claimJob({ db, now }: Work, { id, revision }: QueuedJob): Promise<boolean> {
  // Shows other processes that the job is being worked on, for exactly as long as that is true.
  await sql`select pg_advisory_xact_lock(${id})`.execute(db);
  const claim = await db
    .insertInto('finishedJobs')
    .values({ id, revision, at: now })
    .onConflict((done) => done.doNothing())
    .returning('id')
    .executeTakeFirst();
  return claim !== undefined;
}

/**
 * The queue would leave a job locked for four hours when its process dies or loses the database. This also
 * frees that process's other jobs, which `claimJob` keeps from running twice.
 */
export async function freeAbandonedJobs({ db, now }: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where case when locked_at < ${new Date(+now - ABANDONED_AFTER_MS)} then pg_try_advisory_xact_lock(id) end
    having count(*) > 0
  `.execute(db);
}

export const FORGET_FINISHED_JOBS: RecurringJob = { name: 'forget_finished_jobs', everyMs: HOUR };

export async function forgetFinishedJobs({ db, now }: Work): Promise<void> {
  await sql`
    delete from finished_jobs
    where at < ${new Date(+now - DAY)} and id not in (select id from graphile_worker.jobs)
  `.execute(db);
}
