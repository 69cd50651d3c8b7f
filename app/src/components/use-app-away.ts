import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while the phone is locked or shows another app. */
export const useAppAway = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState === 'background');
