import { MAX_SAVED_PLACES, placeRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { COLD_STORE, MARKET } from './support/carrier';
import { test } from './support/fixtures';

const save = (customer, name, stop = COLD_STORE) => customer.call(placeRoutes.save, { ...stop, name });
const saved = async (customer) => (await customer.call(placeRoutes.list)).items;

test('a place is saved, edited and removed by its owner alone', async ({ carrier }) => {
  const [customer, stranger] = [await carrier.customer(), await carrier.customer()];
  const store = await save(customer, 'Store', { ...COLD_STORE, contactPhone: '099 123 456', note: 'Dock 3' });
  const market = await save(customer, 'ágora', MARKET);
  expect(store).toMatchObject({ ...COLD_STORE, name: 'Store', note: 'Dock 3' });
  expect(await saved(customer)).toEqual([market, store]);

  expect(await saved(stranger)).toEqual([]);
  await expect(stranger.call(placeRoutes.edit, store)).rejects.toMatchObject({ status: 404 });
  await expect(stranger.call(placeRoutes.remove, { id: store.id })).rejects.toMatchObject({ status: 404 });

  await customer.call(placeRoutes.edit, { ...store, name: 'Пекарня', note: '' });
  await customer.call(placeRoutes.remove, { id: market.id });
  expect(await saved(customer)).toEqual([{ ...store, name: 'Пекарня', note: null }]);
});

test('one customer’s places have different names', async ({ carrier }) => {
  const customer = await carrier.customer();
  await save(await carrier.customer(), 'Café');
  await save(customer, 'Café');
  const other = await save(customer, 'Store');
  const taken = { fields: { name: expect.stringContaining('already') } };
  await expect(save(customer, ' CAFE ')).rejects.toMatchObject(taken);
  await expect(customer.call(placeRoutes.edit, { ...other, name: 'cafe' })).rejects.toMatchObject(taken);
});

test('saves at once stop at the limit', async ({ carrier }) => {
  const customer = await carrier.customer();
  const saves = Array.from({ length: MAX_SAVED_PLACES + 2 }, (_, index) => save(customer, `Shop ${index}`));
  const refusals = (await Promise.allSettled(saves)).flatMap(({ reason }) => reason?.code ?? []);
  expect(refusals).toEqual(['too_many_places', 'too_many_places']);
  expect(await saved(customer)).toHaveLength(MAX_SAVED_PLACES);
});

test('recent places come once each, with their last contact, until they are saved', async ({ carrier }) => {
  const customer = await carrier.customer();
  const recent = async (viewer) => (await viewer.call(placeRoutes.recent)).items;
  const pinnedAgain = { ...MARKET, lat: MARKET.lat + 0.00002, contactName: 'Night shift' };
  await carrier.book(customer);
  await carrier.book(customer, { dropoff: pinnedAgain });
  expect(await recent(customer)).toMatchObject([COLD_STORE, pinnedAgain]);
  expect(await recent(await carrier.customer())).toEqual([]);

  await save(customer, 'Store');
  expect(await recent(customer)).toMatchObject([pinnedAgain]);
});
