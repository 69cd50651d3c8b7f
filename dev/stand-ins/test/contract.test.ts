import {
  authRoutes,
  deletionRoutes,
  dispatchRoutes,
  geoRoutes,
  notificationRoutes,
  orderRoutes,
  paymentRoutes,
  STAGES,
  staffDriverRoutes,
  supportRoutes,
  userRoutes,
  vehicleRoutes,
} from '@frostlane/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runningClock, startCarrier } from '../../../server/test/support/carrier';
import { FIXED_PLACES } from '../src/fixed-geo';
import { createMemoryServer } from '../src/memory-server';
import { BOOKING, partiesOn } from './parties';

async function startRealServer() {
  const carrier = await startCarrier({ clock: runningClock() });
  return {
    async answer({ method, url, body }, token) {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      };
      const response = await fetch(carrier.url + url, { method, headers, body: JSON.stringify(body) });
      return { status: response.status, data: await response.json() };
    },
    codeFor: carrier.mailbox.codeFor,
    approve: (id) => carrier.admin.call(staffDriverRoutes.approve, { id }),
    credit: (id, amount) => carrier.credit({ id }, amount),
    close: carrier.close,
  };
}

const refused = (call, problem) => expect(call).rejects.toMatchObject(problem);
const wrongField = (call, field) => refused(call, { status: 400, fields: { [field]: expect.any(String) } });

