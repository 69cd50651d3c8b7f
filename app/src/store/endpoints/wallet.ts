import { paymentRoutes } from '@frostlane/core';
import { api, calling, paging } from '../api';

const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    wallet: build.query({ ...calling(paymentRoutes.wallet), providesTags: ['wallet'] }),
    walletHistory: build.infiniteQuery({ ...paging(paymentRoutes.history), providesTags: ['wallet'] }),
    openInvoices: build.infiniteQuery({
      ...paging(paymentRoutes.openInvoices),
      providesTags: ['wallet', 'orders'],
    }),
  }),
});

export const { useWalletQuery, useWalletHistoryInfiniteQuery, useOpenInvoicesInfiniteQuery } = walletApi;
