import type { Position } from '@frostlane/core';
import { expressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../db/tables';

const order = expressionBuilder<Tables, 'orders'>();

/** Columns for a query on `orders`. */
export const lastPingColumn = jsonObjectFrom(
  order
    .selectFrom('locationPings')
    .whereRef('locationPings.orderId', '=', 'orders.id')
    .whereRef('locationPings.driverId', '=', 'orders.driverId')
    .where('orders.finishedAt', 'is', null)
    .select(['orderId', 'lat', 'lng', 'heading', 'at', 'arrivesAt'])
    .orderBy('at', 'desc')
    .limit(1),
).as('lastPing');

export const legColumn = order
  .selectFrom('orderLegs')
  .whereRef('orderId', '=', 'orders.id')
  .select('leg')
  .as('leg');

export function toPosition(ping: Position): Position {
  const arrivesAt = ping.arrivesAt && new Date(ping.arrivesAt).toISOString();
  return { ...ping, at: new Date(ping.at).toISOString(), arrivesAt };
}
