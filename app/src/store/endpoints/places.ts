import { geoRoutes, placeRoutes } from '@frostlane/core';
import { api, calling } from '../api';

export const {
  usePlaceSearchQuery,
  usePlaceAtQuery,
  useSavedPlacesQuery,
  useRecentPlacesQuery,
  useSavePlaceMutation,
  useEditPlaceMutation,
  useRemovePlaceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    placeSearch: build.query(calling(geoRoutes.search)),
    placeAt: build.query(calling(geoRoutes.reverse)),
    savedPlaces: build.query({ ...calling(placeRoutes.list), providesTags: ['places'] }),
    recentPlaces: build.query({ ...calling(placeRoutes.recent), providesTags: ['places'] }),
    savePlace: build.mutation({ ...calling(placeRoutes.save), invalidatesTags: ['places'] }),
    editPlace: build.mutation({ ...calling(placeRoutes.edit), invalidatesTags: ['places'] }),
    removePlace: build.mutation({ ...calling(placeRoutes.remove), invalidatesTags: ['places'] }),
  }),
});
