import {
  formatOrderNumber,
  formatTransferReference,
  type LedgerEntry,
  type Page,
  type PageQuery,
  type Wallet,
} from '@frostlane/core';
import type { InferResult } from 'kysely';
import { newestFirst } from '../db/page';
import type { Db } from '../db/tables';
import type { Context } from '../services';
import { creditOf } from './invoices';
import { balanceOf } from './ledger';

export async function viewWallet(context: Context, userId: string): Promise<Wallet> {
  const { serial, topUpInstructions } = await context.db
    .selectFrom(['users', 'terms'])
    .select(['serial', 'topUpInstructions'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...(await balanceOf(context, userId)),
    currency: context.settings.CURRENCY,
    topUpInstructions,
    transferReference: formatTransferReference(serial),
    credit: await creditOf(context, userId),
  };
}

export const selectEntries = (db: Db) =>
  db
    .selectFrom('ledgerEntries')
    .leftJoin('orders', 'orders.id', 'orderId')
    .select(['ledgerEntries.serial', 'kind', 'amount', 'orderId', 'note', 'at'])
    .select('orders.serial as orderSerial');

export function toEntry(row: InferResult<ReturnType<typeof selectEntries>>[number]): LedgerEntry {
  const { serial, orderSerial, at, ...entry } = row;
  return {
    ...entry,
    id: String(serial),
    orderNumber: orderSerial === null ? null : formatOrderNumber(orderSerial),
    at: at.toISOString(),
  };
}

export function listLedger({ db }: Context, userId: string, page: PageQuery): Promise<Page<LedgerEntry>> {
  return newestFirst(selectEntries(db).where('userId', '=', userId), 'ledgerEntries.serial', page, toEntry);
}
