import { staffMoneyRoutes } from '@frostlane/core';
import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { migrations } from '../src/db/migrations';
import { openPool } from '../src/db/pool';
import { addStaff } from '../src/users/staff';
import { startCarrier } from './support/carrier';

test('the money totals count wallets that were filled before totals were kept', async () => {
  async function makeAdmin(email, databaseUrl) {
    const { db } = openPool(databaseUrl, { connections: 2, patienceMs: 0 }, () => {});
    await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo('009-jobs');
    const now = new Date();
    await addStaff({ db, now }, email, 'admin');
    const [{ id }] = await db.insertInto('users').values({ createdAt: now }).returning('id').execute();
    await db.insertInto('wallets').values({ userId: id, available: '70.25', held: '20.80' }).execute();
    await db.destroy();
  }
  const carrier = await startCarrier({ makeAdmin });
  onTestFinished(carrier.close);

  await carrier.customer({ wallet: '5' });
  const totals = await carrier.admin.call(staffMoneyRoutes.totals);
  expect(totals).toMatchObject({ available: '75.25', held: '20.80' });
});
