import { formatMoney, STAGES } from '@frostlane/core';
import { jobAt, timeline } from '../../server/test/support/driving';
import { PARKED, ROUND_THE_CORNER, tapEach, viewAs, waitingOn } from '../support/driver-job';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

async function offeredJob({ carrier, openPhone }, paymentMethod) {
  const [customer, driver] = await Promise.all([carrier.customer({ wallet: '100.00' }), carrier.driver()]);
  const order = await carrier.book(customer, { dropoff: ROUND_THE_CORNER, paymentMethod });
  return {
    order,
    driver,
    phone: await openPhone(driver, { gps: PARKED }),
    view: () => viewAs(customer, order),
  };
}

test('a whole job takes 7 taps', async ({ carrier, openPhone }) => {
  const { order, driver, phone, view } = await offeredJob({ carrier, openPhone }, 'wallet');
  await phone.tap('Accept');
  await phone.sees('No cash to collect');
  await tapEach(phone, 'Arrived at pickup', 'Loaded', 'Arrived at drop-off', 'Delivered', 'Confirm delivery');
  await phone.sees(formatMoney((await viewAs(driver, order)).driverFee, order.currency));
  await phone.sees('The customer has been told');
  await phone.tap('Done');
  await expect(phone.control('Jobs')).toHaveAttribute('aria-selected', 'true');
  expect(phone.taps).toBe(7);
  expect(await view()).toMatchObject({
    status: 'delivered',
    paymentStatus: 'paid',
    recipientName: 'Goods inwards',
  });
});

test('a whole job for cash takes 8 taps, and done offline with a restart arrives as it happened', async ({
  carrier,
  openPhone,
}) => {
  const { order, driver, phone, view } = await offeredJob({ carrier, openPhone }, 'cash');
  await phone.tap('Accept');
  await phone.sees('Arrived at pickup');
  phone.link.set('cut');
  await tapEach(phone, 'Arrived at pickup', 'Loaded');
  await phone.sees('Arrived at drop-off');

  await phone.reload();
  await phone.sees('Goods inwards');
  await phone.sees(/^Drop-off · \d+ m · \d+ min$/);
  const cash = `I received ${formatMoney(order.priceQuote, order.currency)}`;
  await tapEach(phone, 'Arrived at drop-off', 'Delivered', cash, 'Confirm delivery');
  await phone.sees('You earned');
  await phone.sees('Waiting to send');
  await phone.look('job-delivered-offline');
  await phone.tap('Done');
  expect(phone.taps).toBe(8);
  expect((await view()).status).toBe('assigned');

  const tapped = (await waitingOn(phone, driver)).map(({ at }, index) => ({ at, status: STAGES[index] }));
  phone.link.set('up');
  await expect.poll(() => waitingOn(phone, driver)).toEqual([]);
  const { events, ...arrived } = await view();
  expect(arrived).toMatchObject({ status: 'delivered', paymentStatus: 'paid' });
  expect(events.slice(2)).toMatchObject(tapped);
});

test('acceptance check 10: Loaded with no connection reaches the server with its original time', async ({
  carrier,
  openPhone,
}) => {
  const job = await jobAt(carrier, 'at_pickup');
  const phone = await openPhone(job.driver, { gps: PARKED });
  await phone.tap('Active job');
  await phone.sees('Loaded');
  phone.link.set('cut');
  const before = Date.now();
  await phone.tap('Loaded');
  await phone.sees(/^Loaded at \d\d:\d\d is waiting to send$/);
  const after = Date.now();
  await phone.look('job-offline');
  expect((await job.view()).status).toBe('at_pickup');

  phone.link.set('up');
  await phone.seesNo('Waiting to send');
  const { status, at, receivedAt } = (await job.view()).events.at(-1);
  expect(status).toBe('in_transit');
  const times = [before, Date.parse(at), after, Date.parse(receivedAt)];
  expect(times).toEqual(times.toSorted());
});

test('a full phone, a double tap and a lost answer leave exactly one event', async ({
  carrier,
  openPhone,
}) => {
  const job = await jobAt(carrier, 'assigned');
  const phone = await openPhone(job.driver, { gps: PARKED });
  await phone.tap('Active job');
  const setItem = await phone.evaluateHandle(() => Storage.prototype.setItem);
  await phone.evaluate((original) => {
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('stage-queue')) throw new Error('Disk full');
      original.call(this, key, value);
    };
  }, setItem);
  await phone.tap('Arrived at pickup');
  await phone.sees('Not saved. Free some space on this phone, then tap again.');
  await phone.evaluate((original) => void (Storage.prototype.setItem = original), setItem);

  await phone.route('**/stage', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.control('Arrived at pickup').dblclick({ delay: 30 });
  await expect.poll(async () => (await job.view()).status).toBe('at_pickup');
  await expect.poll(() => waitingOn(phone, job.driver)).toEqual([]);
  await phone.sees('Loaded');
  expect(timeline(await job.view())).toEqual(['requested', 'assigned', 'at_pickup']);
});
