import {
  type Freshness,
  freshnessOf,
  isActiveJob,
  isUpcomingJob,
  type OrderSummary,
  type Position,
  SECOND,
} from '@frostlane/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useOnline } from '../connection';
import { useSession } from '../session';
import { selectPosition, usePosition } from './positions';

/** `offline` is the customer's own connection, which says nothing about the driver's. */
export type TrackingState = Freshness | { state: 'none' } | { state: 'upcoming' } | { state: 'offline' };
export type Tracking = TrackingState & { position: Position | null };

/** Looks at the server's clock every second, and draws its caller again only when the verdict changes. */
function useFreshness(order: OrderSummary): Freshness {
  const { store, clock } = useSession();
  const active = isActiveJob(order);
  const subscribe = useCallback(
    (look: () => void) => {
      if (!active) return () => undefined;
      const timer = setInterval(look, SECOND);
      const unsubscribe = store.subscribe(look);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [active, store],
  );
  const verdict = useSyncExternalStore(subscribe, () => {
    const freshness = freshnessOf(selectPosition(store.getState(), order), clock.now());
    return freshness.state === 'stale' ? freshness.minutes : freshness.state;
  });
  return typeof verdict === 'number' ? { state: 'stale', minutes: verdict } : { state: verdict };
}

/** How far an order's position can be trusted. A ping that leaves that unchanged draws nothing. */
export function useTrackingState(order: OrderSummary): TrackingState {
  const online = useOnline();
  const freshness = useFreshness(order);
  if (!isActiveJob(order)) return { state: isUpcomingJob(order) ? 'upcoming' : 'none' };
  return online ? freshness : { state: 'offline' };
}

/** The same with the position. Its caller draws again on every ping, so keep the caller small. */
export function useTracking(order: OrderSummary): Tracking {
  return { ...useTrackingState(order), position: usePosition(order) };
}
