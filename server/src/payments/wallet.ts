import {
  formatOrderNumber,
  formatTransferReference,
  type LedgerEntry,
  type Page,
  type PageQuery,
  type Wallet,
} from '@frostlane/core';
import { newestFirst } from '../db/page';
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

export function listLedger({ db }: Context, userId: string, page: PageQuery): Promise<Page<LedgerEntry>> {
  const entries = db
    .selectFrom('ledgerEntries')
    .leftJoin('orders', 'orders.id', 'orderId')
    .select(['ledgerEntries.serial', 'kind', 'amount', 'orderId', 'note', 'at'])
    .select('orders.serial as orderSerial')
    .where('userId', '=', userId);
  return newestFirst(entries, 'ledgerEntries.serial', page, ({ serial, orderSerial, at, ...entry }) => ({
    ...entry,
    id: String(serial),
    orderNumber: orderSerial === null ? null : formatOrderNumber(orderSerial),
    at: at.toISOString(),
  }));
}
