import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api, files } from './api';
import { session, signedIn, signedOut, TOKEN_KEY } from './session';

export const store = configureStore({
  reducer: combineSlices(session, api, files),
  middleware: (defaults) => defaults().concat(api.middleware, files.middleware),
});

type State = ReturnType<typeof store.getState>;

export const useOfficeDispatch = useDispatch.withTypes<typeof store.dispatch>();

export function useSession<Value>(select: (state: State['session']) => Value): Value {
  return useSelector((state: State) => select(state.session));
}

// Nothing that one person has read stays for the next.
let knownToken = store.getState().session.token;
store.subscribe(() => {
  const { token } = store.getState().session;
  if (token === knownToken) return;
  knownToken = token;
  if (token) localStorage.setItem(TOKEN_KEY, token);
  else localStorage.removeItem(TOKEN_KEY);
  store.dispatch(api.util.resetApiState());
});

// All tabs share one session.
addEventListener('storage', ({ key, newValue }) => {
  if (key === TOKEN_KEY) store.dispatch(newValue ? signedIn(newValue) : signedOut());
});
