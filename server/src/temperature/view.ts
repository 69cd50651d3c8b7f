import type { Reading } from '@frostlane/core';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../db/tables';

const readingsInOrder = (direction: 'asc' | 'desc') =>
  expressionBuilder<Tables, 'orders'>()
    .selectFrom('tempReadings')
    .whereRef('tempReadings.orderId', '=', 'orders.id')
    .select(['tempReadings.id', 'tempReadings.orderId', 'valueC', 'at'])
    .orderBy('at', direction)
    .orderBy('tempReadings.serial', direction);

/** Columns for a query on `orders`. */
export const readingsColumn = jsonArrayFrom(readingsInOrder('asc')).as('readings');
export const lastReadingColumn = jsonObjectFrom(readingsInOrder('desc').limit(1)).as('lastReading');

export function toReading(row: Omit<Reading, 'valueC'> & { valueC: string | number }): Reading {
  return { ...row, valueC: Number(row.valueC), at: new Date(row.at).toISOString() };
}
