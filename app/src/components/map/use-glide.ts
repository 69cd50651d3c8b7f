import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from '../use-reduced-motion';
import { glide, type Pose } from './glide';

export interface Pace {
  ms: number;
  easing(share: number): number;
}

/** The pose to draw in this frame. A new target is approached from wherever the marker has got to. */
export function useGlide(target: Pose | null, pace: Pace): Pose | null {
  const [shown, setShown] = useState(target);
  const reducedMotion = useReducedMotion();
  const lastShown = useEffectEvent(() => shown);

  useEffect(() => {
    const from = lastShown();
    if (!from || !target || from === target || reducedMotion) return setShown(target);

    const poseAt = glide(from, target);
    const start = Date.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, Math.abs(Date.now() - start) / pace.ms);
      setShown(poseAt(pace.easing(share)));
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [target, pace, reducedMotion]);

  return target && (shown ?? target);
}
