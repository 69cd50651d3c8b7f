import {
  isActiveJob,
  type Leg,
  type Order,
  placeOnRoute,
  type Position,
  type RoadRoute,
  type RoutePlace,
  stopAhead,
} from '@frostlane/core';
import { useEffect, useMemo, useRef } from 'react';

export type Whereabouts = Pick<Position, 'lat' | 'lng' | 'heading'>;

/** The leg that is being driven. The order's own may still be the one to the stop before. */
export function legOf(order: Order): Leg | null {
  const to = isActiveJob(order) ? stopAhead(order.status) : null;
  if (order.leg?.to === to) return order.leg;
  return to === 'dropoff' && order.route ? { to, route: order.route } : null;
}

/** `placeOnRoute`, told each time how far along the same route the vehicle was before. */
export function usePlaceOnRoute(route: RoadRoute | null, position: Whereabouts | null): RoutePlace | null {
  const before = useRef({ route, travelledM: 0 });
  const place = useMemo(() => {
    const previousM = before.current.route === route ? before.current.travelledM : 0;
    return route && position && placeOnRoute(route, position, previousM);
  }, [route, position]);
  useEffect(() => {
    before.current = { route, travelledM: place?.travelledM ?? 0 };
  }, [route, place]);
  return place;
}
