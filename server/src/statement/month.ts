import {
  boundsOfDay,
  directionOf,
  LEDGER_KINDS,
  type LedgerEntry,
  type LedgerKind,
  type Money,
} from '@frostlane/core';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/tables';
import type { OrderRow } from '../orders/tables';
import { selectEntries, toEntry } from '../payments/wallet';
import type { Context } from '../services';

/** About 150 printed pages. The totals count every line, listed or not. */
export const MOST_LINES = 5000;

const LINE_COLUMNS = [
  'serial',
  'finishedAt',
  'pickup',
  'dropoff',
  'reference',
  'priceQuote',
  'status',
  'paymentMethod',
  'paymentStatus',
] as const;

interface Span {
  customerId: string;
  start: Date;
  end: Date;
}

interface Deliveries {
  lines: Pick<OrderRow, (typeof LINE_COLUMNS)[number]>[];
  count: number;
  total: Money;
  unpaid: Money;
  unpaidBefore: Money;
}

interface WalletMonth {
  lines: LedgerEntry[];
  opening: Money;
  closing: Money;
}

export interface Month {
  deliveries: Deliveries;
  wallet: WalletMonth;
}

const kindsGoing = (direction: number): LedgerKind[] =>
  LEDGER_KINDS.filter((kind) => directionOf(kind) === direction);

async function readDeliveries(db: Db, { customerId, start, end }: Span): Promise<Deliveries> {
  const delivered = db.selectFrom('orders').where((order) => order.and({ customerId, status: 'delivered' }));
  const inMonth = delivered.where('finishedAt', '>=', start).where('finishedAt', '<', end);
  const total = sql<Money>`coalesce(sum(price_quote), 0.00)`.as('total');
  const unpaidOf = (orders: typeof delivered) =>
    orders.where('paymentStatus', '=', 'unpaid').select(total).$asScalar().$notNull();

  const totals = await inMonth
    .select([sql<number>`count(*)`.as('count'), total, unpaidOf(inMonth).as('unpaid')])
    .select(unpaidOf(delivered.where('finishedAt', '<', start)).as('unpaidBefore'))
    .executeTakeFirstOrThrow();
  const lines = inMonth.select(LINE_COLUMNS).orderBy('finishedAt').orderBy('serial').limit(MOST_LINES);
  return { ...totals, lines: await lines.execute() };
}

async function readWallet(db: Db, { customerId, start, end }: Span): Promise<WalletMonth> {
  // Back from today's balance, so that an old account's whole history is not read.
  const balanceAt = (instant: Date): RawBuilder<Money> => sql`
    coalesce((select available + held from wallets where user_id = ${customerId}), 0.00) - (
      select coalesce(sum(case when kind = any(${kindsGoing(1)}) then amount when kind = any(${kindsGoing(-1)}) then -amount end), 0)
      from ledger_entries where user_id = ${customerId} and at >= ${instant}
    )`;
  const balances = await db
    .selectNoFrom([balanceAt(start).as('opening'), balanceAt(end).as('closing')])
    .executeTakeFirstOrThrow();
  const entries = await selectEntries(db)
    .where('userId', '=', customerId)
    .where('kind', 'not in', kindsGoing(0))
    .where('at', '>=', start)
    .where('at', '<', end)
    .orderBy('at')
    .orderBy('ledgerEntries.serial')
    .limit(MOST_LINES)
    .execute();
  return { ...balances, lines: entries.map(toEntry) };
}

/** A customer's month, such as 2027-01, in the operator's zone. One snapshot, so that it adds up. */
export function readMonth({ db, settings }: Context, customerId: string, month: string): Promise<Month> {
  const span = {
    customerId,
    start: boundsOfDay(settings.TIME_ZONE, `${month}-01`).start,
    end: boundsOfDay(settings.TIME_ZONE, `${month}-${getDaysInMonth(parseISO(month))}`).end,
  };
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => ({
      deliveries: await readDeliveries(snapshot, span),
      wallet: await readWallet(snapshot, span),
    }));
}
