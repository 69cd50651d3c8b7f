import { dispatchRoutes, MINUTE } from '@frostlane/core';
import { expect } from 'vitest';
import { jobAt, noticesOf, outcome, timeIn } from './support/driving';
import { test } from './support/fixtures';

const valuesOf = (readings) => readings.map(({ valueC }) => valueC);

test('each reading reaches the customer; one out of range alerts once and flags for good', async ({
  carrier,
}) => {
  const job = await jobAt(carrier, 'in_transit');
  const socket = await carrier.listen(job.customer);

  await job.read({ valueC: 0 });
  expect(await job.read({ valueC: 5 })).toMatchObject({ flagged: false });
  await expect.poll(() => socket.heard('changed')).toEqual(Array(2).fill({ record: 'order', id: job.id }));

  await Promise.all([
    job.read({ valueC: 9 }),
    job.read({ valueC: '9,0' }, 'key'),
    job.read({ valueC: 9 }, 'key'),
  ]);
  for (const valueC of [9, -0.1, 3]) {
    await carrier.advance(MINUTE);
    await job.read({ valueC });
  }
  const order = await carrier.drive(job.driver, job);
  expect(order).toMatchObject({ status: 'delivered', flagged: true, lastReading: { valueC: 3 } });
  expect(valuesOf(order.readings)).toEqual([0, 5, 9, 9, -0.1, 3]);

  await expect.poll(() => socket.heard('status').at(-1)?.status).toBe('delivered');
  expect(valuesOf(socket.heard('temp_alert'))).toEqual([9, 9, -0.1]);
  expect((await noticesOf(job.customer, 'temp_alert')).map(({ title }) => title)).toEqual([
    'Your load is too cold: −0.1 °C',
    'Your load is too warm: 9.0 °C',
    'Your load is too warm: 9.0 °C',
  ]);
});

test('a frozen reading is understood however it is typed, and a slip is refused', async ({ carrier }) => {
  const job = await jobAt(carrier, 'in_transit', { tempClass: 'frozen', vehicleType: 'medium_truck' });
  for (const valueC of ['-18', '−18', '–18', '-18,0', '-18 °C']) {
    carrier.clock.skip(MINUTE);
    await job.read({ valueC });
  }
  for (const valueC of ['', null, undefined, -180, 60.1, 'cold']) {
    expect(await outcome(job.read({ valueC }))).toBe('invalid');
  }
  expect(await job.view()).toMatchObject({ flagged: false, readings: Array(5).fill({ valueC: -18 }) });
  expect(await job.read({ valueC: -17.9 })).toMatchObject({ flagged: true });
});

test('only the job’s driver adds readings, and only those taken before the delivery', async ({ carrier }) => {
  const job = await jobAt(carrier, 'at_dropoff');
  const reading = { id: job.id, valueC: 4, at: timeIn(carrier, MINUTE) };
  expect(await outcome((await carrier.driver()).call(dispatchRoutes.addReading, reading))).toBe('not_found');
  await carrier.advance(2 * MINUTE);
  await carrier.drive(job.driver, job);
  await carrier.advance(MINUTE);

  expect(await outcome(job.read({ valueC: 20 }))).toBe('job_finished');
  expect(await job.read(reading)).toMatchObject({ flagged: false, readings: [{ at: reading.at }] });
});
