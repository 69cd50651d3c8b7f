import type { LngLat } from '@frostlane/core';
import { sql } from 'kysely';
import type { Context } from '../services';

const MOST_POINTS = 2000;

/** A line for each driver who had the order. A long one keeps every nth ping, and both its ends. */
export async function trackOf({ db }: Context, orderId: string): Promise<LngLat[][]> {
  const { rows } = await sql<{ line: LngLat[] }>`
    select json_agg(json_build_array(lng, lat) order by at) as line
    from (
      select *, row_number() over (stint order by at) - 1 as place, count(*) over stint as total
      from location_pings where order_id = ${orderId}
      window stint as (partition by driver_id)
    ) as pings
    where total > 1 and (place % (total / ${MOST_POINTS} + 1) = 0 or place = total - 1)
    group by driver_id
    order by min(at)
  `.execute(db);
  return rows.map(({ line }) => line);
}
