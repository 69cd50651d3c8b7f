import type { Notification } from '@frostlane/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { rootReducer } from '../../store/store';

/** `postponed` is "Not now" on the app's own page, and `refused` a no to the system's question. */
export type PushAccess = 'unasked' | 'postponed' | 'granted' | 'refused';

interface State {
  /** What the banner stands for, oldest first. */
  arrivals: Notification[];
  /** Missing with no channel, and until the stored choice is read. */
  push?: PushAccess;
}

const slice = createSlice({
  name: 'notifications',
  initialState: (): State => ({ arrivals: [] }),
  reducers: {
    arrived: (state, { payload }: PayloadAction<Notification[]>) => void state.arrivals.push(...payload),
    bannerClosed: (state) => void (state.arrivals = []),
    pushChanged: (state, { payload }: PayloadAction<PushAccess>) => void (state.push = payload),
  },
  selectors: { selectArrivals: (state) => state.arrivals, selectPush: (state) => state.push },
}).injectInto(rootReducer);

export const { arrived, bannerClosed, pushChanged } = slice.actions;
export const { selectPush } = slice.selectors;

export const useArrivals = (): Notification[] => useSelector(slice.selectors.selectArrivals);
