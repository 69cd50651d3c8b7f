import { Readable } from 'node:stream';
import { type ListedOrder, dayIn, describePayment, type OrderFilter, words } from '@frostlane/core';
import { stringify } from 'csv-stringify/sync';
import type { Caller } from '../auth/sessions';
import type { Download } from '../http/api';
import type { Context } from '../services';
import { pageOfOrders, passesFilter } from './staff-list';

const ORDERS_AT_A_TIME = 500;

type Columns = Record<string, (order: ListedOrder) => string | number | null | undefined>;

function columnsIn(timeZone: string): Columns {
  // Swedish spells a time as 2027-01-31 09:30, which every spreadsheet reads.
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const time = (at: string | null): string | null => at && clock.format(new Date(at));
  return {
    Order: (order) => order.number,
    Status: (order) => words.status[order.status],
    Booked: (order) => time(order.createdAt),
    'Pickup time': (order) => time(order.scheduledAt),
    Finished: (order) => time(order.finishedAt),
    Customer: (order) => order.customer.name,
    Business: (order) => order.customer.businessName,
    Reference: (order) => order.reference,
    Pickup: (order) => order.pickup.label,
    'Drop-off': (order) => order.dropoff.label,
    Km: (order) => order.distanceKm,
    Cargo: (order) => order.description,
    Class: (order) => words.tempClass[order.tempClass],
    Kg: (order) => order.weightKg,
    Pallets: (order) => order.pallets,
    Flagged: (order) => (order.flagged ? 'Yes' : 'No'),
    Vehicle: (order) => words.vehicleType[order.vehicleType],
    Driver: (order) => order.driver?.name,
    Plate: (order) => order.plate,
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
export async function ordersCsv(context: Context, filter: OrderFilter, viewer: Caller): Promise<Download> {
  const zone = context.settings.TIME_ZONE;
  const columns = columnsIn(zone);
  const condition = await passesFilter(context, filter);

  async function* chunks(): AsyncGenerator<string> {
    yield toCsv([Object.keys(columns)], true);
    let cursor: string | undefined;
    do {
      const page = await pageOfOrders(context, condition, { cursor, limit: ORDERS_AT_A_TIME }, viewer);
      yield toCsv(page.items.map((order) => Object.values(columns).map((cell) => cell(order))));
      cursor = page.next ?? undefined;
    } while (cursor);
  }

  return {
    fileName: `Frostlane-orders-${dayIn(zone, context.now)}.csv`,
    type: 'text/csv; charset=utf-8',
    content: Readable.from(chunks(), { objectMode: false }),
  };
}
