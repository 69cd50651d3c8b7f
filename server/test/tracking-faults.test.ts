import { authRoutes, dispatchRoutes, MINUTE, trackingRoutes } from '@frostlane/core';
import { apiClient, openLink } from '@frostlane/dev-server';
import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { announce, STAFF } from '../src/realtime/announce';
import { inBatches } from '../src/realtime/batches';
import { transact } from '../src/services';
import { test } from './support/fixtures';
import { jobUnderWay, southOfPickup } from './support/on-the-road';

describe('with two processes', () => {
  test('pings, legs and the judging of fixes pass between them', async ({ carrier }) => {
    const { url } = await carrier.addServer();
    const job = await jobUnderWay(carrier, { mapUrl: url });
    const postThere = (fix) => apiClient(url, job.driver.token)(trackingRoutes.ping, fix);

    const first = job.nextFix(1000);
    await job.send(first);
    await expect.poll(job.seen).toMatchObject([southOfPickup(1000)]);
    await expect.poll(() => job.map.heard('leg')).toMatchObject([{ to: 'pickup' }]);
    expect(await postThere(first)).toEqual({ outcome: 'not_newer' });
    expect(await postThere(job.nextFix(40_000))).toEqual({ outcome: 'jump' });

    for (let metres = 990; metres > 0; metres -= 10) await job.ping(metres);
    await expect.poll(job.seen).toHaveLength(100);
    await expect.poll(job.stored).toHaveLength(100);
  });

  test('one that had found itself alone passes on even a long message to a newcomer', async ({ carrier }) => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    const { services } = await carrier.addServer();
    vi.advanceTimersByTime(MINUTE);
    vi.useRealTimers();
    const board = await carrier.listen(carrier.admin, (await carrier.addServer()).url);

    const message = { record: 'order', id: 'Пекарня\t🧊\n'.repeat(2000) };
    await expect
      .poll(async () => {
        await transact(services, async (work) => announce(work, [STAFF], 'changed', message));
        return board.heard('changed');
      })
      .toContainEqual(message);
  });

  test('a job that ends on one is over on the other', async ({ carrier }) => {
    const other = await carrier.addServer();
    const job = await jobUnderWay(carrier, { status: 'at_dropoff' });
    expect(await job.ping(0)).toBe('taken');
    const delivery = { id: job.id, status: 'delivered', at: job.time(), recipientName: 'Goods inwards' };
    await apiClient(other.url, job.driver.token)(dispatchRoutes.stage, { ...delivery, cashCollected: true });

    await expect.poll(() => job.map.heard('status').at(-1)).toMatchObject({ status: 'delivered' });
    await expect.poll(() => job.ping(0, { lat: 0, lng: 0 })).toBe('job_over');
    expect(await job.ping(0)).toBe('job_over');
    expect(await job.seen()).toHaveLength(1);
  });

  test('one that stops stores its last pings, and does not wait for a stalled phone', async ({ carrier }) => {
    const job = await jobUnderWay(carrier, { status: 'at_pickup' });
    const leaving = await carrier.addServer();
    const link = await openLink(leaving.url);
    onTestFinished(link.close);
    await job.send(job.nextFix(0), await carrier.listen(job.driver, link.url));
    link.set('dead');

    let stopped = false;
    void leaving.close().then(() => (stopped = true));
    await expect.poll(() => stopped).toBe(true);
    expect(await job.stored()).toHaveLength(1);
  });

  test('one that starts later judges by the stored position', async ({ carrier }) => {
    const job = await jobUnderWay(carrier, { status: 'at_pickup' });
    const earlier = await carrier.addServer();
    await job.send(job.nextFix(0), await carrier.listen(job.driver, earlier.url));
    await earlier.close();

    const phone = await carrier.listen(job.driver, (await carrier.addServer()).url);
    expect(await job.send(job.nextFix(40_000), phone)).toBe('jump');
    expect(await job.send(job.nextFix(10), phone)).toBe('taken');
  });
});

