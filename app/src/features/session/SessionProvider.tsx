import { SECOND } from '@frostlane/core';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { Device } from '../../services/device';
import { openSession, type Session } from './session';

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

  useEffect(() => {
    const reopen = (): void => setTurn(turn + 1);
    const opening = openSession(device, reopen).then(
      (session) => {
        setOpened({ session, turn });
        return session;
      },
      // A locked phone hides the token, which is not the same as being signed out.
      () => void setTimeout(reopen, SECOND),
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
