import {
  isLoaded,
  type Leg,
  metresBetween,
  type Order,
  type RoadRoute,
  type RoutePlace,
  type Stop,
  stopAhead,
} from '@frostlane/core';
import { legOf, usePlaceOnRoute, type Whereabouts } from '../../../../features/live-orders';
import { useLocationAccess, useOwnPosition } from '../../../../features/location-sharing';

/** Where the driver is, with respect to the stop that they are driving to or standing at. */
export interface Way {
  to: Leg['to'];
  stop: Stop;
  driving: boolean;
  route: RoadRoute | null;
  position: Whereabouts | null;
  /** No position will come until the driver allows it. */
  locationOff: boolean;
  place: RoutePlace | null;
  /** In a straight line. */
  awayM: number | null;
}

export function useWay(job: Order): Way {
  const position = useOwnPosition();
  const { access = 'granted' } = useLocationAccess();
  const locationOff = access !== 'granted';
  const route = legOf(job)?.route ?? null;
  const place = usePlaceOnRoute(route, position);
  const to = isLoaded(job.status) ? 'dropoff' : 'pickup';
  const stop = job[to];
  const awayM = position && metresBetween(position, stop);
  return { to, stop, driving: stopAhead(job.status) !== null, route, position, locationOff, place, awayM };
}