/** Shuts the servers out of the carrier's own database, while `meanwhile` still has a way in. */
async function duringOutage({ databaseUrl }, meanwhile) {
  const inside = new pg.Client(databaseUrl);
  const outside = new pg.Client(Object.assign(new URL(databaseUrl), { pathname: 'postgres' }).href);
  await Promise.all([inside.connect(), outside.connect()]);
  await outside.query(`alter database ${inside.database} allow_connections false`);
  await inside.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `);
  await meanwhile(inside);
  await outside.query(`alter database ${inside.database} allow_connections true`);
  await Promise.all([inside.end(), outside.end()]);
}

test('after losing the database a process trusts nothing it knew, and its sockets catch up', async ({
  carrier,
}) => {
  const [ended, going, signedOut] = [
    await jobUnderWay(carrier),
    await jobUnderWay(carrier),
    await carrier.customer(),
  ];
  const leftOpen = await carrier.listen(signedOut);
  await ended.ping(1000);

  await duringOutage(carrier, async (database) => {
    await expect.poll(() => ended.ping(0, { lat: 0, lng: 0 })).toBe('unavailable');
    await database.query(`update orders set status = 'cancelled', finished_at = now() where id = $1`, [
      ended.id,
    ]);
    await database.query('delete from sessions where user_id = $1', [signedOut.id]);
  });

  await expect.poll(() => ended.map.heard('changed')).toContainEqual({ record: 'order' });
  await expect.poll(() => leftOpen.connected).toBe(false);
  expect(await ended.ping(900)).toBe('job_over');
  expect(await ended.seen()).toHaveLength(1);
  expect(await going.ping(900)).toBe('taken');
  await expect.poll(going.stored).toHaveLength(1);
});

test('a row that the database refuses holds up no other', async ({ carrier }) => {
  const job = await jobUnderWay(carrier, { status: 'at_pickup' });
  await sql`alter table location_pings add check (heading <> 2)`.execute(carrier.db);
  for (const heading of [1, 2, 3, 4]) await job.ping(0, { heading });
  await expect.poll(job.stored).toMatchObject([{ heading: 1 }, { heading: 3 }, { heading: 4 }]);
});

test('a ping that another process has stored already holds up no other', async ({ carrier }) => {
  const job = await jobUnderWay(carrier, { status: 'at_pickup' });
  await job.ping(0, { heading: 1 });
  await expect.poll(job.stored).toHaveLength(1);

  const { fleet } = carrier.server.services;
  const [{ orderId, driverId }] = await job.stored();
  fleet.report(fleet.lastSighting(orderId, driverId));
  await job.ping(0, { heading: 2 });
  await expect.poll(job.stored).toMatchObject([{ heading: 1 }, { heading: 2 }]);
});

test('through an outage only the newest items wait, and they are sent in order after it', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sent = [];
  let down = true;
  const send = async (batch) => (down ? Promise.reject(new Error('down')) : sent.push(...batch));
  const batches = inBatches({ everyMs: 10, enough: 10, backlog: 100, send, onError() {} });

  for (let item = 0; item < 1000; item++) {
    batches.add(item);
    await vi.advanceTimersByTimeAsync(10);
  }
  down = false;
  await vi.runAllTimersAsync();
  expect(sent).toEqual(Array.from({ length: 100 }, (_, index) => 900 + index));
});

test('a process too busy to run its timers still sends everything', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const sent = [];
  const batches = inBatches({
    everyMs: 10,
    enough: 10,
    backlog: 100,
    send: async (batch) => sent.push(...batch),
  });

  const items = Array.from({ length: 1000 }, (_, index) => index);
  for (const item of items) await batches.add(item);
  await batches.close();
  expect(sent).toEqual(items);
});

test('a socket needs a session, and closes with it or on an oversized message', async ({ carrier }) => {
  await expect(carrier.listen({ token: 'unknown' })).rejects.toThrow('signed_out');
  const job = await jobUnderWay(carrier);
  await job.customer.call(authRoutes.signOut);
  job.phone.emit('ping', 'x'.repeat(5000));
  await expect.poll(() => [job.map.connected, job.phone.connected]).toEqual([false, false]);
});

test('the handshake tells a phone to give up on a silent link within 30 s', async ({ carrier }) => {
  const socket = await carrier.listen(carrier.admin);
  socket.disconnect().connect();
  const { pingInterval, pingTimeout } = await new Promise((heard) =>
    socket.io.engine.once('handshake', heard),
  );
  expect(pingInterval + pingTimeout).toBeLessThan(30_000);
});
