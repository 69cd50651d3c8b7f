import { dispatchRoutes, HOUR, MINUTE, recordRoutes, signaturePath } from '@frostlane/core';
import { describe, expect } from 'vitest';
import { MARKET, stoppedClock } from './support/carrier';
import { test } from './support/fixtures';

const SIGNATURE = [
  [
    [10, 20],
    [300, 150],
  ],
];

const textOf = ({ html }) => html.slice(html.indexOf('<body')).replace(/(\s*<[^>]+>\s*)+/g, ' ');

async function deliver(
  carrier,
  customer,
  { readings = [], everyMs = 30 * MINUTE, recipientName = 'Dock office', ...booking },
) {
  const driver = await carrier.driver({ plate: 'STP 4821', vehicleType: 'medium_truck' });
  const order = await carrier.book(customer, { vehicleType: 'medium_truck', ...booking });
  const { id } = await carrier.drive(driver, order, 'at_dropoff');
  const now = () => ({ id, at: carrier.clock.now().toISOString() });
  for (const valueC of readings) {
    await driver.call(dispatchRoutes.addReading, { ...now(), valueC });
    carrier.clock.skip(everyMs);
  }
  const proof = { recipientName, cashCollected: true, signature: SIGNATURE };
  await driver.call(dispatchRoutes.stage, { ...now(), status: 'delivered', ...proof });
  return customer.call(recordRoutes.get, { id });
}

test('the record holds the whole delivery, in the operator’s time zone', async ({ carrier }) => {
  const record = await deliver(carrier, await carrier.customer(), {
    tempClass: 'frozen',
    readings: [-20, -17.9, -18],
  });
  expect(record.fileName).toBe('Frostlane-Delivery-record-FL-10001.pdf');
  for (const fact of [
    'Delivered on 5 March 2047, 10:30',
    'Flagged: 1 of 3 readings out of range',
    'Pickup Frigorífico Kali Porongos 2944',
    'Drop-off Mercado Modelo',
    'Medium truck · STP 4821 Sample Driver',
    'Received by Dock office',
    'Base fare $32.00 2.0 km × $2.10 $4.20 Frozen surcharge, 15 % $5.43 Total $41.63 Paid in cash',
    '5 Mar 09:00 −20.0 °C 5 Mar 09:30 ▲ −17.9 °C 5 Mar 10:00 −18.0 °C',
    'The driver typed each reading',
  ]) {
    expect(textOf(record)).toContain(fact);
  }
  expect(record.html).toContain(signaturePath(SIGNATURE));
});

test('a lone reading of zero is charted and in range', async ({ carrier }) => {
  const record = await deliver(carrier, await carrier.customer(), { readings: [0] });
  expect(textOf(record)).toContain('1 of 1 reading in range');
  expect(record.html).toMatch(/<circle cx="[\d.]+" cy="[\d.]+"/);
});

test('users’ text stays text', async ({ carrier }) => {
  const text = '<b>مطعم النور & Пекарня';
  const customer = await carrier.customer({ name: text, businessName: text });
  const dropoff = { ...MARKET, label: text, detail: text, contactName: text };
  const { html } = await deliver(carrier, customer, {
    dropoff,
    description: text,
    reference: text,
    recipientName: text,
  });
  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;مطعم النور &amp; Пекарня/g)).toHaveLength(8);
});

test('only its customer and staff get a record, which claims no delivery before there is one', async ({
  carrier,
}) => {
  const [customer, driver, stranger] = [
    await carrier.customer(),
    await carrier.driver(),
    await carrier.customer(),
  ];
  const { id } = await carrier.drive(driver, await carrier.book(customer), 'in_transit');
  const record = await customer.call(recordRoutes.get, { id });
  expect(textOf(record)).toContain('In transit, not delivered yet No temperature was logged');
  expect(await carrier.admin.call(recordRoutes.get, { id })).toEqual(record);
  await expect(stranger.call(recordRoutes.get, { id })).rejects.toMatchObject({ status: 404 });
  await expect(driver.call(recordRoutes.get, { id })).rejects.toMatchObject({ status: 403 });
});

describe('on the night when the clocks go back', () => {
  const clock = stoppedClock('2047-11-03T05:30:00Z');
  test.override({ carrierOptions: { clock, settings: { TIME_ZONE: 'America/New_York' } } });

  test('the two half past ones are told apart', async ({ carrier }) => {
    const record = await deliver(carrier, await carrier.customer(), { readings: [2, 3], everyMs: HOUR });
    expect(textOf(record)).toContain('3 Nov 01:30 GMT-4 2.0 °C 3 Nov 01:30 GMT-5 3.0 °C');
  });
});
