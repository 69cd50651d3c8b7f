import { PING_OUTCOMES, problemSchema, SECOND, trackingRoutes } from '@frostlane/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { oddValues } from '../../core/test/odd-values';
import { BUNDLED_REGION, loadRegion } from '../src';
import { startCarrier } from './support/carrier';
import { DECLARED } from './support/declared-routes';
import { jobUnderWay } from './support/on-the-road';
import { scenesOn } from './support/scenes';
import { changesTo, spoil } from './support/spoilt';

// For a longer search: EFFORT=20 SEED=1 npx vitest run server/test/bad-input
const EFFORT = Number(process.env.EFFORT ?? 1);
const sample = (arbitrary, count, salt = 0) =>
  fc.sample(arbitrary, {
    numRuns: count * EFFORT,
    seed: Number(process.env.SEED ?? 2027) + salt,
    unbiased: true,
  });

let carrier;
beforeAll(async () => void (carrier = await startCarrier({ geo: await loadRegion(BUNDLED_REGION) })));
afterAll(() => carrier.close());

/** Files and map tiles have no schemas in core. */
function undeclared(name) {
  const [method, path] = name.split(' ');
  const params = (path.match(/(?<=:)\w+|\*/g) ?? []).map((param) => [param, z.unknown()]);
  return { method, path, params: z.object(Object.fromEntries(params)) };
}

async function send(method, { token }, { url, body, key = 'key', type = 'application/json' }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'idempotency-key': key };
  const response = await fetch(carrier.url + url, {
    method,
    headers,
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(20 * SECOND),
  });
  const answer = await response.text();
  const asked = `${method} ${url} ${body}`.slice(0, 1000);
  expect.soft(response.status, asked).toBeLessThan(500);
  if (response.status >= 400)
    expect.soft(problemSchema.safeParse(JSON.parse(answer)).success, asked).toBe(true);
  return { status: response.status, answer };
}

test(
  'every route answers spoilt requests with a success or a refusal',
  { timeout: 180 * SECOND * EFFORT },
  async () => {
    const sceneFor = await scenesOn(carrier);
    const statuses = [];
    for (const [index, name] of carrier.server.routes.entries()) {
      if (/^(HEAD|OPTIONS)/.test(name)) continue;
      const route = DECLARED.get(name) ?? undeclared(name);
      const { changes, fieldCount } = changesTo(route);
      let scene;
      // The first try is unspoilt, to show that the others are one step from a request that works.
      for (const made of [[], ...sample(changes, 2 + 4 * fieldCount, index)]) {
        scene ??= await sceneFor(name, route.access);
        const { status, answer } = await send(route.method, scene.caller, spoil(route, scene, made));
        if (made.length > 0) statuses.push(status);
        else if (DECLARED.has(name)) expect.soft(status, `${name}: ${answer.slice(0, 200)}`).toBe(200);
        if (status === 200 && scene.spent) scene = undefined;
      }
    }
    expect(statuses.filter((status) => status === 200).length).toBeGreaterThan(statuses.length / 3);
  },
);

test('a body that is not sound JSON is refused', async () => {
  const deep = '['.repeat(60_000) + ']'.repeat(60_000);
  const bodies = [
    '{',
    '"',
    '{"__proto__": {"a": 1}}',
    deep,
    `{"email": ${deep}}`,
    Buffer.from([0xff, 0xfe, 0]),
  ];
  for (const body of bodies) {
    for (const type of ['application/json', 'text/plain', 'image/png', ';']) {
      expect(
        (await send('POST', carrier.admin, { url: '/staff/members', body, type })).status,
      ).toBeGreaterThanOrEqual(400);
    }
  }
});

test('the socket answers every spoilt ping, and outlives messages of any other name or shape', async () => {
  const job = await jobUnderWay(carrier);
  const outcomes = new Set();
  for (const made of sample(changesTo(trackingRoutes.ping).changes, 200)) {
    const { body = 'null' } = spoil(trackingRoutes.ping, job.nextFix(500), made);
    if (body.length < 1000) outcomes.add(await job.send(JSON.parse(body)));
  }
  expect([...outcomes]).toEqual(expect.arrayContaining(['taken', 'invalid', 'job_over']));
  expect(PING_OUTCOMES.filter((outcome) => outcome !== 'unavailable')).toEqual(
    expect.arrayContaining([...outcomes]),
  );

  const names = fc.constantFrom('ping', 'error', 'disconnect', 'status', '__proto__', 7, null);
  const packets = fc.tuple(
    fc.constantFrom('0', '1', '2', '21', '3', '4', '51-', '9', '0/x,', ''),
    names,
    oddValues,
  );
  for (const [type, name, value] of [['2', 'error', 'x'], ...sample(packets, 30)]) {
    const phone = await carrier.listen(job.driver);
    phone.io.engine.write(type + JSON.stringify([name, value]));
    // It is either hung up on, or answered.
    await phone
      .timeout(SECOND)
      .emitWithAck('ping', Buffer.from([1]))
      .catch(() => {});
    phone.close();
  }
  expect(await job.send(null)).toBe('invalid');
});
