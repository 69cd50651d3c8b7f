import type { Area, LatLng, Place, RoadRoute } from '@frostlane/core';

/** Why there is no route, and at which end. */
export interface NoRoute {
  end: 'from' | 'to';
  reason: 'outside_area' | 'no_road';
}

export interface Geo {
  area: Area;
  search(text: string): Place[];
  /** Undefined outside the area. */
  reverse(at: LatLng): Place | undefined;
  /** A vehicle that is under way gives its heading, so that the route starts the way it faces. */
  route(from: LatLng & { heading?: number | null }, to: LatLng): RoadRoute | NoRoute;
}
