import { SECOND } from '@frostlane/core';
import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import pg from 'pg';
import { workerLogger } from '../jobs/logger';
import { StartupError } from '../startup';
import { migrations } from './migrations';
import { type Database, openPool } from './pool';

async function migrate({ db, pool }: Database, onError: (error: Error) => void): Promise<void> {
  const turn = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database at DATABASE_URL does not answer: ${error.message || error.code}`);
  });
  try {
    const { rows } = await turn.query<{ server_encoding: string }>('show server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') {
      throw new StartupError(
        'The database at DATABASE_URL must be UTF-8: createdb --encoding=UTF8 --template=template0',
      );
    }
    // Processes that start together take turns. The lock ends with its connection.
    await turn.query(`select pg_advisory_lock(hashtext('migrations'))`);
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    await runMigrations({ pgPool: pool, logger: workerLogger(onError) });
  } finally {
    turn.release(true);
  }
}

/** Brings the schema up to date, and opens the pool that serves requests. */
export async function openDatabase(url: string, onError: (error: Error) => void): Promise<Database> {
  const unhurried = openPool(url, { connections: 2, patienceMs: 0 }, onError);
  await migrate(unhurried, onError).finally(() => unhurried.pool.end());
  return openPool(url, { connections: 10, patienceMs: 10 * SECOND }, onError);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
