import { DAY, dispatchRoutes, earningsRoutes, HOUR, MINUTE, orderRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { outcome, timeIn } from './support/driving';
import { test } from './support/fixtures';

test('earnings count delivered jobs by the operator’s days', async ({ carrier }) => {
  // It is Tuesday 5 March, 09:00 in Montevideo. Each job costs 20.80 and pays 16.64.
  const [customer, driver] = [await carrier.customer({ wallet: '100.00' }), await carrier.driver()];
  const totals = (query) => driver.call(earningsRoutes.totals, query);
  const drive = async (booking, until) =>
    (await carrier.drive(driver, await carrier.book(customer, booking), until)).id;
  expect(await totals()).toMatchObject({ jobs: 0, fees: '0.00', cashCollected: '0.00', rating: null });

  const bookedFirst = await carrier.book(customer, { scheduledAt: timeIn(carrier, 15 * HOUR) });
  const byWallet = await drive({ paymentMethod: 'wallet' });
  const cancelled = await drive({}, 'assigned');
  await customer.call(orderRoutes.cancel, { id: cancelled });
  await carrier.drive(await carrier.driver(), await carrier.book(customer));

  await carrier.advance(15 * HOUR - MINUTE);
  const unpaid = await drive({}, 'at_dropoff');
  const beforeMidnight = timeIn(carrier);
  await carrier.advance(MINUTE);
  const delivery = { status: 'delivered', recipientName: 'Goods inwards', cashCollected: false };
  await driver.call(dispatchRoutes.stage, { id: unpaid, at: beforeMidnight, ...delivery });
  await carrier.drive(driver, bookedFirst);
  await customer.call(orderRoutes.rate, { id: byWallet, rating: 4 });
  await customer.call(orderRoutes.rate, { id: bookedFirst.id, rating: 5 });

  expect(await totals()).toMatchObject({ from: '2047-03-06', jobs: 1, cashCollected: '20.80', rating: 5 });
  expect(await totals({ from: '2047-03-05', to: '2047-03-05' })).toMatchObject({
    jobs: 2,
    cashCollected: '0.00',
  });
  expect(await totals({ period: 'week' })).toEqual({
    from: '2047-03-04',
    to: '2047-03-06',
    currency: 'USD',
    jobs: 3,
    fees: '49.92',
    cashCollected: '20.80',
    rating: 4.5,
    ratedJobs: 2,
  });

  const pageAfter = (cursor) => driver.call(earningsRoutes.jobs, { period: 'week', limit: 3, cursor });
  const page = await pageAfter();
  expect(page.items.map(({ id }) => id)).toEqual([bookedFirst.id, unpaid, cancelled]);
  expect(await pageAfter(page.next)).toMatchObject({
    items: [{ id: byWallet, dropoff: { contactPhone: null } }],
    next: null,
  });

  await carrier.advance(5 * DAY);
  expect(await totals({ period: 'week' })).toMatchObject({ from: '2047-03-11', jobs: 0 });
});

test('a range that makes no sense is refused', async ({ carrier }) => {
  const driver = await carrier.driver();
  const day = '2047-03-05';
  const faults = [
    { from: day },
    { to: day },
    { from: day, to: '2047-03-04' },
    { from: '2047-02-30', to: day },
    { cursor: '7' },
  ];
  for (const query of faults) expect(await outcome(driver.call(earningsRoutes.jobs, query))).toBe('invalid');
});
