import { dispatchRoutes, notificationRoutes, orderRoutes, paymentRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { COLD_STORE } from './support/carrier';
import { test } from './support/fixtures';

const WHOLE_TRIP = ['requested', 'assigned', 'at_pickup', 'in_transit', 'at_dropoff', 'delivered'];

test('a wallet order is held, offered, driven and captured', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100.00' });
  const driver = await carrier.driver();
  const socket = await carrier.listen(customer);

  const order = await carrier.book(customer, { paymentMethod: 'wallet' });
  expect(order).toMatchObject({ distanceKm: 2, priceQuote: '20.80', paymentStatus: 'authorized' });
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '79.20', held: '20.80' });

  const offers = await driver.call(dispatchRoutes.offers);
  expect(offers.items).toMatchObject([{ id: order.id, driverFee: '16.64', pickup: { contactPhone: null } }]);

  const delivered = await carrier.drive(driver, order);
  expect(delivered.events.map(({ status }) => status)).toEqual(WHOLE_TRIP);
  expect(delivered.paymentStatus).toBe('paid');
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '79.20', held: '0.00' });

  await expect.poll(() => socket.heard('status').map(({ status }) => status)).toEqual(WHOLE_TRIP);
  const inbox = await customer.call(notificationRoutes.list);
  expect(inbox.items.filter(({ kind }) => kind === 'status')).toHaveLength(WHOLE_TRIP.length);
});

test('a booking sent again with its key makes one order and one hold', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100.00' });
  const booking = await carrier.booking(customer, { paymentMethod: 'wallet' });
  const [first, second] = await Promise.all(
    [1, 2].map(() => customer.call(orderRoutes.book, booking, 'key')),
  );
  expect(second).toEqual(first);
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ held: '20.80' });
  await expect(customer.call(orderRoutes.book, { ...booking, pallets: 2 }, 'key')).rejects.toMatchObject({
    code: 'key_reused',
  });
});

test('a malformed booking names its field and writes nothing', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100.00' });
  const booking = await carrier.booking(customer, { paymentMethod: 'wallet' });
  const faults = [
    ['weightKg', { weightKg: 0 }],
    ['weightKg', { weightKg: 801 }],
    ['pallets', { pallets: 3 }],
    ['tempClass', { tempClass: 'frozen' }],
    ['description', { description: 'a\u0000b' }],
    ['pickup', { pickup: undefined }],
    ['dropoff', { dropoff: COLD_STORE }],
    ['pickup.contactPhone', { pickup: { ...COLD_STORE, contactPhone: '12345' } }],
    ['scheduledAt', { scheduledAt: '2047-03-19T12:00:01Z' }],
    ['scheduledAt', { scheduledAt: '2047-03-05T11:00:00Z' }],
  ];
  for (const [field, fault] of faults) {
    const refusal = await customer.call(orderRoutes.book, { ...booking, ...fault }).catch((error) => error);
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, [field]]);
  }
  expect(await customer.call(orderRoutes.counts)).toEqual({ current: 0, past: 0 });
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ held: '0.00' });
});

test("someone else's order does not exist", async ({ carrier }) => {
  const { id } = await carrier.book(await carrier.customer());
  const stranger = await carrier.customer();
  await expect(stranger.call(orderRoutes.get, { id })).rejects.toMatchObject({ status: 404 });
  await expect(stranger.call(orderRoutes.cancel, { id })).rejects.toMatchObject({ status: 404 });
});
