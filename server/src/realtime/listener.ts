import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@frostlane/core';
import { sql } from 'kysely';
import pg from 'pg';
import type { Db } from '../db/tables';

const RETRY_MS = SECOND / 2;
const PATIENCE_MS = 10 * SECOND;

/**
 * Tells every process, this one too. Inside a transaction they hear when it commits, and only then.
 * A payload holds no tab.
 */
export async function tellProcesses(db: Db, channel: string, payloads: string[]): Promise<void> {
  await sql`select pg_notify(${channel}, string_to_table(${payloads.join('\t')}, ${'\t'}))`.execute(db);
}

interface ListenerParts {
  connectionString: string;
  channels: Record<string, (payload: string) => void>;
  /** Whatever is told between `onLost` and `onBack` goes unheard. */
  onLost(error: Error): void;
  onBack(): void;
}

/** Hears `tellProcesses` on a connection of its own, which it keeps alive until it is closed. */
export async function listen(parts: ListenerParts): Promise<{ close(): Promise<void> }> {
  const { connectionString, channels, onLost, onBack } = parts;
  let live: pg.Client | undefined;
  let reconnecting: Promise<void> | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    client.on('error', (error) => lose(client, error));
    client.on('notification', ({ channel, payload = '' }) => channels[channel]?.(payload));
    try {
      await client.connect();
      for (const channel in channels) await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      return client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  function lose(client: pg.Client, error: Error): void {
    if (client !== live || closed) return;
    live = undefined;
    void client.end();
    onLost(error);
    reconnecting = reconnect();
  }

  async function reconnect(): Promise<void> {
    while (!live && !closed) {
      await pause(RETRY_MS);
      live = await connect().catch(() => undefined);
    }
    if (!closed) onBack();
  }

  live = await connect();
  // A connection that died without a word would pass for a quiet one.
  const heartbeat = setTimeout(async () => {
    const client = live;
    await client?.query('select').catch((error: Error) => lose(client, error));
    if (!closed) heartbeat.refresh();
  }, PATIENCE_MS / 2);

  return {
    async close() {
      closed = true;
      clearTimeout(heartbeat);
      await reconnecting;
      await live?.end();
    },
  };
}
