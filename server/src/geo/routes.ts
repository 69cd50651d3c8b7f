import { geoRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { invalid } from '../http/problems';
import { serveMap } from './map/routes';
import { outsideArea, requireRoute } from './require-route';

export function serveGeo(api: Api): void {
  serveMap(api);

  api.answer(geoRoutes.search, ({ geo }, { query }) => ({ items: geo.search(query.q), next: null }));

  api.answer(geoRoutes.reverse, ({ geo }, { query }) => {
    const place = geo.reverse(query.at);
    if (!place) throw invalid('at', outsideArea(geo));
    return place;
  });

  api.answer(geoRoutes.route, ({ geo }, { query }) =>
    requireRoute(geo, { ...query.from, heading: query.heading }, query.to, { from: 'from', to: 'to' }),
  );
}
