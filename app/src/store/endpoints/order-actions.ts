import { dispatchRoutes, orderRoutes, type PaymentAttempt, paymentRoutes } from '@frostlane/core';
import { api, calling } from '../api';
import { onSuccess } from '../on-success';
import { keepOrder, orderReceived } from './orders';

export const { useCancelOrderMutation, useOfferAgainMutation, useRateOrderMutation, usePayOrderMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      cancelOrder: build.mutation({ ...calling(orderRoutes.cancel), onQueryStarted: keepOrder }),
      offerAgain: build.mutation({ ...calling(dispatchRoutes.retry), onQueryStarted: keepOrder }),
      rateOrder: build.mutation({ ...calling(orderRoutes.rate), onQueryStarted: keepOrder }),
      payOrder: build.mutation({
        ...calling(paymentRoutes.pay),
        onQueryStarted: onSuccess(({ order }: PaymentAttempt) => orderReceived(order)),
      }),
    }),
  });
