import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { OwnPosition } from '../../services/locator';
import { useDevice } from '../session';
import { freshFixes } from './fresh-fixes';
import { rhythm } from './rhythm';
import { useLocationAccess } from './use-location-access';

/**
 * Where this phone last was, followed while the calling screen is in front. Null without access or before
 * the first fix. It never asks for permission. Give `everyMs` where a new position each second is too much.
 */
export function useOwnPosition(everyMs: number = 0): OwnPosition | null {
  const { location } = useDevice();
  const granted = useLocationAccess().access === 'granted';
  const [position, setPosition] = useState<OwnPosition | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!granted) return undefined;
      const sift = freshFixes();
      const isDue = rhythm(everyMs);
      return location.watch((fix) => {
        const fresh = sift(fix);
        if (fresh && isDue()) setPosition(fresh);
      });
    }, [location, granted, everyMs]),
  );
  return granted ? position : null;
}
