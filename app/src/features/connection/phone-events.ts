import { SECOND } from '@frostlane/core';
import { AppState } from 'react-native';

const TICK_MS = 2 * SECOND;
const JUMP_MS = 5 * SECOND;

/** `wasAway` is false when the app was only covered for a moment, as by a system dialog on iOS. */
export function onForeground(listener: (wasAway: boolean) => void): () => void {
  // iOS can start the app in the background, to hand it a fix.
  let away = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener(away);
    if (state !== 'inactive') away = state === 'background';
  });
  return () => subscription.remove();
}

/** Calls back when the phone's clock has been set, forwards or back. */
export function onClockJump(listener: () => void): () => void {
  let last = Date.now();
  const timer = setInterval(() => {
    if (Math.abs(Date.now() - last - TICK_MS) > JUMP_MS) listener();
    last = Date.now();
  }, TICK_MS);
  return () => clearInterval(timer);
}
