import { type Order, orderRoutes, SECOND, toRequest } from '@frostlane/core';
import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n';
import { isUnanswered, type Outcome } from '../../services/http';
import { api } from '../../store/api';
import { orderReceived } from '../../store/endpoints/orders';
import type { Session } from '../session';
import type { BookingRequest } from './draft';
import { storeDraft } from './keep-draft';
import { booked, draftChanged, keySpent, refused, selectBooking, sent } from './slice';

export const EARLIER_ORDER_MADE = 'key_reused';
const CLOCK_SLACK_MS = 5 * SECOND;

/** Makes one order however often it is tried, because the request's key is stored before it is sent. */
export async function sendBooking(
  session: Session,
  userId: string,
  booking: BookingRequest,
): Promise<Outcome<Order>> {
  const { http, clock, store } = session;
  const before = selectBooking(store.getState() as object);
  const requestKey = before.requestKey ?? randomUUID();
  const sentAt = clock.now().getTime();
  // A method that was only preselected could be another one by the time of a retry.
  store.dispatch(draftChanged({ paymentMethod: booking.paymentMethod }));
  store.dispatch(sent({ requestKey, sentPrice: String(booking.priceQuote) }));
  await storeDraft(session, userId);

  const outcome = (await http({ ...toRequest(orderRoutes.book, booking), requestKey })) as Outcome<Order>;
  const { data: order, error } = outcome;
  if (error && error.code !== EARLIER_ORDER_MADE) {
    if (!isUnanswered(error)) store.dispatch(refused());
    return outcome;
  }

  store.dispatch(api.util.invalidateTags(['orders', 'wallet', 'places']));
  // Someone who books the same trip afresh must not take the earlier order for a second vehicle.
  const afresh = before.requestKey !== undefined && before.sentPrice === undefined;
  if (!order || (afresh && Date.parse(order.createdAt) < sentAt - CLOCK_SLACK_MS)) {
    store.dispatch(keySpent());
    return { error: { code: EARLIER_ORDER_MADE, message: t('booking.confirm.wentThrough') } };
  }
  store.dispatch(orderReceived(order));
  store.dispatch(booked());
  return outcome;
}
