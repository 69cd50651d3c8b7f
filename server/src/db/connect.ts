import { runMigrations } from 'graphile-worker';
import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { workerLogger } from '../jobs/logger';
import { StartupError } from '../startup';
import { migrations } from './migrations';
import type { Db, Tables } from './tables';

const types = new pg.TypeOverrides();
// A day has no time zone, so it stays text.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Connects, and brings the schema up to date. */
export async function openDatabase(
  connectionString: string,
  onError: (error: Error) => void,
): Promise<{ db: Db; pool: pg.Pool }> {
  const pool = new pg.Pool({ connectionString, types, max: 12, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  // The pool hears only idle clients. One in use that loses its connection would crash the process.
  pool.on('connect', (client) => client.on('error', onError));
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database at DATABASE_URL does not answer: ${error.message || error.code}`);
  });

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await runMigrations({ pgPool: pool, logger: workerLogger((message) => onError(new Error(message))) });
  return { db, pool };
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
