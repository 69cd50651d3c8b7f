import { supportRoutes, type Thread } from '@frostlane/core';
import { api, calling, paging } from '../api';
import { onSuccess } from '../on-success';

const supportQueries = api.injectEndpoints({
  endpoints: (build) => ({
    tickets: build.infiniteQuery({ ...paging(supportRoutes.list), providesTags: ['tickets'] }),
    thread: build.query({ ...calling(supportRoutes.get), providesTags: ['tickets'] }),
  }),
});

const keepingThread = {
  invalidatesTags: ['tickets'] as const,
  onQueryStarted: onSuccess((value: Thread) =>
    supportQueries.util.upsertQueryEntries([{ endpointName: 'thread', arg: { id: value.id }, value }]),
  ),
};

export const { useTicketsInfiniteQuery, useThreadQuery, useOpenTicketMutation, useReplyMutation } =
  supportQueries.injectEndpoints({
    endpoints: (build) => ({
      openTicket: build.mutation({ ...calling(supportRoutes.open), ...keepingThread }),
      reply: build.mutation({ ...calling(supportRoutes.reply), ...keepingThread }),
    }),
  });
