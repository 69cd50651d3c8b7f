import { dispatchRoutes, HOUR, orderRoutes, paymentRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { outcome, timeIn, timeline } from './support/driving';
import { test } from './support/fixtures';

const accept = (driver, { id }) => outcome(driver.call(dispatchRoutes.accept, { id }));

test('of fifty drivers who accept at once, one wins', async ({ carrier }) => {
  const customer = await carrier.customer();
  const drivers = await Promise.all(Array.from({ length: 50 }, () => carrier.driver()));
  const { id } = await carrier.book(customer);

  const answers = await Promise.all(drivers.map((driver) => accept(driver, { id })));
  expect(answers.toSorted()).toEqual(['ok', ...Array(49).fill('taken')]);
  const order = await customer.call(orderRoutes.get, { id });
  expect(order.driverId).toBe(drivers[answers.indexOf('ok')].id);
  expect(timeline(order)).toEqual(['requested', 'assigned']);
});

test('a driver who accepts two jobs for the same time at once gets one', async ({ carrier }) => {
  const customer = await carrier.customer();
  for (const [ahead, refusal] of [
    [0, 'job_active'],
    [5 * HOUR, 'overlap'],
  ]) {
    const driver = await carrier.driver();
    const when = { scheduledAt: timeIn(carrier, ahead) };
    const orders = [await carrier.book(customer, when), await carrier.book(customer, when)];

    const answers = await Promise.all(orders.map((order) => accept(driver, order)));
    expect(new Set(answers)).toEqual(new Set(['ok', refusal]));
    expect(await driver.call(orderRoutes.counts)).toMatchObject({ current: 1 });
  }
});

test('Accept against Cancel ends cancelled, with the hold released and the driver free', async ({
  carrier,
}) => {
  const [customer, driver] = [await carrier.customer({ wallet: '25.00' }), await carrier.driver()];
  const timelines = { ok: ['requested', 'assigned', 'cancelled'], job_cancelled: ['requested', 'cancelled'] };

  for (let round = 0; round < 8; round++) {
    const { id } = await carrier.book(customer, { paymentMethod: 'wallet' });
    // Every other round a request goes first, which lets either side win.
    const headStart = round % 2 ? customer.call(orderRoutes.counts) : Promise.resolve();
    const cancelling = headStart.then(() => customer.call(orderRoutes.cancel, { id }));
    const [answer, order] = await Promise.all([accept(driver, { id }), cancelling]);

    expect(timeline(order)).toEqual(timelines[answer]);
    expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '25.00', held: '0.00' });
    expect(await driver.call(orderRoutes.counts)).toMatchObject({ current: 0 });
    expect(await accept(driver, { id })).toBe('job_cancelled');
  }
});
