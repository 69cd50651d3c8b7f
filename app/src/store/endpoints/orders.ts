import { type Order, orderRoutes } from '@frostlane/core';
import { api, calling, paging } from '../api';
import { onSuccess } from '../on-success';

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery({ ...paging(orderRoutes.list), providesTags: ['orders'] }),
    orderCounts: build.query({ ...calling(orderRoutes.counts), providesTags: ['orders'] }),
    order: build.query({
      ...calling(orderRoutes.get),
      providesTags: (_order, _error, { id }) => [{ type: 'order', id }],
    }),
  }),
});

export const { useOrdersInfiniteQuery, useOrderCountsQuery, useOrderQuery } = ordersApi;

export const orderReceived = (value: Order) =>
  ordersApi.util.upsertQueryEntries([{ endpointName: 'order', arg: { id: value.id }, value }]);

/** For a mutation that answers with the order. */
export const keepOrder = onSuccess(orderReceived);
