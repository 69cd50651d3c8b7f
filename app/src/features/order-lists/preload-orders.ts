import { ordersApi } from '../../store/endpoints/orders';
import type { Feature } from '../session';

/** Loads Orders before its tab is opened, so that it draws at once, and is there without a connection. */
export const preloadOrders: Feature = ({ store: { dispatch } }) => {
  const { orders, orderCounts } = ordersApi.endpoints;
  const followed = [dispatch(orders.initiate({ list: 'current' })), dispatch(orderCounts.initiate())];
  // Past can run to many pages, which is too much to fetch again at every change.
  void dispatch(orders.initiate({ list: 'past' }, { subscribe: false, forceRefetch: true }));
  return () => followed.forEach((query) => query.unsubscribe());
};
