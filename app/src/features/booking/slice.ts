import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { z } from 'zod';
import { rootReducer } from '../../store/store';
import { type Draft, draftSchema, EMPTY_DRAFT, type End } from './draft';

export const keptSchema = z.object({
  draft: draftSchema,
  /** Lasts, through any change to the draft, until the server is known to have made an order with it. */
  requestKey: z.string().optional(),
  /** The price at which the draft was sent, just as it stands, while no answer has come. */
  sentPrice: z.string().optional(),
});
type Kept = z.infer<typeof keptSchema>;

const initialState: Kept & { restored: boolean } = { draft: EMPTY_DRAFT, restored: false };

const slice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    draftRestored: (_, { payload }: PayloadAction<Kept | undefined>) => ({
      ...initialState,
      ...payload,
      restored: true,
    }),
    draftChanged(state, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(state.draft, payload);
      state.sentPrice = undefined;
    },
    draftCleared: (state) => ({ ...state, draft: EMPTY_DRAFT, sentPrice: undefined }),
    sent: (state, { payload }: PayloadAction<Omit<Kept, 'draft'>>) => ({ ...state, ...payload }),
    refused: (state) => ({ ...state, sentPrice: undefined }),
    keySpent: (state) => ({ ...state, requestKey: undefined, sentPrice: undefined }),
    booked: () => ({ ...initialState, restored: true }),
  },
  selectors: {
    selectBooking: (state) => state,
    selectDraft: (state) => state.draft,
    selectStops: ({ draft: { pickup, dropoff } }) => ({ pickup, dropoff }),
    selectSentPrice: (state) => state.sentPrice,
    selectRestored: (state) => state.restored,
  },
}).injectInto(rootReducer);

export const { booked, draftChanged, draftCleared, draftRestored, keySpent, refused, sent } = slice.actions;
export const { selectBooking } = slice.selectors;

export const useDraft = (): Draft => useSelector(slice.selectors.selectDraft);
/** Unlike `useDraft`, this does not draw again for each letter typed into the cargo. */
export const useStops = (): Pick<Draft, End> => useSelector(slice.selectors.selectStops, shallowEqual);
export const useDraftRestored = (): boolean => useSelector(slice.selectors.selectRestored);
export const useSentPrice = (): string | undefined => useSelector(slice.selectors.selectSentPrice);
