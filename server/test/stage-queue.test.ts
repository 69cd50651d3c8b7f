import { MINUTE, orderRoutes } from '@frostlane/core';
import { expect, vi } from 'vitest';
import { finishDelivery } from '../src/dispatch/delivery';
import { asStaff, moveAsStaff } from './support/back-office';
import { jobAt, timeline } from './support/driving';
import { test } from './support/fixtures';
import { goodSignal, noSignal, queuedPhone } from './support/queued-phone';

const ARRIVED = { status: 'at_pickup' };
const LOADED = { status: 'in_transit' };
const DELIVERED = { status: 'delivered', recipientName: 'Goods inwards', cashCollected: true };

async function inABasement(carrier, status = 'assigned') {
  const job = await jobAt(carrier, status);
  const phone = await queuedPhone(carrier, job);
  phone.network = noSignal;
  return { job, phone };
}

test('a stage tapped twice is queued once, and retried by itself with its key and a fresh sentAt', async ({
  carrier,
}) => {
  const { job, phone } = await inABasement(carrier);
  const tries = [];
  const logged = (fate) => (deliver, request) => tries.push(request) && fate(deliver);
  phone.network = logged((deliver) => deliver().then(noSignal));
  await Promise.all([phone.tap(ARRIVED), phone.tap(ARRIVED)]);
  expect(phone.record.waiting).toHaveLength(1);

  carrier.clock.skip(MINUTE);
  phone.network = logged(goodSignal);
  await expect.poll(() => phone.record.waiting).toEqual([]);
  const [first, last] = [tries[0], tries.at(-1)];
  expect(last).toEqual({ ...first, body: { ...first.body, sentAt: carrier.clock.now().toISOString() } });
  expect(timeline(await job.view())).toEqual(['requested', 'assigned', 'at_pickup']);
});

test('a refetch undoes neither a waiting tap nor one that overtook it', async ({ carrier }) => {
  const { job, phone } = await inABasement(carrier);
  const outdated = await job.driver.call(orderRoutes.get, { id: job.id });
  await phone.tap(ARRIVED);
  await phone.hear(outdated);
  expect(phone.shown().status).toBe('at_pickup');
  await phone.reconnect();
  await phone.hear(outdated);
  expect(phone.shown().status).toBe('at_pickup');
});

test('faults of storage never show an unsaved tap, or overwrite a saved one', async ({ carrier }) => {
  const { job, phone } = await inABasement(carrier);
  vi.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(phone.add(ARRIVED)).rejects.toThrow('Disk full');
  expect(phone.shown().status).toBe('assigned');
  await phone.tap(ARRIVED);

  const reading = vi.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Locked'));
  await phone.restart();
  await expect(phone.add(LOADED)).rejects.toThrow('Locked');
  reading.mockRestore();
  await phone.reconnect();
  expect((await job.view()).status).toBe('at_pickup');

  const key = `stage-queue/${job.driver.id}`;
  phone.storage.items.set(key, '{"version":2}');
  await phone.restart();
  expect(phone.record.alerts).toEqual([{ kind: 'unreadable' }]);
  expect(phone.storage.items.get(`${key}/unreadable`)).toBe('{"version":2}');
});

test('the queue outlives a 401, and a second driver on the phone neither sees nor sends it', async ({
  carrier,
}) => {
  const { job, phone } = await inABasement(carrier);
  phone.network = async () => ({ error: { code: 'signed_out', message: 'Sign in again', status: 401 } });
  await phone.tap(ARRIVED);
  phone.queue.close();

  const other = await jobAt(carrier, 'assigned');
  const second = await queuedPhone(carrier, other, { storage: phone.storage });
  expect(second.record).toMatchObject({ waiting: [], alerts: [], held: [{ id: other.id }] });
  expect((await job.view()).status).toBe('assigned');

  phone.network = goodSignal;
  await phone.restart();
  expect((await job.view()).status).toBe('at_pickup');
});

test('an action refused for good is told, also after a restart, and holds up no other', async ({
  carrier,
}) => {
  const { job, phone } = await inABasement(carrier);
  await phone.tap(ARRIVED, { valueC: 99 }, LOADED);
  await phone.reconnect();
  await phone.restart();
  expect((await job.view()).status).toBe('in_transit');
  expect(phone.shown().readings).toEqual([]);
  expect(phone.record.alerts).toMatchObject([
    { kind: 'refused', action: { report: { valueC: 99 } }, reason: expect.stringContaining('typing slip') },
  ]);
});

test.for([
  ['cancelled', 'cancelled'],
  ['reassigned', 'requested'],
])(
  'a job %s meanwhile is told once, and the rest of the queue still goes',
  async ([kind, to], { carrier }) => {
    const { job, phone } = await inABasement(carrier);
    await phone.tap(ARRIVED, LOADED, { valueC: 3 });
    await moveAsStaff(carrier, job, { to });
    await phone.reconnect();

    expect(phone.record).toMatchObject({
      job: null,
      waiting: [],
      alerts: [{ kind, job: { status: 'in_transit' } }],
    });
    expect(await carrier.db.selectFrom('lateReports').select('status').orderBy('serial').execute()).toEqual([
      ARRIVED,
      LOADED,
    ]);
    expect((await job.view()).readings).toMatchObject([{ valueC: 3 }]);
  },
);

test('a job that staff finish is told to the driver, unless they had delivered it too', async ({
  carrier,
}) => {
  for (const [taps, alerts] of [
    [[], [{ kind: 'finished' }]],
    [[DELIVERED], []],
  ]) {
    const { job, phone } = await inABasement(carrier, 'at_dropoff');
    await phone.tap(...taps);
    await asStaff(carrier, (work, staff) => finishDelivery(work, job.id, staff, DELIVERED));
    await phone.hear(await job.driver.call(orderRoutes.get, { id: job.id }));
    await phone.reconnect();
    expect(phone.record).toMatchObject({ waiting: [], held: [], alerts });
  }
});

test.for([
  ['reading', { valueC: 3 }, [{ valueC: 3 }]],
  ['stage', ARRIVED, [ARRIVED, LOADED]],
])(
  'a %s on which the server keeps failing is kept, and holds up only what needs it',
  async ([, failing, held], { carrier }) => {
    const { job, phone } = await inABasement(carrier);
    await phone.tap({ valueC: 3 }, ARRIVED, LOADED, { valueC: 9 });
    const fault = { error: { code: 'server_error', message: 'Try again', status: 500 } };
    phone.network = async (deliver, { body }) =>
      body.status === failing.status && body.valueC === failing.valueC ? fault : deliver();

    for (let tries = 0; tries < 3; tries++) await phone.queue.send();
    expect(phone.record.waiting.map(({ report }) => report)).toEqual(held);
    expect((await job.view()).flagged).toBe(true);

    await phone.reconnect();
    expect(phone.record).toMatchObject({ waiting: [], alerts: [] });
    expect(await job.view()).toMatchObject({ status: 'in_transit', readings: [{}, {}] });
  },
);
