import type { LatLng, RoadRoute } from '@frostlane/core';
import { invalid } from '../http/problems';
import type { Geo, Origin } from './geo';

export const outsideArea = (geo: Geo): string =>
  `That place is outside ${geo.area.name}, the area that we cover`;

/** The route, or a refusal that names the field of the end at fault. */
export function requireRoute(
  geo: Geo,
  from: Origin,
  to: LatLng,
  fields: { from: string; to: string } = { from: 'pickup', to: 'dropoff' },
): RoadRoute {
  const route = geo.route(from, to);
  if (!('reason' in route)) return route;
  const noRoad = 'No road that our vehicles can use reaches that place. Move the pin to a street';
  throw invalid(fields[route.end], route.reason === 'outside_area' ? outsideArea(geo) : noRoad);
}
