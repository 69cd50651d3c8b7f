import { isActiveJob, type Position, stopAhead } from '@frostlane/core';
import { expressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../db/tables';
import type { OrderRow } from '../orders/tables';
import type { Fleet } from './fleet';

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

type Tracked = Pick<OrderRow, 'id' | 'driverId' | 'status' | 'startedAt' | 'updatedAt'> & {
  lastPing: Position | null;
};

/** A ping is stored a moment after it is relayed. A screen that opens in that moment gets it too. */
export function withLatestPing<Row extends Tracked>(fleet: Fleet, row: Row): Row {
  const relayed = fleet.lastSighting(row.id, row.driverId)?.position;
  if (!relayed || (row.lastPing && Date.parse(row.lastPing.at) > Date.parse(relayed.at))) return row;
  return { ...row, lastPing: relayed };
}

export function toLastPing(order: Tracked): Position | null {
  const { lastPing } = order;
  if (!lastPing || !isActiveJob(order)) return null;
  const at = new Date(lastPing.at);
  // An arrival time from before the order last changed may be that of the stop before.
  const arrivesAt = stopAhead(order.status) && at >= order.updatedAt ? lastPing.arrivesAt : null;
  return { ...lastPing, at: at.toISOString(), arrivesAt: arrivesAt && new Date(arrivesAt).toISOString() };
}
