import { DAY, dispatchRoutes, MINUTE, orderRoutes, SECOND, STAGES } from '@frostlane/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { findSignature } from '../src/dispatch/signatures';
import { asStaff } from './support/back-office';
import { A_WHOLE_JOB, jobAt, noticesOf, outcome, ticketsOf, timeIn, timeline } from './support/driving';
import { test } from './support/fixtures';

const DELIVERY = { status: 'delivered', recipientName: 'Goods inwards', cashCollected: true };

test('a stage keeps its original time, held between the event before and now', async ({ carrier }) => {
  const job = await jobAt(carrier, 'at_pickup');
  const loadedAt = timeIn(carrier, 5 * MINUTE);
  await carrier.advance(20 * MINUTE);
  const now = timeIn(carrier);

  await job.stage({ status: 'in_transit', at: loadedAt, sentAt: now });
  await job.stage({ status: 'at_dropoff', at: '1970-01-01T00:00:00Z' });
  const { events } = await job.stage({ ...DELIVERY, at: timeIn(carrier, DAY) });
  expect(events.slice(3)).toMatchObject([{ at: loadedAt, receivedAt: now }, { at: loadedAt }, { at: now }]);
});

test('a repeated stage makes one event and no error, with or without a key, however late', async ({
  carrier,
}) => {
  const job = await jobAt(carrier, 'assigned');
  const arrival = { status: 'at_pickup' };
  const taps = await Promise.all([
    job.stage(arrival),
    job.stage(arrival),
    job.stage(arrival, 'a'),
    job.stage(arrival, 'a'),
  ]);
  expect(taps.map(({ status }) => status)).toEqual(Array(4).fill('at_pickup'));

  const delivered = await carrier.drive(job.driver, job);
  await carrier.advance(3 * DAY);
  for (const status of STAGES) {
    expect(await job.stage({ status, recipientName: 'Someone else', cashCollected: false })).toEqual(
      delivered,
    );
  }
  expect(timeline(delivered)).toEqual(['requested', 'assigned', ...STAGES]);
  expect(await noticesOf(job.customer, 'status')).toHaveLength(6);
  expect(await ticketsOf(job.driver)).toEqual([]);
});

test('a refused stage changes nothing, and holds up nothing after it', async ({ carrier }) => {
  const job = await jobAt(carrier, 'assigned');
  const report = { id: job.id, status: 'at_pickup', at: timeIn(carrier) };
  expect(await outcome((await carrier.driver()).call(dispatchRoutes.stage, report))).toBe('not_found');
  expect(await outcome(job.customer.call(dispatchRoutes.stage, report))).toBe('forbidden');
  expect(await outcome(job.stage({ status: 'in_transit' }))).toBe('wrong_status');
  expect(await outcome(job.stage(DELIVERY))).toBe('wrong_status');
  expect(timeline(await job.stage(report))).toEqual(['requested', 'assigned', 'at_pickup']);
});

test('a delivery takes a recipient, a word on the cash, and a signature made of points', async ({
  carrier,
}) => {
  const job = await jobAt(carrier, 'at_dropoff');
  const faults = [
    ['recipientName', { recipientName: 'x'.repeat(101) }],
    ['cashCollected', { cashCollected: 'yes' }],
    ['signature', { signature: '<svg><path d="M0 0"/></svg>' }],
    ['signature.0.0.0', { signature: [[['"/>', 1]]] }],
    ['signature.0.0.1', { signature: [[[1, 301]]] }],
    ['signature', { signature: [Array(2001).fill([1, 1])] }],
  ];
  for (const [field, fault] of faults) {
    const refusal = await job.stage({ ...DELIVERY, ...fault }).catch((error) => error);
    expect([refusal.status, Object.keys(refusal.fields)]).toEqual([400, [field]]);
  }
  expect(await job.view()).toMatchObject({ status: 'at_dropoff', paymentStatus: 'unpaid' });

  const signature = [
    [
      [0, 0],
      [600, 300],
    ],
    [[20, 30]],
  ];
  const recipientName = "O'Brien & Sons <b>";
  await job.stage({ ...DELIVERY, recipientName, signature });
  expect(await job.view()).toMatchObject({ status: 'delivered', paymentStatus: 'paid', recipientName });
  expect(await asStaff(carrier, (work) => findSignature(work, job.id))).toEqual(signature);
});

test('"Cash not received" leaves a cash order unpaid and tells staff once', async ({ carrier }) => {
  const unpaid = { ...DELIVERY, cashCollected: false };
  const cash = await jobAt(carrier, 'at_dropoff');
  await cash.stage(unpaid);
  expect(await cash.stage(unpaid)).toMatchObject({ status: 'delivered', paymentStatus: 'unpaid' });
  expect(await ticketsOf(cash.driver)).toMatchObject([
    { orderId: cash.id, subject: 'Cash not received for FL-10001' },
  ]);

  const invoice = await jobAt(carrier, 'at_dropoff', { paymentMethod: 'invoice' });
  expect(await invoice.stage(DELIVERY)).toMatchObject({ status: 'delivered', paymentStatus: 'unpaid' });
});

/** What becomes of the tries of each queued action, before the one that is answered. */
const mishaps = fc.array(
  fc.array(fc.constantFrom('dropped', 'answer_lost', 'doubled', 'delayed'), { maxLength: 2 }),
  {
    minLength: A_WHOLE_JOB.length,
    maxLength: A_WHOLE_JOB.length,
  },
);
const clockErrors = [0, 10 * MINUTE, -10 * MINUTE, DAY, -DAY];

test('a job done offline arrives whole and once, whatever the network and the phone’s clock do', async ({
  carrier,
}) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];

  async function driveOffline(fates, clockError) {
    const { id } = await carrier.drive(driver, await carrier.book(customer), 'assigned');
    const truth = A_WHOLE_JOB.map((action, index) => ({
      ...action,
      at: timeIn(carrier, (index + 1) * MINUTE),
    }));
    carrier.clock.skip(30 * MINUTE);

    const stragglers = [];
    for (const [index, action] of truth.entries()) {
      const route = action.status ? dispatchRoutes.stage : dispatchRoutes.addReading;
      const at = new Date(Date.parse(action.at) + clockError).toISOString();
      for (const fate of [...fates[index], 'answered']) {
        const request = { ...action, id, at, sentAt: timeIn(carrier, clockError) };
        const send = () => driver.call(route, request);
        if (fate === 'delayed') stragglers.unshift(send);
        else if (fate !== 'dropped') await Promise.all([send(), fate === 'doubled' && send()]);
        carrier.clock.skip(15 * SECOND);
      }
      if (index % 3 === 0) for (const send of stragglers.splice(0)) await send();
    }

    const order = await customer.call(orderRoutes.get, { id });
    const stages = truth.filter(({ status }) => status).map(({ status, at }) => ({ status, at }));
    expect(order.events.slice(2)).toMatchObject(stages);
    expect(order.readings).toMatchObject(truth.filter(({ status }) => !status));
    expect(order).toMatchObject({ flagged: true, paymentStatus: 'paid', recipientName: 'Goods inwards' });
    expect((await noticesOf(customer, 'temp_alert')).filter(({ orderId }) => orderId === id)).toHaveLength(1);
  }

  await fc.assert(fc.asyncProperty(mishaps, fc.constantFrom(...clockErrors), driveOffline), { numRuns: 15 });
});
