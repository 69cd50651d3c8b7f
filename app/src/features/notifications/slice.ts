import { MAX_UNREAD_COUNT, type Notification } from '@frostlane/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { rootReducer } from '../../store/store';

/** `postponed` is "Not now" on the app's own page, and `refused` a no to the system's question. */
export type PushAccess = 'unasked' | 'postponed' | 'granted' | 'refused';

interface State {
  /** What the banner stands for, oldest first. */
  arrivals: Notification[];
  /** The latest arrivals, which the phone may still be showing. */
  recent: Notification[];
  /** Missing with no channel, and until the stored choice is read. */
  push?: PushAccess;
}

const slice = createSlice({
  name: 'notifications',
  initialState: (): State => ({ arrivals: [], recent: [] }),
  reducers: {
    arrived(state, { payload }: PayloadAction<Notification[]>) {
      state.arrivals.push(...payload);
      state.recent = [...state.recent, ...payload].slice(-MAX_UNREAD_COUNT);
    },
    bannerClosed: (state) => void (state.arrivals = []),
    pushChanged: (state, { payload }: PayloadAction<PushAccess>) => void (state.push = payload),
  },
  selectors: {
    selectArrivals: (state) => state.arrivals,
    selectRecent: (state) => state.recent,
    selectPush: (state) => state.push,
  },
}).injectInto(rootReducer);

export const { arrived, bannerClosed, pushChanged } = slice.actions;
export const { selectPush } = slice.selectors;

export const useArrivals = (): Notification[] => useSelector(slice.selectors.selectArrivals);
export const useRecentArrivals = (): Notification[] => useSelector(slice.selectors.selectRecent);
