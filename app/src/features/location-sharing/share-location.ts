import { createSelector } from '@reduxjs/toolkit';
import { watch } from '../../store/store';
import type { Feature } from '../session';
import { selectActiveJob, selectQueueRestored } from '../stage-queue';
import { keepSharing } from './keep-sharing';
import { reportFixes } from './reporter';

/** Undefined until the phone has read what it stored, and null with no job. */
const selectJobId = createSelector([selectQueueRestored, selectActiveJob], (restored, job) =>
  restored ? (job?.id ?? null) : undefined,
);

/** Shares the driver's location for as long as they have an active job. */
export const shareLocation: Feature = (session) => {
  const reporter = reportFixes(session.device);
  let leaveJob: (() => void) | undefined;

  const unwatch = watch(session.store, selectJobId, (jobId) => {
    leaveJob?.();
    leaveJob = jobId ? keepSharing(session, reporter, jobId) : undefined;
    if (jobId === null) reporter.stop().catch(console.warn);
  });

  async function stopIfSignedOut(): Promise<void> {
    if (!(await session.device.tokenStore.read())) await reporter.stop();
  }

  return () => {
    unwatch();
    leaveJob?.();
    // Android also takes the screens down when the app is swiped away, and then the job goes on.
    stopIfSignedOut().catch(console.warn);
  };
};
