import { dispatchRoutes, MAX_PAGE_SIZE, orderRoutes } from '@frostlane/core';
import { api, calling } from '../api';

/** A driver's active job and the upcoming ones. */
export const HELD_JOBS = { list: 'current', limit: MAX_PAGE_SIZE } as const;

export const heldJobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    heldJobs: build.query({ ...calling(orderRoutes.list), providesTags: ['orders'] }),
    handBack: build.mutation({ ...calling(dispatchRoutes.handBack), invalidatesTags: ['orders'] }),
    reportProblem: build.mutation({ ...calling(dispatchRoutes.reportProblem), invalidatesTags: ['tickets'] }),
  }),
});

export const { useHeldJobsQuery, useHandBackMutation, useReportProblemMutation } = heldJobsApi;
