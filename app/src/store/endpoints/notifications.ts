import { notificationRoutes } from '@frostlane/core';
import { api, calling, paging } from '../api';

/** An offer that ends also leaves the inbox. */
const providesTags = ['notifications', 'offers'] as const;
const invalidatesTags = ['notifications'] as const;

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery({ ...paging(notificationRoutes.list), providesTags }),
    unread: build.query({ ...calling(notificationRoutes.unread), providesTags }),
    markRead: build.mutation({ ...calling(notificationRoutes.markRead), invalidatesTags }),
    markAllRead: build.mutation({ ...calling(notificationRoutes.markAllRead), invalidatesTags }),
  }),
});

export const { useInboxInfiniteQuery, useUnreadQuery, useMarkReadMutation, useMarkAllReadMutation } =
  notificationsApi;
