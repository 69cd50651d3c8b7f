import { Socket } from 'node:net';
import { SECOND } from '@frostlane/core';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './tables';

const types = new pg.TypeOverrides();
// A day has no time zone, so it stays text.
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

const CONNECTION_WAIT_MS = 5 * SECOND;
/**
 * PostgreSQL's defaults suit long reports on spinning disks. With them it reads everyone's orders in
 * sequence to find one big customer's, and spends longer starting workers or compiling than on the query.
 */
const PLANNING = '-c random_page_cost=1.1 -c max_parallel_workers_per_gather=0 -c jit=off';

export interface Database {
  db: Db;
  pool: pg.Pool;
}

interface PoolLimits {
  connections: number;
  /** For one statement, and for a pause inside a transaction. Zero is no limit. */
  patienceMs: number;
}

/** Hangs up on a connection that carries nothing for this long. Zero is no limit. */
export function limitSilence({ connection: { stream } }: pg.PoolClient, ms: number): void {
  if (stream instanceof Socket) stream.setTimeout(ms, () => stream.destroy());
}

export function openPool(
  connectionString: string,
  { connections, patienceMs }: PoolLimits,
  onError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    options: PLANNING,
    max: connections,
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    statement_timeout: patienceMs,
    idle_in_transaction_session_timeout: patienceMs,
  });
  pool.on('error', onError);
  pool.on('connect', (client) => {
    // The pool hears only idle clients. One in use that loses its connection would crash the process.
    client.on('error', onError);
    // A database that vanishes without a word, as in a failover, enforces no time-out of its own.
    limitSilence(client, patienceMs * 1.5);
  });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  return { db, pool };
}
