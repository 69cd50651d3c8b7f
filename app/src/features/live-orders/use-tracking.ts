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
import { useSelector } from 'react-redux';
import { useOnline } from '../connection';
import { useSession } from '../session';
import { selectPosition, selectUpToDate, usePosition } from './positions';

/** `offline` and `updating` are about the customer's own phone, and say nothing of the driver's. */
export type TrackingState =
  Freshness | { state: 'none' } | { state: 'upcoming' } | { state: 'offline' | 'updating' };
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
  const upToDate = useSelector((state: object) => selectUpToDate(state, order.id));
  if (!isActiveJob(order)) return { state: isUpcomingJob(order) ? 'upcoming' : 'none' };
  if (!online) return { state: 'offline' };
  // A position that aged while the app was closed or cut off may only be missing its successors.
  return freshness.state === 'stale' && !upToDate ? { state: 'updating' } : freshness;
}

/** The same with the position. Its caller draws again on every ping, so keep the caller small. */
export function useTracking(order: OrderSummary): Tracking {
  return { ...useTrackingState(order), position: usePosition(order) };
}
