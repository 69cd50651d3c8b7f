import { deletionRoutes } from '@frostlane/core';
import { api, calling } from '../api';

export const { useLooseEndsQuery, useRequestDeletionMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    looseEnds: build.query({ ...calling(deletionRoutes.looseEnds), providesTags: ['orders', 'wallet'] }),
    requestDeletion: build.mutation(calling(deletionRoutes.request)),
  }),
});
