import { paymentRoutes } from '@frostlane/core';
import { api, calling } from '../api';

export const walletApi = api.injectEndpoints({
  endpoints: (build) => ({
    wallet: build.query({ ...calling(paymentRoutes.wallet), providesTags: ['wallet'] }),
  }),
});

export const { useWalletQuery } = walletApi;
