import { dispatchRoutes, earningsRoutes, geoRoutes } from '@frostlane/core';
import { api, calling, paging } from '../api';
import { keepUser } from './account';
import { keepOrder } from './orders';

export const {
  useSetOnlineMutation,
  useOffersInfiniteQuery,
  useWayToPickupQuery,
  useAcceptMutation,
  useDeclineMutation,
  useStartJobMutation,
  useEarningsQuery,
  usePastJobsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    setOnline: build.mutation({
      ...calling(dispatchRoutes.setOnline),
      onQueryStarted: keepUser,
      invalidatesTags: ['offers'],
    }),
    offers: build.infiniteQuery({ ...paging(dispatchRoutes.offers), providesTags: ['offers'] }),
    wayToPickup: build.query(calling(geoRoutes.route)),
    accept: build.mutation({
      ...calling(dispatchRoutes.accept),
      onQueryStarted: keepOrder,
      invalidatesTags: ['offers', 'orders'],
    }),
    startJob: build.mutation({
      ...calling(dispatchRoutes.start),
      onQueryStarted: keepOrder,
      invalidatesTags: ['offers', 'orders'],
    }),
    decline: build.mutation({ ...calling(dispatchRoutes.decline), invalidatesTags: ['offers'] }),
    earnings: build.query({ ...calling(earningsRoutes.totals), providesTags: ['orders'] }),
    pastJobs: build.infiniteQuery({ ...paging(earningsRoutes.jobs), providesTags: ['orders'] }),
  }),
});
