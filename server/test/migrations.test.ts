import { orderRoutes, staffMoneyRoutes } from '@frostlane/core';
import { Migrator } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { migrations } from '../src/db/migrations';
import { openPool } from '../src/db/pool';
import { addStaff } from '../src/users/staff';
import { startCarrier } from './support/carrier';
import { test } from './support/fixtures';

/** A carrier that starts on a database which was filled at an earlier migration. */
async function upgradedFrom(migration, fill) {
  async function makeAdmin(email, databaseUrl) {
    const { db } = openPool(databaseUrl, { connections: 2, patienceMs: 0 }, () => {});
    await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(migration);
    const now = new Date();
    await addStaff({ db, now }, email, 'admin');
    await fill(db, now);
    await db.destroy();
  }
  const carrier = await startCarrier({ makeAdmin });
  onTestFinished(carrier.close);
  return carrier;
}

test('the money totals count wallets that were filled before totals were kept', async () => {
  const carrier = await upgradedFrom('009-jobs', async (db, now) => {
    const [{ id }] = await db.insertInto('users').values({ createdAt: now }).returning('id').execute();
    await db.insertInto('wallets').values({ userId: id, available: '70.25', held: '20.80' }).execute();
  });

  await carrier.customer({ wallet: '5' });
  const totals = await carrier.admin.call(staffMoneyRoutes.totals);
  expect(totals).toMatchObject({ available: '75.25', held: '20.80' });
});

test('two letters find an order that was booked before short words were indexed', async ({ carrier }) => {
  const customer = await carrier.customer();
  const { id } = await carrier.book(customer, { description: '冷凍食品' });
  const upgraded = await upgradedFrom('010-long-history', async (db) => {
    for (const [table, key] of Object.entries({ users: customer.id, orders: id })) {
      const { serial, searchText, ...row } = await carrier.db
        .selectFrom(table)
        .selectAll()
        .where('id', '=', key)
        .executeTakeFirst();
      await db.insertInto(table).values(row).execute();
    }
  });

  const signedIn = await upgraded.server.signIn(customer.email);
  expect((await signedIn.call(orderRoutes.list, { q: '冷凍' })).items).toMatchObject([{ id }]);
});
