import { dispatchRoutes, HOUR, MINUTE, orderRoutes, paymentRoutes, staffDriverRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { jobAt, noticesOf, offeredIds, outcome, ticketsOf, timeIn, timeline } from './support/driving';
import { test } from './support/fixtures';

test('an order is offered only to approved, online drivers whose vehicle fits', async ({ carrier }) => {
  const truck = { vehicleType: 'medium_truck' };
  const limitedTo = async (limits) => {
    const driver = await carrier.driver(truck);
    await carrier.admin.call(staffDriverRoutes.approve, { id: driver.id, ...limits });
    return driver;
  };
  const fitting = await limitedTo({ maxWeightKg: 500, maxPallets: 1, minTempC: -18 });
  const others = [
    ['not_approved', await carrier.driver({ ...truck, approved: false })],
    ['not_online', await carrier.driver({ ...truck, online: false })],
    ['not_found', await carrier.driver({ vehicleType: 'large_truck' })],
    ['not_found', await limitedTo({ maxWeightKg: 499 })],
    ['not_found', await limitedTo({ maxPallets: 0 })],
    ['not_found', await limitedTo({ minTempC: -17.9 })],
  ];
  const { id } = await carrier.book(await carrier.customer(), { ...truck, tempClass: 'frozen' });
  await carrier.advance(0);

  expect(await offeredIds(fitting)).toEqual([id]);
  expect(await noticesOf(fitting, 'offer')).toMatchObject([{ orderId: id, title: 'New job for $33.30' }]);
  for (const [code, driver] of others) {
    expect(await offeredIds(driver)).toEqual([]);
    expect(await noticesOf(driver, 'offer')).toEqual([]);
    expect(await outcome(driver.call(dispatchRoutes.accept, { id }))).toBe(code);
  }
});

test('an order whose wallet refused is offered only once it is paid', async ({ carrier }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const { id } = await carrier.book(customer, { paymentMethod: 'wallet' });
  await carrier.advance(20 * MINUTE);
  expect(await offeredIds(driver)).toEqual([]);
  expect(await outcome(driver.call(dispatchRoutes.accept, { id }))).toBe('not_found');

  await carrier.credit(customer, '50.00');
  await customer.call(paymentRoutes.pay, { id });
  await carrier.advance(14 * MINUTE);
  expect(await offeredIds(driver)).toEqual([id]);
});

test('Accept opens the contacts, tells the customer, and takes the offer from the others', async ({
  carrier,
}) => {
  const [customer, winner, loser] = [
    await carrier.customer(),
    await carrier.driver(),
    await carrier.driver(),
  ];
  const socket = await carrier.listen(loser);
  const refreshes = () => socket.heard('changed').filter(({ record }) => record === 'offers').length;
  const { id } = await carrier.book(customer);
  await expect.poll(refreshes).toBe(1);

  const job = await winner.call(dispatchRoutes.accept, { id });
  expect(job).toMatchObject({ startedAt: timeIn(carrier), pickup: { contactPhone: '+59899123456' } });
  expect(timeline(await winner.call(dispatchRoutes.accept, { id }))).toEqual(['requested', 'assigned']);
  expect(await customer.call(orderRoutes.get, { id })).toMatchObject({ driver: { name: 'Sample Driver' } });
  expect(await noticesOf(customer, 'status')).toHaveLength(2);

  await expect.poll(refreshes).toBe(2);
  await carrier.advance(0);
  expect(await offeredIds(loser)).toEqual([]);
  expect(await noticesOf(loser, 'offer')).toEqual([]);
  await expect(loser.call(dispatchRoutes.accept, { id })).rejects.toThrow('Another driver took this job');
});

test('an order waits 15 minutes for a driver, and again after Retry; a Decline sticks', async ({
  carrier,
}) => {
  const [customer, picky, slow] = [await carrier.customer(), await carrier.driver(), await carrier.driver()];
  const { id } = await carrier.book(customer, { scheduledAt: timeIn(carrier, 2 * HOUR) });
  const statusAfter = async (ms) => {
    await carrier.advance(ms);
    return (await customer.call(orderRoutes.get, { id })).status;
  };
  await picky.call(dispatchRoutes.decline, { id });
  await picky.call(dispatchRoutes.decline, { id });

  expect(await statusAfter(2 * HOUR + 15 * MINUTE - 1)).toBe('requested');
  expect(await outcome(customer.call(dispatchRoutes.retry, { id }))).toBe('wrong_status');
  expect(await statusAfter(1)).toBe('unassigned');
  expect(await outcome(slow.call(dispatchRoutes.accept, { id }))).toBe('offer_ended');
  expect(await outcome((await carrier.customer()).call(dispatchRoutes.retry, { id }))).toBe('not_found');

  await customer.call(dispatchRoutes.retry, { id });
  expect([await offeredIds(picky), await offeredIds(slow)]).toEqual([[], [id]]);
  expect(await statusAfter(15 * MINUTE - 1)).toBe('requested');

  // The timer is in the database, so a process that started later runs it.
  carrier.clock.skip(1);
  await (await carrier.addServer()).jobs.runDue();
  expect(await customer.call(orderRoutes.get, { id })).toMatchObject({ status: 'unassigned' });
});

test('a job handed back gets a fresh 15 minutes, with every driver but that one', async ({ carrier }) => {
  const { id, driver, view } = await jobAt(carrier, 'at_pickup', { paymentMethod: 'wallet' });
  const other = await carrier.driver();
  const handBack = (reason) => outcome(driver.call(dispatchRoutes.handBack, { id, reason }));
  await carrier.advance(10 * MINUTE);

  expect(await outcome(driver.call(dispatchRoutes.decline, { id }))).toBe('accepted');
  expect([await handBack('  '), await handBack('Flat tyre'), await handBack('Flat tyre')]).toEqual([
    'invalid',
    'ok',
    'ok',
  ]);
  const order = await view();
  expect(order).toMatchObject({ driver: null, startedAt: null, paymentStatus: 'authorized' });
  expect(order.events.slice(3)).toMatchObject([{ status: 'requested', note: 'Flat tyre' }]);
  expect(await outcome(driver.call(orderRoutes.get, { id }))).toBe('not_found');

  await carrier.advance(14 * MINUTE);
  expect([await offeredIds(driver), await offeredIds(other)]).toEqual([[], [id]]);
  await carrier.advance(MINUTE);
  expect(await view()).toMatchObject({ status: 'unassigned' });
});

test('after loading, a driver reports a problem instead of handing back', async ({ carrier }) => {
  const { id, driver, view } = await jobAt(carrier, 'in_transit');
  const problem = { id, message: 'The cooler has stopped' };
  expect(await outcome(driver.call(dispatchRoutes.handBack, { id, reason: 'Tired' }))).toBe('loaded');
  expect(await outcome((await carrier.driver()).call(dispatchRoutes.reportProblem, problem))).toBe(
    'not_found',
  );

  await driver.call(dispatchRoutes.reportProblem, problem, 'key');
  await driver.call(dispatchRoutes.reportProblem, problem, 'key');
  expect(await ticketsOf(driver)).toMatchObject([{ orderId: id, urgent: true, status: 'open' }]);
  expect(await view()).toMatchObject({ status: 'in_transit' });
});
