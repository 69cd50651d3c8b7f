import { DAY, dispatchRoutes, HOUR, MINUTE, orderRoutes, userRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { enforceStanding } from '../src/dispatch/standing';
import { asStaff } from './support/back-office';
import { jobAt, noticesOf, offeredIds, outcome, timeIn, timeline } from './support/driving';
import { test } from './support/fixtures';

const switchTo = (driver, online) => outcome(driver.call(dispatchRoutes.setOnline, { online }));
const isOnline = async (driver) => (await driver.call(userRoutes.me)).driver.online;

async function setLicence(driver, licenceExpiry) {
  const me = await driver.call(userRoutes.me);
  await driver.call(userRoutes.saveProfile, { ...me, ...me.driver, licenceExpiry });
}

test('a job over an hour away waits, with one reminder, until Start', async ({ carrier }) => {
  const job = await jobAt(carrier, 'assigned', { scheduledAt: timeIn(carrier, 3 * HOUR) });
  const { id, driver } = job;
  const socket = await carrier.listen(job.customer);
  expect(await job.view()).toMatchObject({ status: 'assigned', startedAt: null });
  expect(await outcome(job.stage({ status: 'at_pickup' }))).toBe('not_started');
  expect(await outcome(job.read({ valueC: 3 }))).toBe('not_started');
  expect(await switchTo(driver, false)).toBe('ok');

  await carrier.advance(2 * HOUR - 1);
  expect(await noticesOf(driver, 'reminder')).toEqual([]);
  await carrier.advance(1);
  expect(await noticesOf(driver, 'reminder')).toMatchObject([{ orderId: id, title: 'Pickup at 12:00' }]);

  const startedAt = timeIn(carrier);
  await driver.call(dispatchRoutes.start, { id });
  await expect.poll(() => socket.heard('changed')).toContainEqual({ record: 'order', id });
  expect([await isOnline(driver), await switchTo(driver, false)]).toEqual([true, 'job_active']);

  await carrier.advance(2 * HOUR);
  expect(await driver.call(dispatchRoutes.start, { id })).toMatchObject({ status: 'assigned', startedAt });
  expect(await outcome(job.stage({ status: 'at_pickup' }))).toBe('ok');
});

test('a job not started by its pickup time goes back on offer', async ({ carrier }) => {
  const { id, driver, view } = await jobAt(carrier, 'assigned', { scheduledAt: timeIn(carrier, 2 * HOUR) });
  const other = await carrier.driver();
  await carrier.advance(2 * HOUR - 1);
  expect(await offeredIds(other)).toEqual([]);
  await carrier.advance(1);

  expect(timeline(await view())).toEqual(['requested', 'assigned', 'requested']);
  expect(await offeredIds(other)).toEqual([id]);
  expect(await noticesOf(driver, 'status')).toHaveLength(1);
  expect(await outcome(driver.call(dispatchRoutes.start, { id }))).toBe('job_reassigned');
});

test('an offer that clashes with a job in hand says why, and cannot be accepted', async ({ carrier }) => {
  // The drive takes 4 minutes, so a job keeps its driver for 34 from its pickup time.
  const { customer, driver } = await jobAt(carrier, 'assigned', { scheduledAt: timeIn(carrier, HOUR) });
  const bookIn = (minutes) => carrier.book(customer, { scheduledAt: timeIn(carrier, minutes * MINUTE) });
  await carrier.drive(driver, await bookIn(300), 'assigned');

  const cases = [[0, 'job_active'], [93, 'overlap'], [267, 'overlap'], [333, 'overlap'], [94], [266], [334]];
  for (const [minutes, code] of cases) {
    const { id } = await bookIn(minutes);
    await carrier.advance(0);
    const [offer] = (await driver.call(dispatchRoutes.offers)).items;
    const notified = (await noticesOf(driver, 'offer')).some(({ orderId }) => orderId === id);
    const answer = await outcome(driver.call(dispatchRoutes.accept, { id }));
    expect([minutes, offer.clash?.code, notified, answer]).toEqual([minutes, code, !code, code ?? 'ok']);
  }
});

test('upcoming jobs start one at a time, in their order', async ({ carrier }) => {
  const first = await jobAt(carrier, 'assigned', { scheduledAt: timeIn(carrier, 2 * HOUR) });
  const { customer, driver } = first;
  const second = await carrier.book(customer, { scheduledAt: timeIn(carrier, 4 * HOUR) });
  await carrier.drive(driver, second, 'assigned');
  const start = ({ id }) => outcome(driver.call(dispatchRoutes.start, { id }));

  expect([await start(second), await start(first), await start(second)]).toEqual([
    'job_active',
    'ok',
    'job_active',
  ]);
  await carrier.drive(driver, first);
  expect(await start(second)).toBe('ok');
});

test.for([
  [
    'is suspended',
    'suspended',
    (carrier, { id }) =>
      asStaff(carrier, async (work, staff) => {
        await work.db.updateTable('drivers').set({ suspended: true }).where('userId', '=', id).execute();
        await enforceStanding(work, id, staff);
      }),
  ],
  [
    'has a licence that runs out',
    'licence_expired',
    async (carrier, driver) => {
      await setLicence(driver, '2047-03-05');
      await carrier.advance(15 * HOUR - 1);
      expect(await driver.call(orderRoutes.counts)).toMatchObject({ current: 2 });
      await carrier.advance(1);
    },
  ],
  ['enters an expired licence', 'licence_expired', (_, driver) => setLicence(driver, '2047-03-04')],
])(
  'a driver who %s loses upcoming jobs, but finishes the one under way',
  async ([, code, befall], { carrier }) => {
    const active = await jobAt(carrier, 'in_transit');
    const { customer, driver } = active;
    const { id } = await carrier.book(customer, { scheduledAt: timeIn(carrier, 2 * DAY) });
    await carrier.drive(driver, { id }, 'assigned');

    await befall(carrier, driver);
    expect(await customer.call(orderRoutes.get, { id })).toMatchObject({ status: 'requested', driver: null });
    expect([await isOnline(driver), await offeredIds(driver)]).toEqual([true, []]);

    expect(await carrier.drive(driver, active)).toMatchObject({ status: 'delivered' });
    await carrier.advance(0);
    expect([await isOnline(driver), await switchTo(driver, true)]).toEqual([false, code]);
  },
);

test('a driver is warned 30 days before their licence expires, unless they have renewed it', async ({
  carrier,
}) => {
  const licence = { licenceExpiry: '2047-04-06' };
  const [lapsing, renewed] = [await carrier.driver(licence), await carrier.driver(licence)];
  const warnings = async (driver) =>
    (await noticesOf(driver, 'account')).filter(({ title }) => /licence/.test(title));
  await setLicence(renewed, '2052-04-06');
  await setLicence(lapsing, '2047-04-06');

  await carrier.advance(DAY);
  expect(await warnings(lapsing)).toEqual([]);
  await carrier.advance(2 * DAY);
  expect(await warnings(lapsing)).toMatchObject([{ title: 'Your licence expires on 6 April' }]);
  expect(await warnings(renewed)).toEqual([]);
});
