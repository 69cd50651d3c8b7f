import {
  dispatchRoutes,
  earningsRoutes,
  HOUR,
  MINUTE,
  orderRoutes,
  paymentRoutes,
  STAGES,
  userRoutes,
} from '@frostlane/core';
import { expect } from 'vitest';
import { assignDriver, listFittingDrivers } from '../src/dispatch/assign';
import { finishDelivery } from '../src/dispatch/delivery';
import { listLateReports } from '../src/dispatch/late-reports';
import { findSignature } from '../src/dispatch/signatures';
import { asStaff, moveAsStaff } from './support/back-office';
import { jobAt, noticesOf, outcome, ticketsOf, timeIn, timeline } from './support/driving';
import { test as base } from './support/fixtures';

const PROOF = { recipientName: 'Goods inwards', cashCollected: true };
const signature = [[[10, 20]]];

const test = base.extend({
  office: ({ carrier }, use) =>
    use({
      assign: ({ id }, driver) => asStaff(carrier, (work, staff) => assignDriver(work, id, driver.id, staff)),
      finish: ({ id }, proof = PROOF) =>
        asStaff(carrier, (work, staff) => finishDelivery(work, id, staff, proof)),
      cancel: (order) => moveAsStaff(carrier, order, { to: 'cancelled' }),
      read: (query, { id }) => asStaff(carrier, (work) => query(work, id)),
    }),
});

async function sendWholeJob(job) {
  const answers = new Set();
  for (const status of STAGES) answers.add(await outcome(job.stage({ status, ...PROOF, signature })));
  return [...answers];
}

test('staff see who fits, and assign an offline driver to an order that found none', async ({
  carrier,
  office,
}) => {
  const { customer, driver: busy } = await jobAt(carrier, 'in_transit');
  const [resting, free] = [await carrier.driver({ online: false }), await carrier.driver()];
  const [truck, unchecked] = [
    await carrier.driver({ vehicleType: 'large_truck' }),
    await carrier.driver({ approved: false }),
  ];
  const order = await carrier.book(customer);
  const uncovered = await carrier.book(await carrier.customer(), { paymentMethod: 'wallet' });
  await carrier.advance(15 * MINUTE);

  expect(await office.read(listFittingDrivers, order)).toMatchObject([
    { id: free.id, online: true, clash: null },
    { id: resting.id, online: false, clash: null },
    { id: busy.id, clash: { code: 'job_active' } },
  ]);
  expect(await outcome(office.assign(order, busy))).toBe('job_active');
  expect(await outcome(office.assign(order, truck))).toBe('no_fit');
  expect(await outcome(office.assign(order, unchecked))).toBe('not_approved');
  expect(await outcome(office.assign(uncovered, free))).toBe('not_covered');

  await office.assign(order, resting);
  await office.assign(order, resting);
  expect(await resting.call(userRoutes.me)).toMatchObject({ driver: { online: true } });
  expect(timeline(await carrier.drive(resting, order))).toEqual([
    'requested',
    'unassigned',
    'assigned',
    ...STAGES,
  ]);
});

test('a driver whose job was reassigned is told so, and what they report is kept', async ({
  carrier,
  office,
}) => {
  const job = await jobAt(carrier, 'at_pickup');
  const [next, bystander] = [await carrier.driver(), await carrier.driver()];
  await office.assign(job, next);
  await carrier.advance(0);
  expect(await noticesOf(bystander, 'offer')).toEqual([]);

  expect(await sendWholeJob(job)).toEqual(['job_reassigned']);
  expect(await job.view()).toMatchObject({ status: 'assigned', driverId: next.id, paymentStatus: 'unpaid' });
  const kept = await office.read(listLateReports, job);
  expect(kept).toMatchObject(STAGES.slice(1).map((status) => ({ status, driverId: job.driver.id })));
  expect(await ticketsOf(job.driver)).toMatchObject([{ urgent: true, orderId: job.id }]);

  await office.cancel(job);
  expect(await office.finish(job)).toMatchObject({ status: 'delivered', driverId: job.driver.id });
  expect(await job.driver.call(earningsRoutes.totals)).toMatchObject({ jobs: 1, cashCollected: '20.80' });
});

test('a job cancelled while its driver was offline keeps their reports, and can be charged', async ({
  carrier,
  office,
}) => {
  const job = await jobAt(carrier, 'assigned', { paymentMethod: 'wallet' });
  const arrivedAt = timeIn(carrier, MINUTE);
  await carrier.advance(10 * MINUTE);
  await job.customer.call(orderRoutes.cancel, { id: job.id });
  await carrier.advance(30 * MINUTE);

  await expect(job.stage({ status: 'at_pickup', at: arrivedAt })).rejects.toMatchObject({
    status: 409,
    message: 'This job was cancelled',
  });
  expect(await outcome(job.read({ valueC: 4, at: arrivedAt }))).toBe('job_cancelled');
  expect(await ticketsOf(job.driver)).toEqual([]);
  await sendWholeJob(job);
  expect(await sendWholeJob(job)).toEqual(['job_cancelled']);

  const deliveredAt = timeIn(carrier);
  expect(await job.view()).toMatchObject({ status: 'cancelled', readings: [{ valueC: 4, at: arrivedAt }] });
  expect(await office.read(listLateReports, job)).toMatchObject([{ at: arrivedAt }, {}, {}, PROOF]);
  expect(await ticketsOf(job.driver)).toMatchObject([{ urgent: true, orderId: job.id }]);

  await carrier.advance(HOUR);
  await office.finish(job);
  expect(await job.view()).toMatchObject({
    status: 'delivered',
    paymentStatus: 'paid',
    finishedAt: deliveredAt,
  });
  expect(await office.read(findSignature, job)).toEqual(signature);
  expect(await outcome(office.finish(job))).toBe('wrong_status');
  expect(await sendWholeJob(job)).toEqual(['ok']);
  expect(await job.customer.call(paymentRoutes.wallet)).toMatchObject({ available: '479.20', held: '0.00' });
});

test('staff finish a job for a dead phone, whose queue later signs it and disputes the cash', async ({
  carrier,
  office,
}) => {
  const job = await jobAt(carrier, 'in_transit');
  expect(await outcome(office.assign(job, await carrier.driver()))).toBe('loaded');
  expect(await outcome(office.finish(job, { recipientName: 'Dock office' }))).toBe('invalid');
  await office.finish(job, { recipientName: 'Dock office', cashCollected: false });

  expect(await sendWholeJob(job)).toEqual(['ok']);
  const order = await job.view();
  expect(timeline(order)).toEqual(['requested', 'assigned', 'at_pickup', 'in_transit', 'delivered']);
  expect(order).toMatchObject({ recipientName: PROOF.recipientName, paymentStatus: 'unpaid' });
  expect(await office.read(findSignature, job)).toEqual(signature);
  expect((await ticketsOf(job.driver)).map(({ subject }) => subject)).toEqual([
    'Check the cash for FL-10001',
    'Cash not received for FL-10001',
  ]);
});

test('an order that nobody drove cannot be delivered, nor written to by a driver who gave it up', async ({
  carrier,
  office,
}) => {
  const job = await jobAt(carrier, 'assigned');
  await job.driver.call(dispatchRoutes.handBack, { id: job.id, reason: 'Flat tyre' });
  expect(await sendWholeJob(job)).toEqual(['job_reassigned']);
  expect(await outcome(job.read({ valueC: 20 }))).toBe('job_reassigned');

  await office.cancel(job);
  expect(await outcome(office.finish(job))).toBe('not_started');
  expect(await job.view()).toMatchObject({ status: 'cancelled', flagged: false, readings: [] });
});
