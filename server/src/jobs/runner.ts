import { MINUTE } from '@frostlane/core';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { openPool } from '../db/pool';
import { type Services, transact, type Work } from '../services';
import { claimJob, FORGET_FINISHED_JOBS, forgetFinishedJobs } from './exactly-once';
import { type Job, schedule } from './job';
import { workerLogger } from './logger';
import { type RecurringHandler, type RecurringJob, scheduleNextTurn, turnOf } from './recurring';
import { JOBS_AT_ONCE, type Queue, startWorkers } from './workers';

type Handler<Payload> = (work: Work, payload: Payload) => Promise<void>;

export interface JobRunner {
  /** The handler runs in one transaction, which commits once. If it throws, it is tried again with growing pauses. */
  handle<Payload>(job: Job<Payload>, handler: Handler<Payload>): void;
  repeat(job: RecurringJob, handler: RecurringHandler): void;
  /** Makes sure that each recurring job has a next turn. */
  scheduleRecurring(): Promise<void>;
  /** Runs jobs as they fall due, until stopped. */
  start(): Promise<void>;
  /** Runs what is due by the server's clock, once. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Jobs have connections of their own, so that they and requests can't starve each other. Two serve the queue itself. */
const POOL_LIMITS = { connections: JOBS_AT_ONCE + 2, patienceMs: 5 * MINUTE };

export function createJobRunner(shared: Services): JobRunner {
  const warn = (error: Error): void => shared.log.warn({ err: error }, 'The job queue was interrupted');
  const { db, pool } = openPool(shared.settings.DATABASE_URL, POOL_LIMITS, warn);
  const services = { ...shared, db };
  const queue: Queue = { pgPool: pool, taskList: {}, logger: workerLogger(warn), noHandleSignals: true };
  const recurring: RecurringJob[] = [];
  let stopWorkers: (() => Promise<void>) | undefined;

  function register<Payload>(job: Job<Payload>, handler: Handler<Payload>, first?: Handler<Payload>): void {
    queue.taskList[job.name] = async (stored, { job: queued }) => {
      const log = services.log.child({ job: job.name, jobId: queued.id });
      try {
        const payload = job.payload.parse(stored);
        if (first) await transact(services, (work) => first(work, payload));
        await transact({ ...services, log }, async (work) => {
          if (await claimJob(work, queued)) await handler(work, payload);
        });
      } catch (error) {
        log.error({ err: error, attempt: queued.attempts }, 'Job failed');
        throw error;
      }
    };
  }

  function repeat(job: RecurringJob, handler: RecurringHandler): void {
    recurring.push(job);
    register(
      turnOf(job),
      async (work, turn) => {
        if ((await handler(work)) === 'more') await schedule(work, turnOf(job), turn);
      },
      // On its own, so that a turn that fails does not end the series.
      (work, { period }) => scheduleNextTurn(work, job, period),
    );
  }
  repeat(FORGET_FINISHED_JOBS, forgetFinishedJobs);

  return {
    handle: register,
    repeat,
    scheduleRecurring: () =>
      transact(shared, async (work) => {
        for (const job of recurring) await scheduleNextTurn(work, job);
      }),
    async start() {
      stopWorkers = await startWorkers(services, queue);
    },
    async runDue() {
      await sql`
        select from graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs where run_at <= ${services.clock.now()}),
          run_at => now()
        )
      `.execute(db);
      await runOnce(queue);
    },
    async stop() {
      await stopWorkers?.();
      stopWorkers = undefined;
      if (!pool.ending) await pool.end();
    },
  };
}
