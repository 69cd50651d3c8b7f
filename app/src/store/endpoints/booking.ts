import { geoRoutes, orderRoutes, vehicleRoutes } from '@frostlane/core';
import { api, calling } from '../api';

export const { useRepeatsQuery, useTripRouteQuery, useQuoteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    repeats: build.query({ ...calling(orderRoutes.repeats), providesTags: ['orders'] }),
    tripRoute: build.query({ ...calling(geoRoutes.route), providesTags: ['operator'] }),
    // With no tag, an old price is never kept.
    quote: build.query({ ...calling(vehicleRoutes.quote), keepUnusedDataFor: 0 }),
  }),
});