describe.each([
  ['in-memory', createMemoryServer],
  ['real', startRealServer],
])('the %s server', (_, start) => {
  let server;
  let parties;
  beforeAll(async () => {
    server = await start();
    parties = partiesOn(server);
  });
  afterAll(() => server.close?.());

  test('signs in by a code that works once', async () => {
    const phone = '+59899123456';
    await parties.call(authRoutes.start, { phone });
    const code = server.codeFor(phone);
    const verify = (typed) => parties.call(authRoutes.verify, { phone, code: typed });
    await wrongField(verify(code === '123456' ? '654321' : '123456'), 'code');
    expect(await verify(code)).toEqual({ token: expect.any(String) });
    await wrongField(verify(code), 'code');
    await refused(parties.call(userRoutes.me), { status: 401, code: 'signed_out' });
  });

  test('keeps a profile and its role, and takes a push token', async () => {
    const { email } = await parties.driver();
    const { call } = await parties.signIn(email);
    expect(await call(userRoutes.me)).toMatchObject({
      authSubject: email,
      notificationsOn: true,
      driver: { maxWeightKg: 800, approved: true },
    });
    const profile = { role: 'customer', name: 'Sample', phone: '+59894555010' };
    await wrongField(call(userRoutes.saveProfile, { ...profile, phone: '12' }), 'phone');
    await refused(call(userRoutes.saveProfile, profile), { status: 409, code: 'role_chosen' });
    await refused(call(orderRoutes.book, BOOKING), { status: 403, code: 'forbidden' });
    expect(await call(notificationRoutes.registerDevice, { token: 'abc', platform: 'ios' })).toEqual({});
  });

  test('suggests places, and quotes the vehicles that fit', async () => {
    const { call } = await parties.customer();
    expect((await call(geoRoutes.search, { q: 'café' })).items).toEqual(FIXED_PLACES);
    const [from, to] = FIXED_PLACES.map(({ lat, lng }) => `${lat},${lng}`);
    expect(await call(geoRoutes.route, { from, to })).toMatchObject({ distanceKm: 2 });
    expect(await call(vehicleRoutes.quote, { ...BOOKING, tempClass: 'frozen' })).toMatchObject({
      currency: 'USD',
      items: [
        { vehicleType: 'medium_truck', maxWeightKg: 3500, maxPallets: 8, price: '41.63' },
        { vehicleType: 'large_truck', maxWeightKg: 12000, maxPallets: 18, price: '70.61' },
      ],
    });
  });

  test('books only a load that fits, at the quoted price, for its customer’s eyes alone', async () => {
    const [{ book, call }, stranger] = [await parties.customer(), await parties.customer()];
    await wrongField(book({ weightKg: 801 }), 'weightKg');
    await refused(book({ priceQuote: '1.00' }), { code: 'price_changed', details: { price: '20.80' } });
    const { id } = await book();
    expect((await call(orderRoutes.list, { list: 'current' })).items).toMatchObject([
      { id, number: expect.stringMatching(/^FL-\d{5}$/), status: 'requested', driverFee: null },
    ]);
    await refused(stranger.call(orderRoutes.get, { id }), { status: 404, code: 'not_found' });
  });

  test('refuses an empty wallet, holds on a retry, and releases on a cancel', async () => {
    const { id: customerId, book, call } = await parties.customer();
    const { id } = await book({ paymentMethod: 'wallet' });
    const pay = () => call(paymentRoutes.pay, { id });
    expect(await pay()).toMatchObject({ paymentStatus: 'failed', order: { paymentStatus: 'unpaid' } });
    await server.credit(customerId, '50.00');
    expect(await pay()).toMatchObject({ paymentStatus: 'authorized' });
    expect(await call(paymentRoutes.wallet)).toMatchObject({ available: '29.20', held: '20.80' });
    expect(await call(orderRoutes.cancel, { id })).toMatchObject({ status: 'cancelled', holdReleased: true });
    expect(await call(paymentRoutes.wallet)).toMatchObject({ available: '50.00', held: '0.00' });
    await refused(pay(), { status: 409, code: 'nothing_to_pay' });
  });

  test('takes a job through its stages, flags a warm load and captures the payment', async () => {
    const [customer, driver] = [await parties.customer(), await parties.driver()];
    await server.credit(customer.id, '50.00');
    const { id } = await customer.book({ paymentMethod: 'wallet' });
    const report = (route, facts) => driver.call(route, { id, at: new Date().toISOString(), ...facts });
    expect((await driver.call(dispatchRoutes.offers, {})).items[0]).toMatchObject({ id, driverFee: '16.64' });

    await driver.call(dispatchRoutes.accept, { id });
    for (const status of STAGES.slice(0, -1)) await report(dispatchRoutes.stage, { status });
    await refused(customer.call(orderRoutes.cancel, { id }), { status: 409, code: 'wrong_status' });
    await report(dispatchRoutes.addReading, { valueC: 9 });
    await report(dispatchRoutes.stage, { status: 'delivered', recipientName: 'Goods inwards' });

    expect(await customer.call(orderRoutes.get, { id })).toMatchObject({
      events: ['requested', 'assigned', ...STAGES].map((status) => ({ status })),
      driver: { name: 'Sample Driver' },
      flagged: true,
      paymentStatus: 'paid',
      recipientName: 'Goods inwards',
    });
    expect(await customer.call(orderRoutes.counts)).toEqual({ current: 0, past: 1 });
    expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '29.20', held: '0.00' });
  });

  test('keeps a ticket’s thread for its user', async () => {
    const [{ book, call }, stranger] = [await parties.customer(), await parties.customer()];
    const order = await book();
    const { id } = await call(supportRoutes.open, { subject: 'Door', message: 'First', orderId: order.id });
    await call(supportRoutes.reply, { id, message: 'Second' });
    expect((await call(supportRoutes.list, {})).items).toMatchObject([
      { id, status: 'open', orderNumber: order.number, lastMessage: { preview: 'Second' } },
    ]);
    expect((await call(supportRoutes.get, { id })).messages).toMatchObject([
      { body: 'First' },
      { body: 'Second' },
    ]);
    await refused(stranger.call(supportRoutes.get, { id }), { status: 404 });
  });

  test('deletes an account once no order is active', async () => {
    const { email, book, call } = await parties.customer();
    const { id, number } = await book();
    expect(await call(deletionRoutes.looseEnds)).toEqual({
      blockingOrder: { id, number },
      walletBalance: '0.00',
      openInvoices: { count: 0, total: '0.00' },
      currency: 'USD',
    });
    const details = { orderId: id, orderNumber: number };
    await refused(call(deletionRoutes.request), { status: 409, code: 'order_active', details });
    await call(orderRoutes.cancel, { id });
    await call(deletionRoutes.request);
    await refused(call(userRoutes.me), { status: 401 });
    expect(await (await parties.signIn(email)).call(userRoutes.me)).toMatchObject({ role: null, name: '' });
  });
});
