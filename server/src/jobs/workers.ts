import { EventEmitter } from 'node:events';
import { runTaskList, type TaskList, type WorkerEvents, type WorkerPoolOptions } from 'graphile-worker';
import type pg from 'pg';
import { limitSilence } from '../db/pool';
import { contextOf, type Services } from '../services';
import { ABANDONED_AFTER_MS, freeAbandonedJobs } from './exactly-once';

export const JOBS_AT_ONCE = 3;

export interface Queue extends WorkerPoolOptions {
  pgPool: pg.Pool;
  taskList: TaskList;
}

/** Runs jobs as they fall due. Resolves to a function that waits for those under way, and stops. */
export async function startWorkers(services: Services, queue: Queue): Promise<() => Promise<void>> {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({ client }) => limitSilence(client, 0));
  // By a database clock that is ahead, a timer would run early, find nothing due and be gone.
  const options = { ...queue, events, concurrency: JOBS_AT_ONCE, useNodeTime: true };
  const workers = runTaskList(options, queue.taskList, queue.pgPool);
  // Workers whose very first look at the queue fails never recover, so that must stop the start.
  await new Promise((resolve, reject) => {
    events.once('worker:getJob:empty', resolve).once('job:start', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });

  const watch = setInterval(() => {
    freeAbandonedJobs(contextOf(services)).catch((error: unknown) =>
      services.log.warn({ err: error }, 'Abandoned jobs could not be freed'),
    );
  }, ABANDONED_AFTER_MS);

  return async () => {
    clearInterval(watch);
    await workers.gracefulShutdown();
  };
}
