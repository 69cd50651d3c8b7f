// Nothing here comes from core: every name is spelt out, so that renaming one fails as it would for a client.
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { test } from './support/fixtures';

const FROM = { lat: -34.88, lng: -56.18 };
const TO = { lat: -34.89, lng: -56.16 };
const CONTACT = { contactName: 'Dock office', contactPhone: '+59899123456' };
const LOAD = { tempClass: 'chilled', weightKg: 500, pallets: 1 };
const CUSTOMER = { role: 'customer', name: 'Sample Customer', phone: '+59894555010' };
const DRIVER = {
  ...{ role: 'driver', name: 'Sample Driver', phone: '+59898111222' },
  ...{ plate: 'STP 4821', vehicleType: 'small_van', licenceExpiry: '2060-01-31' },
};

const text = expect.any(String);
const number = expect.any(Number);
const time = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

function outsideOf({ url, mailbox, clock, admin }) {
  async function send(token, route, body, headers = {}) {
    const [method, path] = route.split(' ');
    if (token) headers.authorization = `Bearer ${token}`;
    if (body) headers['content-type'] ??= 'application/json';
    const response = await fetch(url + path, { method, headers, body: body && JSON.stringify(body) });
    const answer = await response.json();
    if (response.ok) return answer;
    throw Object.assign(new Error(`${route}: ${answer.message}`), { status: response.status, answer });
  }

  async function signIn(email, profile) {
    await send(null, 'POST /auth/start', { email });
    const { token } = await send(null, 'POST /auth/verify', { email, code: mailbox.codeFor(email) });
    const client = (...request) => send(token, ...request);
    const { id } = await (profile ? client('PUT /me', profile) : client('GET /me'));
    return Object.assign(client, { id, token });
  }

  async function connect(handshake) {
    const socket = io(url, { transports: ['websocket'], forceNew: true, ...handshake });
    onTestFinished(() => void socket.close());
    const heard = { ping: [], status: [], temp_alert: [] };
    for (const name in heard) socket.on(name, (message) => heard[name].push(message));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    return { socket, heard };
  }

  async function people() {
    const customer = await signIn('customer@frostlane.test', CUSTOMER);
    const driver = await signIn('driver@frostlane.test', DRIVER);
    const staff = await signIn(admin.email);
    await staff(`POST /staff/drivers/${driver.id}/approve`);
    await driver('PUT /me/online', { online: true });
    return { customer, driver, staff };
  }

  return { send, signIn, connect, people, now: () => clock.now().toISOString() };
}

const booking = (paymentMethod) => ({
  ...LOAD,
  pickup: { label: 'Cold store', ...FROM, ...CONTACT },
  dropoff: { label: 'Market', ...TO, ...CONTACT },
  ...{ vehicleType: 'small_van', description: 'Cheese', paymentMethod, priceQuote: '20.94' },
});

