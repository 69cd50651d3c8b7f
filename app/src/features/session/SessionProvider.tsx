import { SECOND } from '@frostlane/core';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import type { Device } from '../../services/device';
import { openSession, type Session } from './session';

/** A token that fails this often on an unlocked phone is lost, as when Android's Keystore can't decrypt it. */
const MOST_FAILED_READS = 10;

const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider');
  return session;
}

export const useDevice = (): Device => useSession().device;

export function SessionProvider({ device, children }: { device: Device; children: ReactNode }): ReactNode {
  const [turn, setTurn] = useState(0);
  const [opened, setOpened] = useState<{ session: Session; turn: number }>();
  const failedReads = useRef(0);

  useEffect(() => {
    const reopen = (): void => setTurn(turn + 1);
    const opening = openSession(device, reopen).then(
      (session) => {
        failedReads.current = 0;
        setOpened({ session, turn });
        return session;
      },
      () => {
        // A locked phone hides the token, which is not the same as being signed out.
        if (AppState.currentState === 'active' && ++failedReads.current >= MOST_FAILED_READS)
          device.tokenStore.clear().catch(console.warn);
        setTimeout(reopen, SECOND);
      },
    );
    return () => void opening.then((session) => session?.close());
  }, [device, turn]);

  if (!opened) return null;
  return (
    <SessionContext key={opened.turn} value={opened.session}>
      <Provider store={opened.session.store}>{children}</Provider>
    </SessionContext>
  );
}
