import type { Position } from '@frostlane/core';
import { type RawBuilder, sql } from 'kysely';
import pg from 'pg';
import { type Batches, inBatches } from '../realtime/batches';
import type { Services } from '../services';

export interface DriverPosition {
  driverId: string;
  position: Position;
}

/** PostgreSQL's classes for a bad value and a broken constraint: trying again cannot help. */
const isBadRow = (error: unknown): error is pg.DatabaseError =>
  error instanceof pg.DatabaseError && /^2[23]/.test(error.code ?? '');

/** Ids, numbers and times hold no commas, so they can skip the driver's slow quoting of each element. */
const toArray = (values: unknown[]): RawBuilder<unknown> => sql`string_to_array(${values.join()}, ',', '')`;

export function openPingStore({ db, log }: Pick<Services, 'db' | 'log'>): Batches<DriverPosition> {
  async function insert(rows: DriverPosition[]): Promise<void> {
    const column = (name: keyof Position): RawBuilder<unknown> =>
      toArray(rows.map(({ position }) => position[name]));
    try {
      await sql`
        insert into location_pings (order_id, driver_id, lat, lng, heading, at, arrives_at)
        select * from unnest(
          ${column('orderId')}::uuid[], ${toArray(rows.map(({ driverId }) => driverId))}::uuid[],
          ${column('lat')}::float8[], ${column('lng')}::float8[], ${column('heading')}::int2[],
          ${column('at')}::timestamptz[], ${column('arrivesAt')}::timestamptz[]
        )
        on conflict do nothing
      `.execute(db);
    } catch (error) {
      if (!isBadRow(error)) throw error;
      // Only the code: the error's text may quote a position.
      if (rows.length === 1) return log.warn({ code: error.code }, 'A ping could not be stored');
      const half = Math.ceil(rows.length / 2);
      await insert(rows.slice(0, half));
      await insert(rows.slice(half));
    }
  }

  return inBatches({
    everyMs: 200,
    enough: 1000,
    backlog: 50_000,
    send: insert,
    onError: ({ message }) => log.warn({ message }, 'Pings wait for the database'),
  });
}
