import { Logger } from 'graphile-worker';

/** Passes on the worker's errors, and drops its running commentary. */
export function workerLogger(report: (message: string) => void): Logger {
  return new Logger(() => (level, message) => {
    if (level === 'error') report(message);
  });
}
