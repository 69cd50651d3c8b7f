/**
 * Says yes once in each interval, however often it is asked. Fixes drive it, because timers stop in the
 * background. It keeps to its beat, so that fixes which come a little late don't stretch the average.
 */
export function rhythm(everyMs: number): () => boolean {
  const leeway = everyMs / 20;
  let beat = -Infinity;
  return () => {
    const now = Date.now();
    const since = now - beat;
    // Far below zero, the phone's clock was set back.
    if (since >= -leeway && since < everyMs - leeway) return false;
    beat = since > 0 && since < 1.5 * everyMs ? beat + everyMs : now;
    return true;
  };
}
