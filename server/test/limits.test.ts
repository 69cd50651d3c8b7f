import { once } from 'node:events';
import { DAY, dispatchRoutes, SECOND, staffTicketRoutes, supportRoutes, userRoutes } from '@frostlane/core';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { closeEndedSockets } from '../src/auth/watch-sockets';
import { contextOf } from '../src/services';
import { jobAt, outcome } from './support/driving';
import { test } from './support/fixtures';
import { caughtUp } from './support/on-the-road';

const atOnce = (count, make) => Promise.all(Array.from({ length: count }, make));

describe('with 20 requests a minute', () => {
  test.override({ carrierOptions: { settings: { REQUESTS_PER_USER_MINUTE: '20' } } });

  test('one account is told when to come back, and others carry on', async ({ carrier }) => {
    const { call, token } = await carrier.server.signIn('busy@frostlane.test');
    await atOnce(19, () => call(userRoutes.me));
    const refused = await fetch(`${carrier.url}/me`, { headers: { authorization: `Bearer ${token}` } });
    expect([refused.status, (await refused.json()).code]).toEqual([429, 'too_many_requests']);
    expect(refused.headers.get('retry-after')).toMatch(/^\d\d?$/);
    expect(await outcome(carrier.admin.call(userRoutes.me))).toBe('ok');
  });
});

test('a request, the open tickets of a user and the readings of an order each have an end', async ({
  carrier,
}) => {
  const { id, driver, read, view } = await jobAt(carrier, 'in_transit');
  const open = (message = 'Help') => outcome(driver.call(supportRoutes.open, { subject: 'Help', message }));
  expect(await open('x'.repeat(128 * 1024))).toBe('too_large');

  for (let count = 0; count < 48; count++) await open();
  expect((await atOnce(4, () => open())).sort()).toEqual([
    'ok',
    'ok',
    'too_many_tickets',
    'too_many_tickets',
  ]);
  const report = () => outcome(driver.call(dispatchRoutes.reportProblem, { id, message: 'Help' }));
  expect(await report()).toBe('too_many_tickets');
  await carrier.admin.call(staffTicketRoutes.close, {
    id: (await driver.call(supportRoutes.list)).items[0].id,
  });
  expect(await report()).toBe('ok');

  await sql`
    insert into temp_readings (order_id, value_c, at, received_at)
    select ${id}, 3, ${carrier.clock.now()}, ${carrier.clock.now()} from generate_series(1, 499)
  `.execute(carrier.db);
  const last = { valueC: 4 };
  expect([await outcome(read(last)), await outcome(read(last))]).toEqual(['ok', 'ok']);
  expect(await outcome(read({ valueC: 2 }))).toBe('too_many_readings');

  for (const change of [
    'update temp_readings set value_c = 0',
    'delete from temp_readings',
    'truncate temp_readings',
  ]) {
    await expect(sql.raw(change).execute(carrier.db)).rejects.toThrow('append-only');
  }
  expect((await view()).readings).toHaveLength(500);
});

test('sockets are limited in number and in messages, and end with their session', async ({ carrier }) => {
  const user = await carrier.customer();
  const [flood, ...others] = await atOnce(50, () => carrier.listen(user));
  await expect(carrier.listen(user)).rejects.toThrow('too_many_sockets');

  for (let count = 0; count < 4001; count++) flood.emit('noise');
  await once(flood, 'disconnect');
  await expect.poll(() => outcome(carrier.listen(user))).toBe('ok');

  carrier.clock.skip(90 * DAY - SECOND);
  const renewed = await carrier.listen(carrier.admin);
  carrier.clock.skip(SECOND);
  await closeEndedSockets(contextOf(carrier.server.services));
  await expect.poll(() => others.filter(({ connected }) => connected)).toHaveLength(0);
  expect(await caughtUp(renewed)).toHaveProperty('outcome');
});
