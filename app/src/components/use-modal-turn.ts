import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A modal that is unmounted reports no dismissal, so this has to outlast its fade. */
const FADE_MS = 500;

/** The first is on screen or fading out, and the rest wait. */
const line: (() => void)[] = [];

function leave(show: () => void): void {
  const place = line.indexOf(show);
  if (place > 0) return void line.splice(place, 1);
  setTimeout(() => {
    line.shift();
    line[0]?.();
  }, FADE_MS);
}

function useTurn(wanted: boolean): boolean {
  const [first, setFirst] = useState(false);
  useLayoutEffect(() => {
    if (!wanted) return undefined;
    const show = (): void => setFirst(true);
    if (line.push(show) === 1) show();
    return () => {
      setFirst(false);
      leave(show);
    };
  }, [wanted]);
  return first;
}

/** Whether a modal may show. iOS drops one that opens before another has gone, and never tries it again. */
export const useModalTurn = Platform.OS === 'ios' ? useTurn : (wanted: boolean): boolean => wanted;
