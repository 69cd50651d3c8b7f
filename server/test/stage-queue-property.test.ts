import { DAY, MINUTE, paymentRoutes, SECOND, STAGES } from '@frostlane/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { A_WHOLE_JOB, jobAt, noticesOf, ticketsOf, timeline } from './support/driving';
import { test } from './support/fixtures';
import { goodSignal, NO_ANSWER, noSignal, queuedPhone } from './support/queued-phone';

const SLOW_MS = 20 * SECOND;

const FATES = {
  delivered: goodSignal,
  dropped: noSignal,
  answerLost: (deliver) => deliver().then(noSignal),
  repeated: (deliver) => Promise.all([deliver(), deliver()]).then(([answer]) => answer),
  serverDown: async () => ({ error: { code: 'unavailable', message: 'Try again', status: 503 } }),
  /** Arrives after the phone has given up on it. */
  slow(deliver, { clock }) {
    clock.skip(SLOW_MS);
    return deliver().then(noSignal);
  },
  /** Arrives after its own retry, and after the request that follows. */
  async overtaken(deliver, { strays }) {
    strays.push(deliver);
    return NO_ANSWER;
  },
};

function badNetwork(clock, fates) {
  const left = [...fates];
  const strays = [];
  let landing = [];
  return async (deliver) => {
    const answer = await FATES[left.shift() ?? 'delivered'](deliver, { clock, strays });
    if (answer.error) return answer;
    await Promise.all(landing.map((stray) => stray()));
    landing = strays.splice(0);
    return answer;
  };
}

const badDay = fc.record({
  fates: fc.array(fc.constantFrom(...Object.keys(FATES)), { minLength: 10, maxLength: 30 }),
  restartsAfter: fc.subarray([...A_WHOLE_JOB.keys()]),
  clockError: fc.constantFrom(0, 0, 10 * MINUTE, -DAY),
  paymentMethod: fc.constantFrom('cash', 'wallet'),
});

test('a job arrives the same however its requests are dropped, repeated and delayed', async ({ carrier }) => {
  const property = fc.asyncProperty(badDay, async ({ fates, restartsAfter, clockError, paymentMethod }) => {
    const job = await jobAt(carrier, 'assigned', { paymentMethod });
    const phone = await queuedPhone(carrier, job, { clockError });
    phone.network = badNetwork(carrier.clock, fates);

    const tappedAt = [];
    let reached;
    for (const [index, report] of A_WHOLE_JOB.entries()) {
      carrier.clock.skip(5 * MINUTE);
      tappedAt.push(+carrier.clock.now());
      reached = report.status ?? reached;
      await phone.tap(report);
      if (restartsAfter.includes(index)) await phone.restart();
      expect(phone.shown().status).toBe(reached);
    }
    await expect.poll(() => phone.queue.send().then(() => phone.record.waiting), { interval: 1 }).toEqual([]);

    const order = await job.view();
    expect(timeline(order)).toEqual(['requested', 'assigned', ...STAGES]);
    expect(order.readings.map(({ valueC }) => valueC)).toEqual([3, 9, 3]);
    expect(order).toMatchObject({ flagged: true, paymentStatus: 'paid', recipientName: 'Goods inwards' });

    // The server can't tell a slow request from a clock that is further off.
    const slack = clockError && fates.includes('slow') ? SLOW_MS : 0;
    const times = [...order.events.slice(2), ...order.readings].map(({ at }) => Date.parse(at)).sort();
    times.forEach((time, index) => expect(Math.abs(time - tappedAt[index])).toBeLessThanOrEqual(slack));

    const wallet = await job.customer.call(paymentRoutes.wallet);
    const charged = paymentMethod === 'wallet' ? Number(order.priceQuote) : 0;
    expect(wallet.available).toBe((500 - charged).toFixed(2));
    expect(await noticesOf(job.customer, 'temp_alert')).toHaveLength(1);
    expect(await ticketsOf(job.driver)).toEqual([]);
    expect(phone.record).toMatchObject({ held: [], alerts: [] });
  });
  await fc.assert(property, { numRuns: 12, endOnFailure: true });
});
