import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { rootReducer } from '../../store/store';

const slice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  selectors: { selectOnline: (state) => state.online },
}).injectInto(rootReducer);

export const { connectionChanged } = slice.actions;
export const { selectOnline } = slice.selectors;

/** Whether the server answers. */
export const useOnline = (): boolean => useSelector(selectOnline);
