import { dayIn, TEMP_CLASSES, TEMP_RANGES } from '@frostlane/core';
import type { Context } from '../services';

/** Every pair of an order and a driver in good standing whose vehicle is of its type and fits its load. */
export const selectFits = ({ db, now, settings }: Context) =>
  db
    .selectFrom('orders')
    .innerJoin('vehicles', 'vehicles.type', 'orders.vehicleType')
    .innerJoin('drivers', 'drivers.userId', 'vehicles.driverId')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .where((pair) => pair.and({ approved: true, suspended: false }))
    .where('deletionRequestedAt', 'is', null)
    .where('licenceExpiry', '>=', dayIn(settings.TIME_ZONE, now))
    .whereRef('maxWeightKg', '>=', 'weightKg')
    .whereRef('maxPallets', '>=', 'pallets')
    .where((pair) =>
      pair.or(
        TEMP_CLASSES.map((each) =>
          pair('tempClass', '=', each).and('minTempC', '<=', TEMP_RANGES[each].maxC),
        ),
      ),
    );

/** The pairs in which the order is, or was, on offer to the driver. */
export const selectOffered = (context: Context) =>
  selectFits(context)
    .where('orders.offeredAt', 'is not', null)
    .where('online', '=', true)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('declinedOffers as declined')
            .whereRef('declined.orderId', '=', 'orders.id')
            .whereRef('declined.driverId', '=', 'drivers.userId'),
        ),
      ),
    );

export async function hasPair(
  pairs: ReturnType<typeof selectFits>,
  orderId: string,
  driverId: string,
): Promise<boolean> {
  const pair = pairs.select('userId').where('orders.id', '=', orderId).where('userId', '=', driverId);
  return (await pair.executeTakeFirst()) !== undefined;
}

export async function offeredDrivers(context: Context, orderId: string): Promise<string[]> {
  const pairs = await selectOffered(context).select('userId').where('orders.id', '=', orderId).execute();
  return pairs.map(({ userId }) => userId);
}
