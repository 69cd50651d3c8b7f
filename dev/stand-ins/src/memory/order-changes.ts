import { randomUUID } from 'node:crypto';
import {
  type Balance,
  type Booking,
  canMove,
  compareMoney,
  describeMisfit,
  formatOrderNumber,
  isFinished,
  misfit,
  type Money,
  type Order,
  type OrderStatus,
  type PaymentStatus,
  percentOf,
  priceTrip,
  subtractMoney,
  sumMoney,
} from '@frostlane/core';
import { straightRoute } from '../fixed-geo';
import { CURRENCY, DRIVER_SHARE_PERCENT, TARIFFS } from './catalogue';
import { type Account, now, ordersOf, type Records } from './records';
import { invalid, refuse } from './refusals';

export function balanceOf(records: Records, customer: Account): Balance {
  const total = (status: PaymentStatus): Money =>
    sumMoney(
      ordersOf(records, customer)
        .filter(({ paymentMethod, paymentStatus }) => paymentMethod === 'wallet' && paymentStatus === status)
        .map(({ priceQuote }) => priceQuote),
    );
  const held = total('authorized');
  return { held, available: subtractMoney(customer.credited, sumMoney([held, total('paid')])) };
}

export function payFromWallet(records: Records, customer: Account, order: Order): boolean {
  const covers = compareMoney(balanceOf(records, customer).available, order.priceQuote) >= 0;
  if (covers) order.paymentStatus = order.status === 'delivered' ? 'paid' : 'authorized';
  return covers;
}

function recordStatus(order: Order, status: OrderStatus, by: Account, at: string): Order {
  order.events.push({
    id: randomUUID(),
    orderId: order.id,
    status,
    at,
    receivedAt: now(),
    byUserId: by.id,
    note: null,
  });
  return Object.assign(order, { status, updatedAt: now(), finishedAt: isFinished(status) ? at : null });
}

export function move(order: Order, to: OrderStatus, by: Account, at: string = now()): Order {
  if (order.status === to) return order;
  if (!canMove(order.status, to, by.driver ? 'driver' : 'customer')) refuse(409, 'wrong_status');
  if (isFinished(to) && order.paymentStatus === 'authorized') {
    order.holdReleased = to === 'cancelled';
    order.paymentStatus = order.holdReleased ? 'unpaid' : 'paid';
  }
  return recordStatus(order, to, by, at);
}

export function book(records: Records, customer: Account, booking: Booking): Order {
  const tariff = { ...TARIFFS[booking.vehicleType], vehicleType: booking.vehicleType };
  const part = misfit(tariff, booking);
  if (part) invalid({ [part]: describeMisfit(tariff, part) });
  const route = straightRoute(booking.pickup, booking.dropoff);
  const { price, ...priceLines } = priceTrip(tariff, route.distanceKm, booking.tempClass);
  if (price !== booking.priceQuote) refuse(409, 'price_changed', { details: { price } });

  const order: Order = {
    ...booking,
    ...route,
    route,
    priceLines,
    id: randomUUID(),
    number: formatOrderNumber(10_001 + records.orders.length),
    customerId: customer.id,
    status: 'requested',
    currency: CURRENCY,
    driverFee: percentOf(price, DRIVER_SHARE_PERCENT),
    paymentStatus: 'unpaid',
    holdReleased: false,
    flagged: false,
    scheduledAt: booking.scheduledAt ?? now(),
    createdAt: now(),
    updatedAt: now(),
    startedAt: null,
    finishedAt: null,
    driverId: null,
    driver: null,
    leg: null,
    lastPing: null,
    lastReading: null,
    recipientName: null,
    rating: null,
    events: [],
    readings: [],
  };
  if (order.paymentMethod === 'wallet') payFromWallet(records, customer, order);
  records.orders.unshift(order);
  return recordStatus(order, 'requested', customer, now());
}
