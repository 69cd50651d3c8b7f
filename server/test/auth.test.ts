import { authRoutes, DAY, MINUTE, userRoutes } from '@frostlane/core';
import { apiClient } from '@frostlane/dev-server';
import { expect } from 'vitest';
import { test } from './support/fixtures';

const email = 'buyer@example.com';

async function requestCode(carrier) {
  await carrier.call(authRoutes.start, { email });
  return carrier.mailbox.codeFor(email);
}

async function accountOf(carrier, identity, address) {
  await carrier.call(authRoutes.start, identity);
  const { token } = await carrier.call(authRoutes.verify, {
    ...identity,
    code: carrier.mailbox.codeFor(address),
  });
  return apiClient(carrier.url, token)(userRoutes.me);
}

test('an address opens the same account however it is typed', async ({ carrier }) => {
  const first = await accountOf(carrier, { email }, email);
  expect(await accountOf(carrier, { email: ' Buyer@Example.COM ' }, email)).toEqual(first);
});

test("a profile's phone number does not sign in to that account", async ({ carrier }) => {
  const customer = await carrier.customer({ phone: '+59899123456' });
  const byPhone = await accountOf(carrier, { phone: '099 123 456' }, '+59899123456');
  expect(byPhone.id).not.toBe(customer.id);
  expect(byPhone.role).toBeNull();
});

test('a code works once, even when sent twice at once', async ({ carrier }) => {
  const code = await requestCode(carrier);
  const tries = await Promise.allSettled([1, 2].map(() => carrier.call(authRoutes.verify, { email, code })));
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code dies after ten minutes', async ({ carrier }) => {
  const code = await requestCode(carrier);
  await carrier.advance(10 * MINUTE);
  await expect(carrier.call(authRoutes.verify, { email, code })).rejects.toThrow('no longer works');
});

test.for([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %d wrong tries the right code is %s', async ([wrongTries, outcome], { carrier }) => {
  const code = await requestCode(carrier);
  const wrong = code === '000000' ? '000001' : '000000';
  for (let count = 0; count < wrongTries; count++) {
    await expect(carrier.call(authRoutes.verify, { email, code: wrong })).rejects.toThrow('not right');
  }
  const [last] = await Promise.allSettled([carrier.call(authRoutes.verify, { email, code })]);
  expect(last.status).toBe(outcome);
});

test('codes and tokens are not stored as they are', async ({ carrier }) => {
  const code = await requestCode(carrier);
  const stored = await carrier.db
    .selectFrom(['signInCodes', 'sessions'])
    .selectAll()
    .executeTakeFirstOrThrow();
  expect(Object.values(stored)).not.toContain(code);
  expect(Object.values(stored)).not.toContain(carrier.admin.token);
});

test('a user is told when the code cannot be sent', async ({ carrier }) => {
  carrier.mailbox.down = true;
  await expect(requestCode(carrier)).rejects.toMatchObject({ status: 503, code: 'not_sent' });
});

test('signing out ends the session and closes its socket', async ({ carrier }) => {
  const customer = await carrier.customer();
  const socket = await carrier.listen(customer);
  await customer.call(authRoutes.signOut);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(customer.call(userRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect(carrier.listen(customer)).rejects.toThrow('signed_out');
});

test('a session lives while it is used, and ends after 90 days without use', async ({ carrier }) => {
  const [regular, absent] = [await carrier.customer(), await carrier.customer()];
  for (let visit = 0; visit < 3; visit++) {
    carrier.clock.skip(89 * DAY);
    expect(await regular.call(userRoutes.me)).toMatchObject({ id: regular.id });
  }
  await expect(absent.call(userRoutes.me)).rejects.toMatchObject({ status: 401 });
  carrier.clock.skip(90 * DAY);
  await expect(regular.call(userRoutes.me)).rejects.toMatchObject({ status: 401 });
});

test("what has expired is swept away, and an expired session's socket is closed", async ({ carrier }) => {
  const customer = await carrier.customer();
  await customer.call(userRoutes.savePreferences, {}, 'key');
  await requestCode(carrier);
  const socket = await carrier.listen(customer);
  await carrier.advance(90 * DAY);
  await expect.poll(() => socket.connected).toBe(false);
  for (const table of ['sessions', 'signInCodes', 'signInLimits', 'requestKeys']) {
    expect(await carrier.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