test('a whole delivery over plain HTTP and a bare socket, with no optional field', async ({ carrier }) => {
  const { send, signIn, connect, people, now } = outsideOf(carrier);
  await send(null, 'GET /health');
  const { customer, driver, staff } = await people();
  const account = { authSubject: text, businessType: text, createdAt: time, deletionRequestedAt: null };
  expect(await customer('GET /me')).toMatchObject({ ...CUSTOMER, ...account });
  expect(await driver('GET /me')).toMatchObject({ ...DRIVER, ...account });
  await customer('POST /me/device', { token: 'push-token', platform: 'android' });
  const { heard } = await connect({ auth: { token: customer.token } });
  const { socket } = await connect({ extraHeaders: { Authorization: `Bearer ${driver.token}` } });

  const { items: places } = await customer('GET /geo/search?q=mercado');
  expect(places[0]).toMatchObject({ label: text, lat: number, lng: number });
  const route = await customer(`GET /geo/route?from=${FROM.lat},${FROM.lng}&to=${TO.lat},${TO.lng}`);
  expect(route).toMatchObject({ distanceKm: 2.1, durationMin: number });
  const van = { vehicleType: 'small_van', minTempC: 0, base: '18.00', perKm: '1.40', price: '20.94' };
  const quote = await customer('POST /vehicles/quote', { pickup: FROM, dropoff: TO, ...LOAD });
  expect(quote).toMatchObject({ distanceKm: 2.1, currency: 'USD', items: [van, {}, {}] });

  const { id, ...booked } = await customer('POST /orders', booking('wallet'));
  expect(booked).toMatchObject({
    ...booking('wallet'),
    ...{
      customerId: customer.id,
      driverId: null,
      status: 'requested',
      paymentStatus: 'unpaid',
      rating: null,
    },
    ...{ currency: 'USD', distanceKm: 2.1, scheduledAt: time, createdAt: time, updatedAt: time },
  });
  expect(await customer(`POST /orders/${id}/pay`)).toMatchObject({ paymentStatus: 'failed' });
  await staff(`POST /staff/customers/${customer.id}/credits`, { amount: '100.00', reference: 'T-1' });
  expect(await customer(`POST /orders/${id}/pay`)).toMatchObject({ paymentStatus: 'authorized' });
  expect(await customer('GET /me/wallet')).toMatchObject({ available: '79.06', held: '20.94' });
  expect(await customer('GET /orders?list=current')).toMatchObject({ items: [{ id }], next: null });

  expect(await driver('GET /offers')).toMatchObject({ items: [{ id }], next: null });
  await driver(`POST /orders/${id}/accept`);
  const ping = { orderId: id, ...FROM, heading: 90, at: now() };
  socket.emit('ping', ping);
  await expect.poll(() => heard.ping).toMatchObject([ping]);
  await driver(`POST /orders/${id}/readings`, { valueC: 9, at: now() });
  await expect.poll(() => heard.temp_alert).toMatchObject([{ orderId: id }]);
  expect(await customer(`GET /orders/${id}`)).toMatchObject({
    ...{ flagged: true, lastPing: ping, driver: { name: DRIVER.name, plate: DRIVER.plate } },
    events: [{}, { id: text, orderId: id, status: 'assigned', at: time, byUserId: driver.id, note: null }],
    readings: [{ id: text, orderId: id, valueC: 9, at: time }],
  });

  const stages = ['at_pickup', 'in_transit', 'at_dropoff', 'delivered'];
  for (const status of stages) {
    expect(await driver(`POST /orders/${id}/stage`, { status, at: now() })).toMatchObject({ id, status });
  }
  const told = ['requested', 'assigned', ...stages].map((status) => ({ orderId: id, status }));
  await expect.poll(() => heard.status).toMatchObject(told);
  expect(await customer('GET /me/wallet')).toMatchObject({ available: '79.06', held: '0.00' });
  await customer(`POST /orders/${id}/rating`, { rating: 5 });
  expect((await customer('GET /orders?list=past')).items).toMatchObject([{ id, rating: 5 }]);
  const { items: notices } = await customer('GET /me/notifications');
  expect(notices.filter(({ orderId }) => orderId === id)).toHaveLength(told.length + 1);

  await customer('POST /tickets', { subject: 'Warm', message: 'It arrived warm' });
  expect((await customer('GET /tickets')).items).toMatchObject([
    { id: text, userId: customer.id, orderId: null, subject: 'Warm', status: 'open', createdAt: time },
  ]);
  const stranger = await signIn('stranger@frostlane.test', CUSTOMER);
  const notFound = { status: 404, answer: { code: text, message: text } };
  await expect(stranger(`GET /orders/${id}`)).rejects.toMatchObject(notFound);
  await customer('POST /me/deletion');
  await expect(customer('GET /me')).rejects.toMatchObject({ status: 401 });
});

test('requests are understood as other languages and libraries spell them', async ({ carrier }) => {
  const { people, now } = outsideOf(carrier);
  const { customer, driver } = await people();

  const me = await driver('GET /me');
  expect(await driver('PUT /me', me)).toEqual(me);
  const respelt = { vehicleType: ' Small van', licenceExpiry: '2060-01-31T00:00:00+09:00' };
  expect(await driver('PUT /me', { ...DRIVER, ...respelt })).toEqual(me);
  for (const businessType of ['Restaurant/cafe', 'restaurant']) {
    const saved = await customer('PUT /me', { ...CUSTOMER, businessType });
    expect(saved.businessType).toBe('restaurant_cafe');
  }

  for (const scheduledAt of ['2047-03-06 12:30:00Z', '2047-03-06T09:30:00.000000-0300']) {
    const later = await customer('POST /orders', { ...booking('CASH'), tempClass: 'Chilled', scheduledAt });
    expect(later).toMatchObject({ ...booking('cash'), scheduledAt: '2047-03-06T12:30:00.000Z' });
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    await expect(customer(`POST /orders/${later.id}/pay`, {}, form)).rejects.toMatchObject({ status: 415 });
    await driver(`POST /orders/${later.id}/decline`, undefined, form);
    await customer(`POST /orders/${later.id}/cancel`, undefined, { 'content-type': 'application/json' });
  }

  const book = () =>
    customer('POST /orders', { ...booking('cash'), scheduledAt: null }, { 'Idempotency-Key': 'a' });
  const { id } = await book();
  expect(await book()).toMatchObject({ id });
  await carrier.advance(15 * 60_000);
  await customer(`POST /orders/${id}/retry`);
  await driver(`POST /orders/${id}/accept`);
  const nothing = { sentAt: null, recipientName: null, cashCollected: null };
  for (const status of ['at_pickup', 'in_transit', 'at_dropoff', 'delivered']) {
    await driver(`POST /orders/${id}/stage`, { status, at: now(), ...nothing });
  }
  // Silence about the cash is never taken for payment.
  expect(await customer(`GET /orders/${id}`)).toMatchObject({ status: 'delivered', paymentStatus: 'unpaid' });
  expect((await driver('GET /tickets')).items).toMatchObject([{ orderId: id }]);
  const badRating = { status: 400, answer: { code: text, message: text, fields: { rating: text } } };
  await expect(customer(`POST /orders/${id}/rating`, { rating: 6 })).rejects.toMatchObject(badRating);
});
