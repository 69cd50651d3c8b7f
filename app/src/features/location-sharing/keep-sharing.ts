import { FIX_FAULTS, PING_INTERVAL_MS, type PingOutcome } from '@frostlane/core';
import { AppState } from 'react-native';
import type { LocationAccess } from '../../services/locator';
import { api } from '../../store/api';
import type { Session } from '../session';
import { sendWaiting } from '../stage-queue';
import { accessMonitor } from './access';
import type { Reporter } from './reporter';
import { type Sharing, sharingChanged } from './slice';

/** Two missed pings: the driver hears of it well before the customer's map goes stale. */
const SILENCE_MS = 2.5 * PING_INTERVAL_MS;

/** While the app is open, keeps the phone's updates running for a job and says how its pings fare. */
export function keepSharing(session: Session, reporter: Reporter, jobId: string): () => void {
  const { device, socket, store } = session;
  let updates: 'wanted' | 'running' | 'refused' | 'left' = 'wanted';
  let silence: ReturnType<typeof setTimeout> | undefined;

  function show(sharing: Sharing): void {
    if (updates === 'left') return;
    store.dispatch(sharingChanged(sharing));
    clearTimeout(silence);
    silence = setTimeout(() => {
      show('no_signal');
      restart();
    }, SILENCE_MS);
  }

  /** The system can end the updates without a word. */
  function restart(): void {
    if (updates === 'running') updates = 'wanted';
  }

  function start(): void {
    const wasRefused = updates === 'refused';
    updates = 'running';
    reporter.start(jobId).then(
      () => wasRefused && show('starting'),
      () => {
        if (updates === 'running') updates = 'refused';
        show('blocked');
      },
    );
  }

  function onAccess(access: LocationAccess): void {
    if (access !== 'granted') updates = 'refused';
    else if (updates !== 'running') start();
  }

  function onOutcome(outcome: PingOutcome): void {
    if (outcome !== 'unavailable') sendWaiting(session);
    // One bad fix is no news, and a run of them counts as silence.
    if (FIX_FAULTS.some((fault) => fault === outcome)) return;
    if (outcome === 'job_over') return void store.dispatch(api.util.invalidateTags(['orders', 'order']));
    show(outcome === 'taken' ? 'shared' : 'not_sent');
  }

  show('starting');
  reporter.openApp = { socket, onOutcome };
  const returns = AppState.addEventListener('change', (state) => state === 'active' && restart());
  const unsubscribe = accessMonitor(device).subscribe(onAccess);

  return () => {
    updates = 'left';
    reporter.openApp = undefined;
    clearTimeout(silence);
    returns.remove();
    unsubscribe();
  };
}
