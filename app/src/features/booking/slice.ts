import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { rootReducer } from '../../store/store';
import { type Draft, draftSchema, EMPTY_DRAFT } from './draft';

export const keptSchema = z.object({
  draft: draftSchema,
  /** A booking that was sent and has no answer yet. It outlives any change to the draft. */
  attempt: z.object({ key: z.string(), body: z.string() }).optional(),
});
type Kept = z.infer<typeof keptSchema>;

const initialState: Kept & { restored: boolean } = { draft: EMPTY_DRAFT, restored: false };

const slice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    draftRestored: (state, { payload }: PayloadAction<Kept | undefined>) => ({
      ...state,
      ...payload,
      restored: true,
    }),
    draftChanged({ draft }, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(draft, payload);
    },
    draftCleared(state) {
      state.draft = EMPTY_DRAFT;
    },
    attemptChanged(state, { payload }: PayloadAction<Kept['attempt']>) {
      state.attempt = payload;
    },
  },
  selectors: {
    selectBooking: (state) => state,
    selectDraft: (state) => state.draft,
    selectAttempt: (state) => state.attempt,
    selectRestored: (state) => state.restored,
  },
}).injectInto(rootReducer);

export const { attemptChanged, draftChanged, draftCleared, draftRestored } = slice.actions;
export const { selectAttempt, selectBooking, selectDraft } = slice.selectors;

export const useDraft = (): Draft => useSelector(selectDraft);
export const useDraftRestored = (): boolean => useSelector(slice.selectors.selectRestored);
