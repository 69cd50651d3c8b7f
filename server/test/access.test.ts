import { randomUUID } from 'node:crypto';
import * as core from '@frostlane/core';
import { expect } from 'vitest';
import { COLD_STORE } from './support/carrier';
import { DECLARED } from './support/declared-routes';
import { jobAt, timeIn } from './support/driving';
import { test } from './support/fixtures';

// A route that is not named here must turn strangers away.
const OPEN_TO_ALL = [
  'GET /',
  'GET /health',
  'GET /map/style.json',
  'GET /map/tiles/:z/:x/:y',
  'GET /office',
  'GET /office/*',
  'GET /office/assets/*',
  'GET /openapi.json',
  'GET /operator',
  'OPTIONS *',
  'POST /auth/revoke',
  'POST /auth/start',
  'POST /auth/verify',
];
// These hold nothing of anyone else's, so they need no role.
const OPEN_TO_ANY_ACCOUNT =
  /^(GET \/geo\/\w+|\w+ \/vehicles\/\w+|\w+ \/me|POST \/me\/(deletion|device)|POST \/auth\/sign-out)$/;
const FOR_ADMINS = /^(POST|PUT|DELETE) \/staff\/(members|tariffs|terms)/;

const asGet = (name) => name.replace(/^HEAD/, 'GET');
const guarded = ({ server }) => server.routes.filter((name) => !OPEN_TO_ALL.includes(asGet(name)));

function rolesOf(name) {
  if (FOR_ADMINS.test(name)) return ['admin'];
  if (name.includes(' /staff/')) return core.STAFF_ROLES;
  if (OPEN_TO_ANY_ACCOUNT.test(name)) return [...core.ROLES, 'newcomer'];
  const access = DECLARED.get(name)?.access;
  return Array.isArray(access) ? access : [];
}

async function statusOf({ url }, name, { token, id = randomUUID(), body = {} } = {}) {
  const [method, path] = name.split(' ');
  const response = await fetch(url + path.replace(/:\w+/g, id), {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: ['GET', 'HEAD'].includes(method) ? undefined : JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

test('every registered route refuses no token, an ended session and the wrong role', async ({ carrier }) => {
  const users = {
    newcomer: await carrier.server.signIn('new@frostlane.test'),
    customer: await carrier.customer(),
    driver: await carrier.driver(),
    staff: await carrier.server.signInStaff('desk@frostlane.test', 'staff'),
    admin: carrier.admin,
  };
  const signedOut = await carrier.server.signIn(carrier.admin.email);
  await signedOut.call(core.authRoutes.signOut);
  expect(carrier.server.routes).toEqual(expect.arrayContaining([...DECLARED.keys()]));

  for (const name of guarded(carrier)) {
    expect.soft(await statusOf(carrier, name), `${name} with no token`).toBe(401);
    expect.soft(await statusOf(carrier, name, signedOut), `${name} signed out`).toBe(401);
    for (const [role, { token }] of Object.entries(users)) {
      if (rolesOf(asGet(name)).includes(role)) continue;
      expect.soft(await statusOf(carrier, name, { token }), `${name} as ${role}`).toBe(403);
    }
  }
});

test("every route to one record hides it from another user's token", async ({ carrier }) => {
  const { id: orderId, customer, view } = await jobAt(carrier, 'assigned');
  const body = {
    ...COLD_STORE,
    ...{ name: 'Depot', subject: 'Late', message: 'Where is it?', reason: 'Ill' },
    ...{ status: 'at_pickup', at: timeIn(carrier), valueC: 9, rating: 1 },
  };
  const records = {
    '/orders': orderId,
    '/tickets': (await customer.call(core.supportRoutes.open, body)).id,
    '/me/places': (await customer.call(core.placeRoutes.save, body)).id,
    '/me/notifications': (await customer.call(core.notificationRoutes.list)).items[0].id,
  };
  const strangers = {
    customer: await carrier.customer({ wallet: '500' }),
    driver: await carrier.driver({ vehicleType: 'large_truck' }),
  };
  const before = await view();

  let tried = 0;
  for (const name of guarded(carrier).filter((each) => each.includes('/:'))) {
    for (const [role, { token }] of Object.entries(strangers)) {
      if (!rolesOf(asGet(name)).includes(role)) continue;
      const id = records[/ (.*?)\/:/.exec(name)[1]];
      expect(id, `a record to try ${name} on`).toBeDefined();
      expect.soft(await statusOf(carrier, name, { token, id, body }), `${name} as another ${role}`).toBe(404);
      tried++;
    }
  }
  expect(tried).toBeGreaterThan(15);
  expect(await view()).toEqual(before);

  // Nor does a list of theirs show any of it.
  for (const [name, route] of DECLARED) {
    for (const [role, stranger] of Object.entries(strangers)) {
      if (!/^GET (?!\/geo)[^:]*$/.test(name) || !rolesOf(name).includes(role)) continue;
      const answer = JSON.stringify(await stranger.call(route));
      for (const id of [customer.id, ...Object.values(records)]) expect.soft(answer, name).not.toContain(id);
    }
  }
});
