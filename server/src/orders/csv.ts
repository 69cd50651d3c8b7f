import { Readable } from 'node:stream';
import { dayIn, describePayment, formatOrderNumber, type OrderFilter, words } from '@frostlane/core';
import { stringify } from 'csv-stringify/sync';
import { type InferResult, sql } from 'kysely';
import { toPage } from '../db/page';
import type { Download } from '../http/api';
import type { Context } from '../services';
import { partyColumn } from '../users/people';
import type { PageOfOrders } from './search';
import { filterOrders } from './staff-list';

const ORDERS_AT_A_TIME = 250;

const selectCells = (orders: PageOfOrders) =>
  orders
    .select(['serial', 'status', 'createdAt', 'scheduledAt', 'finishedAt', 'reference', 'distanceKm'])
    .select(['description', 'tempClass', 'weightKg', 'pallets', 'flagged', 'vehicleType', 'vehiclePlate'])
    .select(['priceQuote', 'driverFee', 'currency', 'paymentMethod', 'paymentStatus', 'rating'])
    .select([sql<string>`pickup ->> 'label'`.as('pickup'), sql<string>`dropoff ->> 'label'`.as('dropoff')])
    .select([partyColumn('customerId').$notNull().as('customer'), partyColumn('driverId').as('driver')]);

type Cells = InferResult<ReturnType<typeof selectCells>>[number];
type Columns = Record<string, (order: Cells) => string | number | null | undefined>;

function columnsIn(timeZone: string): Columns {
  // Swedish spells a time as 2027-01-31 09:30, which every spreadsheet reads.
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const time = (at: Date | null): string | null => at && clock.format(at);
  return {
    Order: (order) => formatOrderNumber(order.serial),
    Status: (order) => words.status[order.status],
    Booked: (order) => time(order.createdAt),
    'Pickup time': (order) => time(order.scheduledAt),
    Finished: (order) => time(order.finishedAt),
    Customer: (order) => order.customer.name,
    Business: (order) => order.customer.businessName,
    Reference: (order) => order.reference,
    Pickup: (order) => order.pickup,
    'Drop-off': (order) => order.dropoff,
    Km: (order) => Number(order.distanceKm),
    Cargo: (order) => order.description,
    Class: (order) => words.tempClass[order.tempClass],
    Kg: (order) => Number(order.weightKg),
    Pallets: (order) => order.pallets,
    Flagged: (order) => (order.flagged ? 'Yes' : 'No'),
    Vehicle: (order) => words.vehicleType[order.vehicleType],
    Driver: (order) => order.driver?.name,
    Plate: (order) => order.vehiclePlate,
    Price: (order) => order.priceQuote,
    'Driver fee': (order) => order.driverFee,
    Currency: (order) => order.currency,
    Method: (order) => words.paymentMethod[order.paymentMethod],
    Payment: describePayment,
    Rating: (order) => order.rating,
  };
}

// Quoted always, or a spreadsheet that splits at semicolons could find a formula in mid-text.
const toCsv = (rows: unknown[][], bom = false): string =>
  stringify(rows, { bom, escape_formulas: true, quoted_string: true, record_delimiter: 'windows' });

/** Reads the next orders only when the last have been sent, and holds no connection in between. */
export async function ordersCsv(context: Context, filter: OrderFilter): Promise<Download> {
  const zone = context.settings.TIME_ZONE;
  const columns = columnsIn(zone);
  const cells = Object.values(columns);
  const selectPage = await filterOrders(context, filter);

  async function* chunks(): AsyncGenerator<string> {
    yield toCsv([Object.keys(columns)], true);
    let cursor: string | undefined;
    do {
      const orders = await selectCells(await selectPage({ cursor, limit: ORDERS_AT_A_TIME })).execute();
      const page = toPage(orders, ORDERS_AT_A_TIME, (order) => cells.map((cell) => cell(order)));
      yield toCsv(page.items);
      cursor = page.next ?? undefined;
    } while (cursor);
  }

  return {
    fileName: `Frostlane-orders-${dayIn(zone, context.now)}.csv`,
    type: 'text/csv; charset=utf-8',
    content: Readable.from(chunks(), { objectMode: false }),
  };
}
