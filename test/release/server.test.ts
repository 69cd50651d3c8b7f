import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { dispatchRoutes, geoRoutes, orderRoutes, placeRoutes, trackingRoutes } from '@frostlane/core';
import { apiClient, localSettings, signInAt, spawnServer } from '@frostlane/dev-server';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { COLD_STORE, runningClock, startCarrier } from '../../server/test/support/carrier';

const NPM_START = ['npm', 'start', '--silent', '--no-update-notifier'];
const METRICS_TOKEN = 'only-the-operator-knows-this';

// The carrier only sets the scene. What is tested is the built server, in a process of its own.
let carrier, server;
beforeAll(async () => {
  carrier = await startCarrier({ clock: runningClock() });
  server = await spawnServer(
    { ...localSettings(carrier.databaseUrl, carrier.mailbox), METRICS_TOKEN },
    NPM_START,
  );
});
afterAll(async () => {
  await server?.stop();
  await carrier.close();
});

const get = (path, token, headers) =>
  fetch(server.url + path, { headers: { authorization: `Bearer ${token}`, ...headers } });
const post = (path, body) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });

test('npm start names every setting that is missing or wrong', async () => {
  const refusal = await spawnServer({ PUBLIC_URL: 'http://frostlane.test', PORT: 'eighty' }, NPM_START).catch(
    String,
  );
  expect(refusal).toContain('exited with 1');
  expect(refusal.match(/(?<=^ {2})\w+(?=:)/gm)).toEqual([
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'PORT',
  ]);
});

test('the build holds nothing from dev/, and no test login', async () => {
  const built = ['server/dist', 'office/dist/assets'].flatMap((folder) =>
    readdirSync(folder).map((name) => `${folder}/${name}`),
  );
  const sources = built
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file) => JSON.parse(readFileSync(file)).sources);
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => !/^\.\.\/(\.\.\/core\/)?src\//.test(source))).toEqual([]);
  for (const file of built.filter((each) => each.endsWith('.js'))) {
    expect(
      /frostlane\.test|Sample Customer|@frostlane\/|smtp-server/.exec(readFileSync(file))?.[0],
      file,
    ).toBeUndefined();
  }

  const { email } = carrier.admin;
  expect(await carrier.db.selectFrom('users').select('authSubject').execute()).toEqual([
    { authSubject: email },
  ]);
  expect(await (await post('/auth/start', { email })).json()).toEqual({});
  for (const code of ['000000', '123456'].filter((guess) => guess !== carrier.mailbox.codeFor(email))) {
    expect((await post('/auth/verify', { email, code })).status).toBe(400);
  }
});

test('it serves the API and the back office, with security headers and to no other origin', async () => {
  const page = await get('/');
  const script = await get(/src="([^"]+\.js)"/.exec(await page.text())[1]);
  expect([script.status, script.headers.get('content-type')]).toEqual([
    200,
    expect.stringContaining('javascript'),
  ]);
  const health = await get('/health', '', { origin: 'http://localhost:8081' });
  expect(await health.json()).toEqual({ status: 'ok' });
  expect(health.headers.get('cache-control')).toBe('no-store');

  for (const { headers } of [page, script, health, await get('/me'), await get('/nowhere')]) {
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none';script-src 'self';.*frame-ancestors 'none'/,
    );
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('access-control-allow-origin')).toBeNull();
  }
});

test('metrics need their own token', async () => {
  for (const token of ['', carrier.admin.token]) expect((await get('/metrics', token)).status).toBe(401);
  expect((await fetch(`${carrier.url}/metrics`)).status).toBe(404);
  const metrics = await (await get('/metrics', METRICS_TOKEN)).text();
  expect(metrics).toContain('frostlane_request_seconds_count{method="GET",route="/metrics",status="401"} 2');
  expect(metrics).toMatch(/^frostlane_job_delay_seconds 0$[^]*^frostlane_failing_jobs 0$/m);
});

test('SIGTERM stores the last ping despite stalled clients, and the log holds nothing personal', async () => {
  const [{ email }, driver] = [await carrier.customer(), await carrier.driver()];
  const customer = await signInAt(server.url, carrier.mailbox, email);
  const code = carrier.mailbox.codeFor(email);
  const { id } = await carrier.drive(driver, await carrier.book(customer), 'at_pickup');
  const { lat, lng, contactPhone } = COLD_STORE;
  const fix = () => ({ orderId: id, lat, lng, at: new Date().toISOString() });

  await customer.call(geoRoutes.search, { q: 'Porongos 2944' });
  await customer.call(geoRoutes.reverse, { at: `${lat},${lng}` });
  await customer.call(orderRoutes.list, { q: contactPhone });
  await apiClient(server.url, driver.token)(trackingRoutes.ping, fix());
  for (const path of [
    `/${email}`,
    `/%zz/${email}`,
    `/office/assets/${email}`,
    `/socket.io/?token=${customer.token}`,
  ])
    await get(path);
  await post('/auth/verify', `{"email": "${email}", "code": ${code}x}`);

  // PostgreSQL quotes the row that it refuses, and a mail server may quote the whole letter.
  await sql`alter table saved_places add constraint broken check (false)`.execute(carrier.db);
  await expect(customer.call(placeRoutes.save, { ...COLD_STORE, name: 'Depot' })).rejects.toMatchObject({
    status: 500,
  });
  await sql`alter table saved_places drop constraint broken, add check ((stop ->> 'detail')::int > 0)`.execute(
    carrier.db,
  );
  await expect(customer.call(placeRoutes.save, { ...COLD_STORE, name: 'Depot' })).rejects.toMatchObject({
    status: 500,
  });
  carrier.mailbox.down = true;
  const unsent = await post('/auth/start', { email });
  await driver.call(dispatchRoutes.addReading, { id, valueC: 12, at: fix().at });
  await expect.poll(() => server.log.join()).toContain('Job failed');

  const stalled = [
    'POST /auth/start HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{',
    'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
      'Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n',
  ].map((sent) => {
    const link = connect({ port: new URL(server.url).port, host: '127.0.0.1', allowHalfOpen: true });
    link.on('error', () => {}).write(sent);
    return link;
  });
  await once(stalled[1], 'data');
  const phone = await carrier.listen(driver, server.url);
  expect(await phone.emitWithAck('ping', fix())).toEqual({ outcome: 'taken' });
  expect(await server.stop()).toBe(0);
  stalled.forEach((link) => link.destroy());
  expect(await carrier.db.selectFrom('locationPings').execute()).toHaveLength(2);

  const lines = server.log.map((line) => JSON.parse(line));
  expect(lines.at(-1).msg).toBe('Stopped');
  expect(lines.filter(({ reqId }) => reqId === unsent.headers.get('x-request-id'))).toMatchObject([
    { msg: 'A sign-in code was not sent', err: { message: 'The mail server answered 450 to DATA' } },
    { method: 'POST', route: '/auth/start', status: 503 },
  ]);
  expect(lines.filter(({ msg }) => msg === 'Request failed')).toMatchObject([
    { err: { code: '23514', table: 'saved_places', constraint: 'broken' } },
    { err: { code: '22P02', stack: expect.stringContaining('savePlace') } },
  ]);
  // Random ids and times could hold six given digits by chance.
  const text = JSON.stringify(lines.map(({ time, pid, hostname, reqId, userId, ...rest }) => rest));
  const secrets = [
    customer.token,
    driver.token,
    METRICS_TOKEN,
    code,
    'frostlane.test',
    contactPhone.slice(4),
    'Porongos',
    'Mercado',
    lat,
    lng,
  ];
  for (const secret of secrets) expect(text).not.toContain(String(secret));
});
