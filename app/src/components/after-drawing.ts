import { useEffect, useEffectEvent, useState } from 'react';

/**
 * For work that the tap which opens a screen should not wait for. A plain effect would run before that tap's frame.
 * It runs again for each new `subject`.
 */
export function useAfterDrawing(work: () => unknown, subject?: string): void {
  const run = useEffectEvent(work);
  useEffect(() => {
    let wanted = true;
    requestAnimationFrame(() => setTimeout(() => wanted && run()));
    return () => void (wanted = false);
  }, [subject]);
}

/** False for the first frame. Unlike a deferred value, it can't be held back by a vehicle that glides. */
export function useDrawn(): boolean {
  const [drawn, setDrawn] = useState(false);
  useAfterDrawing(() => setDrawn(true));
  return drawn;
}
