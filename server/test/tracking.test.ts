import {
  DAY,
  dispatchRoutes,
  freshnessOf,
  HOUR,
  MINUTE,
  orderRoutes,
  SECOND,
  toLngLat,
  trackingRoutes,
  positionSchema,
} from '@frostlane/core';
import fc from 'fast-check';
import { Encoder, PacketType } from 'socket.io-parser';
import { describe, expect } from 'vitest';
import { parser } from '../src/realtime/parser';
import { toIsoTime } from '../src/tracking/iso-time';
import { MOST_PINGS } from '../src/tracking/limit';
import { COLD_STORE } from './support/carrier';
import { test } from './support/fixtures';
import { jobUnderWay, southOfPickup } from './support/on-the-road';

describe('a ping', () => {
  test('reaches the customer and staff, is on the order at once, and is stored', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    const board = await carrier.listen(carrier.admin);
    expect((await job.order()).lastPing).toBeNull();

    await job.ping(2000);
    expect(await job.ping(1500, { heading: 1e-60 })).toBe('taken');
    const position = { orderId: job.id, ...southOfPickup(1500), heading: 0, at: job.time() };
    const { items } = await job.customer.call(orderRoutes.list, { list: 'current' });
    const { lastPing } = await job.order();
    expect(lastPing).toMatchObject(position);
    expect((Date.parse(lastPing.arrivesAt) - Date.parse(lastPing.at)) / MINUTE).toBeCloseTo(3);
    expect([items[0].lastPing, (await job.seen())[1], (await job.seen(board))[1]]).toEqual(
      Array(3).fill(lastPing),
    );
    await expect.poll(job.stored).toMatchObject([southOfPickup(2000), southOfPickup(1500)]);
  });

  test('goes over HTTP too, and its answer says when the job is over', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    const post = () => job.driver.call(trackingRoutes.ping, job.nextFix(900, { heading: -1 }));
    expect(await post()).toEqual({ outcome: 'taken' });
    await job.customer.call(orderRoutes.cancel, { id: job.id });
    expect(await post()).toEqual({ outcome: 'job_over' });
    expect(await job.seen()).toMatchObject([{ heading: null }]);
  });

  test('keeps a van live through 20 minutes at a dock, and it is stale once they stop', async ({
    carrier,
  }) => {
    const job = await jobUnderWay(carrier, { status: 'at_pickup' });
    const freshness = async () => freshnessOf((await job.order()).lastPing, carrier.clock.now());
    for (let sent = 0; sent < 120; sent++) await job.ping(0);
    expect(await job.seen()).toMatchObject(Array(120).fill({ arrivesAt: null }));
    expect(await freshness()).toEqual({ state: 'live' });
    carrier.clock.skip(2 * MINUTE);
    expect(await freshness()).toEqual({ state: 'stale', minutes: 2 });
  });

  test('with a bad fix leaves the marker where it was, with its true age', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    expect(await job.ping(1000, { age: 10 * MINUTE })).toBe('too_old');
    const [early, good] = [job.nextFix(1100), job.nextFix(1000)];
    expect(await job.send(good)).toBe('taken');
    expect(await job.send(good)).toBe('not_newer');
    expect(await job.send(early)).toBe('not_newer');
    expect(await job.ping(0, { lat: 0, lng: 0 })).toBe('no_fix');
    expect(await job.ping(40_000)).toBe('jump');

    expect(await job.seen()).toHaveLength(1);
    expect((await job.order()).lastPing).toMatchObject({ lat: good.lat, at: good.at });
    expect(await job.ping(900)).toBe('taken');
  });

  test('that is wild and the very first does not lock out the true ones', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    await job.ping(0, { lng: COLD_STORE.lng + 0.4 });
    await job.ping(1000);
    await job.ping(900);
    const { lastPing, leg } = await job.order();
    expect(lastPing).toMatchObject(southOfPickup(900));
    expect(leg.route.distanceKm).toBe(0.9);
  });

  test('from a phone whose clock is wrong is dated by the server’s', async ({ carrier }) => {
    for (const wrong of [10 * MINUTE, -10 * MINUTE, DAY, -DAY]) {
      const job = await jobUnderWay(carrier);
      await job.ping(1000, { wrong, age: 4 * SECOND });
      expect(await job.seen()).toMatchObject([{ at: job.time(-4 * SECOND) }]);
      expect(await job.ping(900, { wrong, age: 10 * MINUTE })).toBe('too_old');
    }
  });

  test('is refused past the limit, or if malformed, and the socket lives on', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    const fix = job.nextFix(1000);
    const outcomes = await Promise.all(Array.from({ length: MOST_PINGS + 1 }, () => job.send(fix)));
    expect(outcomes.slice(-2)).toEqual(['not_newer', 'too_often']);

    expect(await job.phone.emitWithAck('ping', { ...fix, lat: '12' })).toEqual({
      outcome: 'invalid',
      message: 'lat: Give the latitude as a number',
    });
    const junk = fc.jsonValue({ maxDepth: 1 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(fix)), junk, async (field, value) => {
        job.phone.emit('ping', value, value);
        expect(await job.ping(1000, { [field]: value })).not.toBe('unavailable');
      }),
    );
    await job.ping(1000);
    await job.ping(1000);
    expect(await job.ping(1000)).toBe('taken');
  });

  test('is deleted after 90 days', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    await job.ping(1000);
    carrier.clock.skip(2 * HOUR);
    await job.ping(500);
    await expect.poll(job.stored).toHaveLength(2);
    await carrier.advance(90 * DAY - HOUR);
    expect(await job.stored()).toMatchObject([southOfPickup(500)]);
    await carrier.advance(2 * HOUR);
    expect(await job.stored()).toEqual([]);
  });
});

