import { isActiveJob, type Order } from '@frostlane/core';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { rootReducer } from '../../store/store';
import { applyWaiting } from './apply-waiting';
import { EMPTY_RECORD, type JobAlert, type QueuedAction, type QueueRecord } from './record';

const slice = createSlice({
  name: 'stageQueue',
  initialState: { ...EMPTY_RECORD, restored: false },
  reducers: { recordShown: (_, { payload }: PayloadAction<QueueRecord>) => ({ ...payload, restored: true }) },
  selectors: {
    selectQueueRestored: (state) => state.restored,
    selectJob: (state) => state.job,
    selectWaiting: (state) => state.waiting,
    selectAlert: (state) => state.alerts[0],
    selectStartedId: (state) => state.held.find(isActiveJob)?.id,
  },
}).injectInto(rootReducer);

export const { recordShown } = slice.actions;
export const { selectJob, selectQueueRestored, selectStartedId, selectWaiting } = slice.selectors;

/** The job under way as the driver knows it: what the server last said, plus what waits to be sent. */
export const selectActiveJob = createSelector([selectJob, selectWaiting], (job, waiting): Order | null => {
  const known = job && applyWaiting(job, waiting);
  return known && isActiveJob(known) ? known : null;
});

export const useActiveJob = (): Order | null => useSelector(selectActiveJob);
export const useWaiting = (): QueuedAction[] => useSelector(selectWaiting);
export const useWaitingCount = (): number => useWaiting().length;

/** The oldest news that the driver has not yet acknowledged. */
export const useJobAlert = (): JobAlert | undefined => useSelector(slice.selectors.selectAlert);

/** A job that is known to be under way, while its details have yet to arrive. */
export function useAwaitedJobId(): string | undefined {
  const id = useSelector(selectStartedId);
  return useSelector(selectJob)?.id === id ? undefined : id;
}
