import { run, type Runner, runOnce, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import { type Services, transact, type Work } from '../services';
import { type Job, schedule } from './job';
import { workerLogger } from './logger';
import { type RecurringHandler, type RecurringJob, scheduleNextTurn, turnOf } from './recurring';

export interface JobRunner {
  /** The handler runs in one transaction. If it throws, it is tried again with growing pauses. */
  handle<Payload>(job: Job<Payload>, handler: (work: Work, payload: Payload) => Promise<void>): void;
  repeat(job: RecurringJob, handler: RecurringHandler): void;
  /** Makes sure that each recurring job has a next turn. */
  scheduleRecurring(): Promise<void>;
  /** Runs jobs as they fall due, until stopped. */
  start(): Promise<void>;
  /** Runs what is due by the server's clock, once. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobRunner(services: Services, pgPool: pg.Pool): JobRunner {
  const taskList: TaskList = {};
  const logger = workerLogger((message) => services.log.error(message));
  const options = { pgPool, taskList, logger, noHandleSignals: true };
  const recurring: RecurringJob[] = [];
  let runner: Runner | undefined;

  return {
    handle(job, handler) {
      taskList[job.name] = (payload) =>
        transact(services, (work) => handler(work, job.payload.parse(payload)));
    },
    repeat(job, handler) {
      const turn = turnOf(job);
      recurring.push(job);
      taskList[job.name] = async (payload) => {
        const { period } = turn.payload.parse(payload);
        // On its own, so that a turn that fails does not end the series.
        await transact(services, (work) => scheduleNextTurn(work, job, period));
        await transact(services, async (work) => {
          if ((await handler(work)) === 'more') await schedule(work, turn, { period });
        });
      };
    },
    scheduleRecurring: () =>
      transact(services, async (work) => {
        for (const job of recurring) await scheduleNextTurn(work, job);
      }),
    async start() {
      runner = await run({ ...options, concurrency: 3, parsedCronItems: [] });
    },
    async runDue() {
      await sql`
        select from graphile_worker.reschedule_jobs(
          array(select id from graphile_worker.jobs where run_at <= ${services.clock.now()}),
          run_at => now()
        )
      `.execute(services.db);
      await runOnce(options);
    },
    stop: async () => runner?.stop(),
  };
}
