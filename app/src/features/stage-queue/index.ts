export { forgetQueue, type JobAlert, type QueuedAction, type Report } from './record';
export { runStageQueue, sendWaiting, useStageQueue } from './run-queue';
export {
  selectActiveJob,
  selectQueueRestored,
  useActiveJob,
  useAwaitedJobId,
  useJobAlert,
  useWaiting,
  useWaitingCount,
} from './slice';
