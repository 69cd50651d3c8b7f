import { dispatchRoutes, orderRoutes, paymentRoutes, vehicleRoutes } from '@frostlane/core';
import { describe, expect } from 'vitest';
import { COLD_STORE, MARKET } from './support/carrier';
import { test } from './support/fixtures';

const raiseTariff = ({ db }) =>
  db.updateTable('vehicleTariffs').set({ base: '25.00' }).where('vehicleType', '=', 'small_van').execute();

test('12 km in a small van costs the base and 12 times the price of a km', async ({ carrier }) => {
  const dropoff = { ...MARKET, lat: COLD_STORE.lat + 0.108, lng: COLD_STORE.lng };
  expect(await carrier.book(await carrier.customer(), { dropoff })).toMatchObject({
    status: 'requested',
    vehicleType: 'small_van',
    distanceKm: 12,
    priceQuote: '34.80',
    priceLines: { base: '18.00', distanceCharge: '16.80', frozenSurcharge: '0.00' },
  });
});

test('a quote lists only the types that fit, cheapest first', async ({ carrier }) => {
  const customer = await carrier.customer();
  const booking = await carrier.booking(customer);
  const quoted = async (load) => {
    const { items } = await customer.call(vehicleRoutes.quote, { ...booking, ...load });
    return items.map(({ vehicleType, price }) => `${vehicleType} ${price}`);
  };
  expect(await quoted({ weightKg: 800 })).toEqual([
    'small_van 20.80',
    'medium_truck 36.20',
    'large_truck 61.40',
  ]);
  expect(await quoted({ tempClass: 'frozen' })).toEqual(['medium_truck 41.63', 'large_truck 70.61']);
  expect(await quoted({ pallets: 9 })).toEqual(['large_truck 61.40']);
  expect(await quoted({ weightKg: 12000.01 })).toEqual([]);
});

test('a price that changed since the quote is refused with the new one', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100' });
  const booking = await carrier.booking(customer, { paymentMethod: 'wallet' });
  await raiseTariff(carrier);
  await expect(customer.call(orderRoutes.book, booking, 'key')).rejects.toMatchObject({
    code: 'price_changed',
    details: { price: '27.80' },
  });
  await customer.call(orderRoutes.book, { ...booking, priceQuote: '27.80' }, 'key');
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '72.20', held: '27.80' });
});

test('a later tariff touches neither the price nor the driver’s fee', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100' });
  const order = await carrier.book(customer, { paymentMethod: 'wallet' });
  await raiseTariff(carrier);
  await carrier.db.updateTable('terms').set({ driverSharePercent: '50' }).execute();
  expect(await carrier.drive(await carrier.driver(), order)).toMatchObject({
    priceQuote: '20.80',
    priceLines: { base: '18.00' },
    driverFee: '16.64',
  });
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '79.20', held: '0.00' });
});

test('a booking is understood as people type it', async ({ carrier }) => {
  const customer = await carrier.customer();
  const description = '🧊'.repeat(300);
  const pickup = { ...COLD_STORE, contactPhone: '099 123 456' };
  expect(
    await carrier.book(customer, { weightKg: ' 500,5 kg', priceQuote: '20,8', description, pickup }),
  ).toMatchObject({
    weightKg: 500.5,
    description,
    pickup: { contactPhone: '+59899123456' },
  });
  await expect(carrier.book(customer, { weightKg: '1,200' })).rejects.toMatchObject({
    fields: { weightKg: expect.stringContaining('1200 or 1.2') },
  });
});

describe('where the clocks go forward on 10 March', () => {
  test.override({ carrierOptions: { settings: { TIME_ZONE: 'America/New_York' } } });

  test('a pickup is one instant for customer, driver and staff', async ({ carrier }) => {
    const [customer, driver] = [await carrier.customer(), await carrier.driver()];
    for (const [scheduledAt, instant] of [
      ['2047-03-09T23:59:00-05:00', '2047-03-10T04:59:00.000Z'],
      ['2047-03-10T06:30:00-04:00', '2047-03-10T10:30:00.000Z'],
      ['2047-03-19T08:00:00-04:00', '2047-03-19T12:00:00.000Z'],
    ]) {
      const { id } = await carrier.book(customer, { scheduledAt });
      await driver.call(dispatchRoutes.accept, { id });
      for (const viewer of [customer, driver, carrier.admin]) {
        expect(await viewer.call(orderRoutes.get, { id })).toMatchObject({ scheduledAt: instant });
      }
    }
  });
});
