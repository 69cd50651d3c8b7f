import {
  type LatLng,
  type Leg,
  metresBetween,
  OFF_ROUTE_M,
  type Ping,
  progressOnRoute,
  toMeasuredRoute,
} from '@frostlane/core';
import type { Geo } from '../geo/geo';
import type { ActiveJob } from './active-jobs';

interface Progress {
  /** Missing at a stop, and where no road leads to the next one. */
  leftMin?: number;
  newLeg?: Leg;
}

/** Moves the job along its leg, or onto a new one if it has none or the vehicle has left the line. */
export function advance(geo: Geo, job: ActiveJob, ping: Ping, routedFrom?: LatLng): Progress {
  const { ahead } = job;
  if (!ahead) return {};

  if (job.route) {
    const { offRoute, travelledM, leftMin } = progressOnRoute(job.route, ping, job.travelledM);
    job.travelledM = travelledM;
    if (!offRoute) return { leftMin };
    // In a yard, far from any road, each new route would be the same one.
    if (routedFrom && metresBetween(routedFrom, ping) < OFF_ROUTE_M) return { leftMin };
  }

  const route = geo.route(ping, ahead);
  if ('reason' in route) return {};
  job.route = toMeasuredRoute(route);
  job.travelledM = 0;
  return { leftMin: route.durationMin, newLeg: { to: ahead.to, route } };
}
