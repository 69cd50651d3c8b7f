import { DAY, orderRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { COLD_STORE, MARKET } from './support/carrier';
import { test } from './support/fixtures';

const ids = (orders) => orders.map(({ id }) => id);

test('Current and Past are paged newest first, and a new order shifts no page', async ({ carrier }) => {
  const customer = await carrier.customer();
  const booked = [];
  for (let count = 0; count < 4; count++) booked.unshift(await carrier.book(customer));
  const [cancelled, ...current] = booked;
  await customer.call(orderRoutes.cancel, { id: cancelled.id });
  expect(await customer.call(orderRoutes.counts)).toEqual({ current: 3, past: 1 });

  const first = await customer.call(orderRoutes.list, { list: 'current', limit: 2 });
  await carrier.book(customer);
  const second = await customer.call(orderRoutes.list, { list: 'current', limit: 2, cursor: first.next });
  expect(ids([...first.items, ...second.items])).toEqual(ids(current));
  expect(ids((await customer.call(orderRoutes.list, { list: 'past' })).items)).toEqual([cancelled.id]);
});

test('the live list holds an order only while its driver is on the way', async ({ carrier }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const live = async () => ids((await customer.call(orderRoutes.list, { list: 'live' })).items);
  const tomorrow = await carrier.book(customer, { scheduledAt: '2047-03-06T12:00:00Z' });
  await carrier.drive(driver, tomorrow, 'assigned');
  const order = await carrier.book(customer);
  expect(await live()).toEqual([]);
  await carrier.drive(driver, order, 'assigned');
  expect(await live()).toEqual([order.id]);
  await carrier.drive(driver, order);
  expect(await live()).toEqual([]);
});

test('search finds one’s own orders as people type', async ({ carrier }) => {
  const customer = await carrier.customer();
  const ham = await carrier.book(customer, { description: 'Jamón 100%_ ibérico', reference: 'PO-77' });
  const bread = await carrier.book(customer, {
    description: 'Пекарня 1000 loaves\nمطعم النور',
    dropoff: { ...MARKET, label: "O'Brien & Sons <b>", detail: 'Ituzaingó 1447' },
  });
  const foreign = await carrier.book(await carrier.customer(), { description: 'Jamón' });

  const searches = [
    [
      [ham],
      [
        '10001',
        'fl-10001',
        '#FL 10001',
        'po-77',
        'JAMON',
        'iberico  jamo\u0301n',
        '100%',
        '_',
        '％',
        'modelo',
      ],
    ],
    [[bread], ["o'brien & sons <b>", 'O’Brien', 'ituzaingo', 'пекарня', 'النور', '\u200eloaves']],
    [
      [bread, ham],
      ['frigorifico', ' '],
    ],
    [[], [foreign.number, 'j_mon', 'j%n', '\\', 'jamon loaves', 'label', '999999999999']],
  ];
  for (const [found, texts] of searches) {
    for (const q of texts)
      expect(ids((await customer.call(orderRoutes.list, { q })).items), q).toEqual(ids(found));
  }
  expect((await customer.call(orderRoutes.list, { q: 'jamon', list: 'past' })).items).toEqual([]);
  await expect(customer.call(orderRoutes.list, { q: 'a\u0000' })).rejects.toMatchObject({ status: 400 });
});

test('only its customer rates an order, from 1 to 5, once it is delivered', async ({ carrier }) => {
  const customer = await carrier.customer();
  const { id } = await carrier.book(customer);
  const rate = (rating, by = customer) => by.call(orderRoutes.rate, { id, rating });
  await expect(rate(5)).rejects.toMatchObject({ code: 'not_delivered' });

  await carrier.drive(await carrier.driver(), { id });
  for (const rating of [0, 6, 4.5, null]) await expect(rate(rating)).rejects.toMatchObject({ status: 400 });
  await expect(rate(1, await carrier.customer())).rejects.toMatchObject({ status: 404 });
  expect(await rate(1)).toMatchObject({ rating: 1 });
  await rate(5);
  expect((await customer.call(orderRoutes.list, { list: 'past' })).items).toMatchObject([{ id, rating: 5 }]);
});

test('a customer cannot cancel once the driver is at the pickup', async ({ carrier }) => {
  const customer = await carrier.customer();
  const { id } = await carrier.drive(await carrier.driver(), await carrier.book(customer), 'at_pickup');
  await expect(customer.call(orderRoutes.cancel, { id })).rejects.toMatchObject({
    status: 409,
    details: { status: 'at_pickup' },
  });
});

test('Book again offers each trip once, as it was last booked', async ({ carrier }) => {
  const customer = await carrier.customer();
  expect(await customer.call(orderRoutes.repeats)).toMatchObject({ items: [], lastPaymentMethod: null });

  await carrier.book(customer, { weightKg: 100 });
  const back = await carrier.book(customer, { pickup: MARKET, dropoff: COLD_STORE });
  const frozen = await carrier.book(customer, { tempClass: 'frozen' });
  const kept = { weightKg: 120.5, paymentMethod: 'invoice', pickup: { ...COLD_STORE, note: 'Dock 3' } };
  const latest = await carrier.book(customer, { ...kept, reference: 'PO-1' });

  const { items, lastPaymentMethod } = await customer.call(orderRoutes.repeats);
  expect([ids(items), lastPaymentMethod]).toEqual([ids([latest, frozen, back]), 'invoice']);
  expect(await carrier.book(customer, items[0])).toMatchObject({ ...kept, reference: null });
});

test('a search pages through months of orders, latest pickup first, and misses none', async ({ carrier }) => {
  const customer = await carrier.customer();
  const wanted = [];
  for (const daysAgo of [-13, 0, 6, 13, 14, 40, 62, 63, 400]) {
    const { id } = await carrier.book(customer, { reference: daysAgo < 40 ? 'PO-7781' : 'PO-7781/old' });
    const scheduledAt = new Date(+carrier.clock.now() - daysAgo * DAY);
    await carrier.db.updateTable('orders').set({ scheduledAt }).where('id', '=', id).execute();
    wanted.push(id);
  }
  await carrier.book(customer, { reference: 'XO-7781' });

  async function search(q, limit, cursor = undefined) {
    const { items, next } = await customer.call(orderRoutes.list, { q, limit, cursor });
    return [...ids(items), ...(next ? await search(q, limit, next) : [])];
  }
  for (const limit of [1, 2, 4, 30]) expect(await search('po-7781', limit)).toEqual(wanted);
  expect(await search('7781/old', 2)).toEqual(wanted.slice(5));
});
