import {
  formatOrderNumber,
  isActiveJob,
  isFinished,
  isStaff,
  type Order,
  type OrderSummary,
  type Stop,
} from '@frostlane/core';
import type { InferResult } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../auth/sessions';
import type { Db } from '../db/tables';
import { notFound } from '../http/problems';
import type { Context } from '../services';
import { lastReadingColumn, readingsColumn, toReading } from '../temperature/view';
import { lastPingColumn, legColumn, toLastPing, withLatestPing } from '../tracking/view';
import { maySee } from './lock';

export const selectSummaries = (db: Db) =>
  db.selectFrom('orders').selectAll('orders').select([lastReadingColumn, lastPingColumn]);

export type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

const withoutContact = (stop: Stop): Stop => ({ ...stop, contactName: null, contactPhone: null, note: null });

/** An order as one viewer may see it. */
export function toSummary(row: SummaryRow, viewer: Caller): OrderSummary {
  const seesContacts = viewer.role !== 'driver' || (row.driverId === viewer.id && !isFinished(row.status));
  return {
    id: row.id,
    number: formatOrderNumber(row.serial),
    customerId: row.customerId,
    driverId: row.driverId,
    status: row.status,
    vehicleType: row.vehicleType,
    pickup: seesContacts ? row.pickup : withoutContact(row.pickup),
    dropoff: seesContacts ? row.dropoff : withoutContact(row.dropoff),
    tempClass: row.tempClass,
    weightKg: Number(row.weightKg),
    pallets: row.pallets,
    description: row.description,
    reference: row.reference,
    scheduledAt: row.scheduledAt.toISOString(),
    startedAt: row.startedAt?.toISOString() ?? null,
    distanceKm: Number(row.distanceKm),
    durationMin: row.durationMin,
    priceQuote: row.priceQuote,
    driverFee: viewer.role === 'customer' ? null : row.driverFee,
    currency: row.currency,
    paymentMethod: row.paymentMethod,
    paymentStatus: row.paymentStatus,
    flagged: row.flagged,
    lastReading: row.lastReading && toReading(row.lastReading),
    lastPing: toLastPing(row),
    rating: row.rating,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  };
}

export async function viewOrder({ db, fleet }: Context, id: string, viewer: Caller): Promise<Order> {
  const row = await selectSummaries(db)
    .leftJoin('orderRoutes', 'orderRoutes.orderId', 'orders.id')
    .leftJoin('users as driver', 'driver.id', 'orders.driverId')
    .select(['route', 'driver.name as driverName', 'driver.phone as driverPhone', readingsColumn, legColumn])
    .select((order) =>
      jsonArrayFrom(
        order
          .selectFrom('statusEvents as event')
          .select(['event.id', 'event.orderId', 'event.status', 'at', 'receivedAt', 'byUserId', 'note'])
          .whereRef('event.orderId', '=', 'orders.id')
          .orderBy('event.serial'),
      ).as('events'),
    )
    .where('orders.id', '=', id)
    .executeTakeFirst();
  if (!row || !maySee(viewer, row)) throw notFound('order');

  const phone = isStaff(viewer.role) || !isFinished(row.status) ? row.driverPhone : null;
  return {
    ...toSummary(withLatestPing(fleet, row), viewer),
    priceLines: row.priceLines,
    holdReleased: row.holdReleased,
    route: row.route,
    leg: isActiveJob(row) ? row.leg : null,
    events: row.events.map((event) => ({
      ...event,
      at: new Date(event.at).toISOString(),
      receivedAt: new Date(event.receivedAt).toISOString(),
    })),
    readings: row.readings.map(toReading),
    driver: row.driverName === null ? null : { name: row.driverName, phone, plate: row.vehiclePlate },
    recipientName: row.recipientName,
  };
}
