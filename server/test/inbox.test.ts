import { authRoutes, notificationRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { test } from './support/fixtures';

test('notifications are marked read one at a time or all at once, by their owner alone', async ({
  carrier,
}) => {
  const [customer, other] = [await carrier.customer(), await carrier.customer()];
  for (const user of [customer, customer, customer, other]) await carrier.book(user);
  expect(await customer.call(notificationRoutes.unread)).toEqual({ unread: 3 });

  const [, { id }] = (await customer.call(notificationRoutes.list)).items;
  await expect(other.call(notificationRoutes.markRead, { id })).rejects.toMatchObject({ status: 404 });
  await customer.call(notificationRoutes.markRead, { id });
  expect(await customer.call(notificationRoutes.markRead, { id })).toEqual({ unread: 2 });
  expect((await customer.call(notificationRoutes.list)).items.map(({ read }) => read)).toEqual([
    false,
    true,
    false,
  ]);

  expect(await customer.call(notificationRoutes.markAllRead)).toEqual({ unread: 0 });
  expect(await other.call(notificationRoutes.unread)).toEqual({ unread: 1 });
});

test('a push token belongs to the session that posted it last, and ends with it', async ({ carrier }) => {
  const [first, second] = [await carrier.customer(), await carrier.customer()];
  const tablet = await carrier.server.signIn(first.email);
  const register = ({ call }, token) => call(notificationRoutes.registerDevice, { token, platform: 'ios' });
  const owners = async () => {
    const rows = await carrier.db.selectFrom('deviceTokens').selectAll().execute();
    return Object.fromEntries(rows.map(({ token, userId }) => [token, userId]));
  };

  await register(tablet, 'tablet');
  await register(first, 'outdated');
  await register(first, 'phone');
  expect(await owners()).toEqual({ tablet: first.id, phone: first.id });

  await register(second, 'phone');
  await first.call(authRoutes.signOut);
  expect(await owners()).toEqual({ tablet: first.id, phone: second.id });

  await second.call(authRoutes.signOut);
  expect(await owners()).toEqual({ tablet: first.id });
});
