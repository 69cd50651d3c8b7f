import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Http } from '../services/http';
import { api } from './api';
import { keepOutdatedAnswers } from './kept-cache';

/** A feature adds its own slice with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(api);
export type RootState = ReturnType<typeof rootReducer>;

export const createStore = (http: Http, preloadedState: Partial<RootState>) =>
  configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (defaults) =>
      // The two checks walk every cached route line on every action.
      defaults({ thunk: { extraArgument: http }, immutableCheck: false, serializableCheck: false })
        .concat(keepOutdatedAnswers)
        .concat(api.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;

/** Calls back now, and whenever the selected value changes. */
export function watch<State extends object = RootState, Value = unknown>(
  store: AppStore,
  select: (state: State) => Value,
  onChange: (value: Value) => void,
): () => void {
  // The root state's type does not know the slices that features add.
  const read = (): Value => select(store.getState() as State);
  let value = read();
  const unsubscribe = store.subscribe(() => {
    const latest = read();
    if (latest !== value) onChange((value = latest));
  });
  onChange(value);
  return unsubscribe;
}
