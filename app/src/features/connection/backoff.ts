import { SECOND } from '@frostlane/core';
import { RETRY_MS } from '../../services/socket';

/** After this long with no call, the next wait is a short one again. */
const CALM_MS = 30 * SECOND;

interface Backoff {
  /** Does nothing while an earlier call is still waiting. */
  soon(): void;
  cancel(): void;
}

/** Runs an action after a jittered wait, which doubles for as long as the trouble lasts. */
export function withBackoff(action: () => void): Backoff {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let waitMs = 0;
  let lastAt = -Infinity;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function run(): void {
    cancel();
    lastAt = Date.now();
    action();
  }

  function soon(): void {
    if (timer !== undefined) return;
    waitMs = Date.now() - lastAt > CALM_MS ? RETRY_MS.first : Math.min(2 * waitMs, RETRY_MS.longest);
    timer = setTimeout(run, waitMs * (0.5 + Math.random() / 2));
  }

  return { soon, cancel };
}