describe('a position', () => {
  test('is not for another customer, another driver, or anyone after delivery', async ({ carrier }) => {
    const job = await jobUnderWay(carrier, { status: 'in_transit' });
    const other = await jobUnderWay(carrier);
    expect(await job.ping(0)).toBe('taken');
    for (const socket of [other.phone, other.map, job.map]) {
      expect(await job.send(job.nextFix(0), socket)).toBe('job_over');
    }
    await carrier.drive(job.driver, job);
    expect(await job.ping(0)).toBe('job_over');

    expect(await job.seen()).toHaveLength(1);
    expect([...(await other.seen()), ...(await other.seen(other.phone))]).toEqual([]);
    expect(await job.order()).toMatchObject({ lastPing: null, leg: null });
  });

  test('is shared for an upcoming job only once the driver starts it', async ({ carrier }) => {
    const [customer, driver] = await Promise.all([carrier.customer(), carrier.driver()]);
    const at = carrier.clock.now().toISOString();
    const { id } = await carrier.book(customer, {
      scheduledAt: new Date(Date.parse(at) + 2 * HOUR).toISOString(),
    });
    await driver.call(dispatchRoutes.accept, { id });
    const ping = () =>
      driver.call(trackingRoutes.ping, { orderId: id, ...southOfPickup(900), at, sentAt: at });

    expect(await ping()).toEqual({ outcome: 'job_over' });
    carrier.clock.skip(90 * MINUTE);
    await driver.call(dispatchRoutes.start, { id });
    expect(await ping()).toEqual({ outcome: 'taken' });
  });

  test('starts afresh with the next driver of a job that was handed back', async ({ carrier }) => {
    const job = await jobUnderWay(carrier);
    await job.ping(500);
    await job.driver.call(dispatchRoutes.handBack, { id: job.id, reason: 'Flat tyre' });
    const next = await carrier.driver();
    expect(await carrier.drive(next, job, 'assigned')).toMatchObject({ lastPing: null, leg: null });

    expect(await job.ping(500)).toBe('job_over');
    expect(await job.send(job.nextFix(9000), await carrier.listen(next))).toBe('taken');
    expect(await job.order()).toMatchObject({
      lastPing: southOfPickup(9000),
      leg: { route: { distanceKm: 9 } },
    });
  });
});

test('the leg leads to the next stop, and is replaced when the driver leaves it', async ({ carrier }) => {
  const job = await jobUnderWay(carrier);
  const board = await carrier.listen(carrier.admin);
  const detour = { ...southOfPickup(800), lng: COLD_STORE.lng + 0.002 };
  await job.ping(1000);
  await job.ping(900);
  await job.ping(800, detour);
  const toPickupFrom = (from) => ({ to: 'pickup', route: { line: [from, COLD_STORE].map(toLngLat) } });
  expect((await job.order()).leg).toMatchObject(toPickupFrom(detour));

  carrier.clock.skip(SECOND);
  const loaded = await carrier.drive(job.driver, job, 'in_transit');
  expect(loaded).toMatchObject({
    leg: { to: 'dropoff', route: loaded.route },
    lastPing: { arrivesAt: null },
  });
  const legs = [toPickupFrom(southOfPickup(1000)), toPickupFrom(detour), { orderId: job.id, ...loaded.leg }];
  for (const socket of [job.map, job.phone, board])
    await expect.poll(() => socket.heard('leg')).toMatchObject(legs);
});

test('every answer and every connection carries the server’s time', async ({ carrier }) => {
  const now = carrier.clock.now().toISOString();
  for (const path of ['/health', '/me', '/nowhere']) {
    const { headers } = await fetch(carrier.url + path, { headers: { origin: 'http://localhost:8081' } });
    expect(headers.get('server-time')).toBe(now);
    expect(headers.get('access-control-expose-headers')).toContain('server-time');
  }
  const socket = await carrier.listen(carrier.admin);
  await expect.poll(() => socket.heard('clock')).toEqual([{ now }]);
});

test('a position’s times are written as Date writes them', () => {
  const times = fc.double({ min: 1e12, max: 1e13, noNaN: true });
  fc.assert(fc.property(times, (ms) => toIsoTime(ms) === new Date(ms).toISOString()));
});

test('a position is encoded as Socket.IO’s own parser encodes it', () => {
  const time = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  const degrees = fc.double({ min: -180, max: 180, noNaN: true });
  const positions = fc.record({
    ...{ orderId: fc.uuid(), lat: degrees, lng: degrees },
    ...{ heading: fc.option(fc.nat(359)), at: time, arrivesAt: fc.option(time) },
  });
  fc.assert(
    fc.property(positions, (position) => {
      expect(Object.keys(position).sort()).toEqual(Object.keys(positionSchema.shape).sort());
      const packet = { type: PacketType.EVENT, nsp: '/', data: ['ping', position] };
      expect(new parser.Encoder().encode(packet)).toEqual(new Encoder().encode(packet));
    }),
  );
});
