import { useEffect, useReducer } from 'react';
import { useUser } from '../../store/endpoints/account';
import type { Session } from './session';
import { useSession } from './SessionProvider';

/** Logic that outlives a screen. It returns the function that stops it. */
export type Feature = (session: Session, userId: string) => () => void;

/** Runs a feature for as long as the calling navigator is mounted. */
export function useFeature(start: Feature): void {
  const session = useSession();
  const { id } = useUser();
  useEffect(() => start(session, id), [start, session, id]);
}

/** The server's time. The caller draws again every `everyMs`. */
export function useNow(everyMs: number): Date {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return useSession().clock.now();
}
