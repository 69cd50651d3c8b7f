import { DAY, HOUR, PINGS_KEPT_DAYS } from '@frostlane/core';
import { sql } from 'kysely';
import type { RecurringHandler, RecurringJob } from '../jobs/recurring';

const KEPT_MS = PINGS_KEPT_DAYS * DAY;
const AT_A_TIME = 50_000;

export const DELETE_OLD_PINGS: RecurringJob = { name: 'delete_old_pings', everyMs: HOUR };

export const deleteOldPings: RecurringHandler = async ({ db, now }) => {
  const { numAffectedRows } = await sql`
    delete from location_pings where ctid = any(array(
      select ctid from location_pings where at < ${new Date(now.getTime() - KEPT_MS)}
      order by at limit ${AT_A_TIME}
    ))
  `.execute(db);
  return Number(numAffectedRows) === AT_A_TIME ? 'more' : undefined;
};
