import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/store';

/** How the pings of the active job are faring. `blocked`: the phone would not start its updates. */
export type Sharing = 'starting' | 'shared' | 'no_signal' | 'not_sent' | 'blocked';

const slice = createSlice({
  name: 'locationSharing',
  initialState: 'starting' as Sharing,
  reducers: { sharingChanged: (_, { payload }: PayloadAction<Sharing>) => payload },
  selectors: { selectSharing: (state) => state },
}).injectInto(rootReducer);

export const { sharingChanged } = slice.actions;
export const { selectSharing } = slice.selectors;
