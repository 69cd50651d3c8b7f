import { randomUUID } from 'node:crypto';
import { StartupError } from '@frostlane/server/startup';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://frostlane:frostlane@localhost:5432/frostlane_dev';

const MAKE_ROLE = `sudo -u postgres psql -c "CREATE ROLE frostlane LOGIN CREATEDB PASSWORD 'frostlane'"`;

/** A server that was installed with no locale set would make them in ASCII. */
const IN_UTF8 = `template template0 encoding 'UTF8'`;

function addressOf(database: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = database;
  return url.href;
}

function explain({ code, message }: NodeJS.ErrnoException): StartupError {
  const { host, username } = new URL(DEV_DATABASE_URL);
  const orElse = 'To use another server or role, set DATABASE_URL.';
  if (code?.startsWith('28')) {
    return new StartupError(
      `PostgreSQL at ${host} refuses the role "${username}". Make it with:\n  ${MAKE_ROLE}\n${orElse}`,
    );
  }
  if (code === '42501') {
    const allow = `sudo -u postgres psql -c "ALTER ROLE ${username} CREATEDB"`;
    return new StartupError(
      `The role "${username}" may not create databases. Allow it with:\n  ${allow}\n${orElse}`,
    );
  }
  return new StartupError(
    `PostgreSQL does not answer at ${host} (${code ?? message}). Start it, for example with:\n  sudo service postgresql start\n${orElse}`,
  );
}

async function onServer(run: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({ connectionString: addressOf('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await run(client);
  } catch (error) {
    throw explain(error as NodeJS.ErrnoException);
  } finally {
    await client.end();
  }
}

export async function ensureDevDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  await onServer(async (client) => {
    const known = await client.query('select from pg_database where datname = $1', [name]);
    if (known.rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)} ${IN_UTF8}`);
  });
}

export interface ThrowawayDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function nameThrowawayDatabase(): ThrowawayDatabase {
  const name = `frostlane_test_${randomUUID().replaceAll('-', '')}`;
  return {
    name,
    url: addressOf(name),
    drop: () =>
      onServer(async (client) => {
        // "with (force)" would also try to end an autovacuum worker, which this role may not.
        await client.query(
          'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
          [name],
        );
        await client.query(`drop database ${name}`);
      }),
  };
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const database = nameThrowawayDatabase();
  await onServer((client) => client.query(`create database ${database.name} ${IN_UTF8}`));
  return database;
}

/** Its commits don't wait for the disk, so it is no place to test durability or to measure speed. */
export async function createThrowawayCopy(template: string): Promise<ThrowawayDatabase> {
  const database = nameThrowawayDatabase();
  await onServer(async (client) => {
    await client.query(`create database ${database.name} template ${pg.escapeIdentifier(template)}`);
    await client.query(`alter database ${database.name} set synchronous_commit = off`);
  });
  return database;
}
