import { dayIn, type OrderSummary, type Page, type PageQuery, TEMP_RANGES } from '@frostlane/core';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import { newestFirst } from '../db/page';
import { selectSummaries, toSummary } from '../orders/view';
import type { Context } from '../services';

/** Every pair of an order and a driver who could take it, whatever the order's status. */
export const selectMatches = ({ db, now, settings }: Context) =>
  db
    .selectFrom('orders')
    .innerJoin('vehicles', 'vehicles.type', 'orders.vehicleType')
    .innerJoin('drivers', 'drivers.userId', 'vehicles.driverId')
    .where('orders.offeredAt', 'is not', null)
    .where((pair) => pair.and({ approved: true, online: true, suspended: false }))
    .where('licenceExpiry', '>=', dayIn(settings.TIME_ZONE, now))
    .whereRef('maxWeightKg', '>=', 'weightKg')
    .whereRef('maxPallets', '>=', 'pallets')
    .where(
      'minTempC',
      '<=',
      sql<number>`case temp_class when 'frozen' then ${TEMP_RANGES.frozen.maxC}::int else ${TEMP_RANGES.chilled.maxC}::int end`,
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('declinedOffers as declined')
            .whereRef('declined.orderId', '=', 'orders.id')
            .whereRef('declined.driverId', '=', 'drivers.userId'),
        ),
      ),
    );

export async function matchingDrivers(context: Context, orderId: string): Promise<string[]> {
  const matches = await selectMatches(context).select('userId').where('orders.id', '=', orderId).execute();
  return matches.map(({ userId }) => userId);
}

export function listOffers(context: Context, driver: Caller, page: PageQuery): Promise<Page<OrderSummary>> {
  const offered = selectMatches(context)
    .select('orders.id')
    .where('userId', '=', driver.id)
    .where('status', '=', 'requested');
  const offers = selectSummaries(context.db).where('orders.id', 'in', offered);
  return newestFirst(offers, 'orders.serial', page, (row) => toSummary(row, driver));
}
