import {
  type LngLat,
  placeOnRoute,
  pointAlong,
  type RoadRoute,
  routeLengthM,
  type RoutePlace,
  splitRoute,
  toLngLat,
} from '@frostlane/core';
import type { Whereabouts } from '../../features/live-orders';

/** Where the marker is drawn. */
export interface Pose extends Whereabouts {
  route: RoadRoute | null;
  travelledM: number;
}

/** A fix near the line is drawn on it, so that GPS scatter does not put the vehicle in a building. */
export function poseOf(position: Whereabouts, route: RoadRoute | null, place: RoutePlace | null): Pose {
  const { lat, lng } = place && !place.offRoute ? place.point : position;
  return { lat, lng, heading: position.heading, route, travelledM: place?.travelledM ?? 0 };
}

function cornersBetween(route: RoadRoute, fromM: number, toM: number): LngLat[] {
  const passedAt = (metres: number): LngLat[] => splitRoute(route, metres).travelled.slice(0, -1);
  return passedAt(toM).slice(passedAt(fromM).length);
}

/** The pose at each share of the way between two, round the corners of the route that lie between them. */
export function glide(from: Pose, to: Pose): (share: number) => Pose {
  const { route } = to;
  const fromM = route && route !== from.route ? placeOnRoute(route, from).travelledM : from.travelledM;
  const byRoad = route && !placeOnRoute(route, to, to.travelledM).offRoute;
  const corners = byRoad ? cornersBetween(route, fromM, to.travelledM) : [];
  const way = { line: [toLngLat(from), ...corners, toLngLat(to)] };

  return (share) => {
    if (share >= 1) return to;
    const point = pointAlong(way, routeLengthM(way) * share);
    const heading = corners.length > 0 && to.heading !== null ? point.heading : to.heading;
    return { ...point, heading, route, travelledM: fromM + (to.travelledM - fromM) * share };
  };
}
