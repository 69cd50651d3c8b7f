import { randomUUID } from 'node:crypto';
import { HOUR, operatorRoutes, staffMemberRoutes, userRoutes } from '@frostlane/core';
import { createThrowawayDatabase, openDatabaseLink, openMailbox } from '@frostlane/dev-server';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { readSettings, settingsSchema, smtpMailer } from '../src';
import { openDatabase } from '../src/db/connect';
import { isOutage } from '../src/db/faults';
import { openPool } from '../src/db/pool';
import { transact } from '../src/services';
import { DECLARED } from './support/declared-routes';
import { jobAt, noticesOf, timeIn } from './support/driving';
import { test } from './support/fixtures';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/frostlane',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@frostlane.test',
  PUBLIC_URL: 'https://frostlane.test',
};

test.for([
  ['PUBLIC_URL', 'http://127.0.0.1:3000', 'http://127.0.0.1.frostlane.test'],
  ['PUBLIC_URL', 'http://[::1]', 'frostlane.test'],
  ['SMS_URL', 'http://localhost/send', 'http://sms.test/send'],
  ['SMS_URL', 'https://sms.test', 'https://user:secret@sms.test'],
  ['SMS_URL', '', 'sms'],
  ['TRUSTED_PROXIES', '::1, 10.0.0.0/8', '0.0.0.0/0'],
  ['METRICS_TOKEN', 'x'.repeat(20), 'secret'],
])('%s may be "%s" but not "%s"', ([name, good, bad]) => {
  expect(() => readSettings(settingsSchema, { ...SETTINGS, [name]: good })).not.toThrow();
  expect(() => readSettings(settingsSchema, { ...SETTINGS, [name]: bad })).toThrow(`  ${name}: must`);
});

test('mail to another machine is not sent without TLS, whatever its address asks for', async () => {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const send = (SMTP_URL) =>
    smtpMailer({ ...SETTINGS, SMTP_URL }).send({ to: 'a@frostlane.test', subject: 'Hi', text: 'Hi' });
  // Still loopback, in a spelling that the rule takes for another machine.
  const elsewhere = mailbox.smtpUrl.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  for (const options of ['', '?ignoreTLS=true&opportunisticTLS=true&requireTLS=false']) {
    await expect(send(elsewhere + options)).rejects.toThrow('STARTTLS');
  }
  await send(mailbox.smtpUrl);
  expect(mailbox.letters).toHaveLength(1);
});

test('processes that start together on an empty database all migrate it', async () => {
  const { url, drop } = await createThrowawayDatabase();
  onTestFinished(drop);
  for (const { db } of await Promise.all([1, 2, 3].map(() => openDatabase(url, () => {})))) {
    expect(await db.selectFrom('vehicleTariffs').execute()).toHaveLength(3);
    await db.destroy();
  }
});

test('no wait for the database is endless', async ({ carrier }) => {
  const link = await openDatabaseLink(carrier.databaseUrl);
  const { db } = openPool(link.url, { connections: 1, patienceMs: 500 }, () => {});
  const waits = [
    () => sql`select pg_sleep(60)`.execute(db),
    () =>
      db.transaction().execute(async (idle) => {
        await sql`lock table terms`.execute(idle);
        await carrier.db.selectFrom('terms').execute();
      }),
    () => db.connection().execute((silent) => (link.set('dead'), sql`select`.execute(silent))),
    () => (link.set('cut'), sql`select`.execute(db)),
  ];
  for (const wait of waits) expect(await wait().catch(isOutage)).toBe(true);
  link.close();
  await db.destroy();

  const releases = [];
  const hold = () => carrier.db.connection().execute(() => new Promise((release) => releases.push(release)));
  const held = Array.from({ length: 10 }, hold);
  await expect.poll(() => releases).toHaveLength(10);
  const refusals = await Promise.allSettled([
    carrier.admin.call(userRoutes.me),
    carrier.call(operatorRoutes.health),
  ]);
  releases.forEach((release) => release());
  await Promise.all(held);
  expect(refusals).toMatchObject([
    { reason: { status: 503, code: 'unavailable' } },
    { reason: { status: 503 } },
  ]);
  expect(await carrier.call(operatorRoutes.health)).toEqual({ status: 'ok' });
});

test('work is done once, after a deadlock and when a finished job was not struck off', async ({
  carrier,
}) => {
  let holding = 0;
  const crossing = ([first, second]) =>
    transact(carrier.server.services, async ({ db }) => {
      await sql`select pg_advisory_xact_lock(0, ${first})`.execute(db);
      holding++;
      await expect.poll(() => holding).toBeGreaterThan(1);
      await sql`select pg_advisory_xact_lock(0, ${second})`.execute(db);
      return first;
    });
  expect(await Promise.all([crossing([1, 2]), crossing([2, 1])])).toEqual([1, 2]);

  const { driver } = await jobAt(carrier, 'assigned', { scheduledAt: timeIn(carrier, 2 * HOUR) });
  await sql`create rule keep as on delete to graphile_worker._private_jobs do instead nothing`.execute(
    carrier.db,
  );
  await carrier.advance(HOUR);
  await sql`select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs`.execute(
    carrier.db,
  );
  await carrier.advance(0);
  const reminder =
    await sql`select attempts from graphile_worker.jobs where task_identifier = 'remind_of_job'`.execute(
      carrier.db,
    );
  expect(reminder.rows).toEqual([{ attempts: 2 }]);
  expect(await noticesOf(driver, 'reminder')).toHaveLength(1);
});

test('a body that a route does not ask for cannot change the log of staff actions', async ({ carrier }) => {
  const { id } = await carrier.driver();
  await fetch(`${carrier.url}/staff/drivers/${id}/reinstate`, {
    method: 'POST',
    headers: { authorization: `Bearer ${carrier.admin.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ id: randomUUID(), amount: '5.00' }),
  });
  const [{ action, user, details }] = (await carrier.admin.call(staffMemberRoutes.log)).items;
  expect([action, user.id, details]).toEqual(['Reinstated a driver', id, {}]);
});

test('the OpenAPI document has every route, from its schemas', async ({ carrier }) => {
  const { paths } = await (await fetch(`${carrier.url}/openapi.json`)).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  expect(documented.sort()).toEqual([...DECLARED.keys()].sort());

  const { requestBody, responses, parameters, security } = paths['/orders'].post;
  const fieldsOf = ({ content }) => content['application/json'].schema.properties;
  expect(fieldsOf(requestBody)).toMatchObject({
    tempClass: { enum: ['frozen', 'chilled'] },
    description: { maxLength: 300 },
  });
  expect(fieldsOf(responses[200]).priceQuote).toMatchObject({ type: 'string', format: 'decimal' });
  expect(fieldsOf(responses.default)).toHaveProperty('code');
  expect(parameters).toMatchObject([{ in: 'header', name: 'Idempotency-Key', required: false }]);
  expect([security, paths['/health'].get.security]).toEqual([[{ session: [] }], []]);
});
