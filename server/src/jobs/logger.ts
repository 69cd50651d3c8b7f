import { Logger } from 'graphile-worker';

/** Passes on the worker's own errors. A job's failure is logged where the job runs. */
export function workerLogger(report: (error: Error) => void): Logger {
  return new Logger(() => (level, message, meta) => {
    if (level === 'error' && !meta?.failure) report(new Error(message));
  });
}
