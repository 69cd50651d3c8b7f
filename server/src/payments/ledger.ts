import { type Balance, LEDGER_EFFECTS, type LedgerKind, type Money } from '@frostlane/core';
import { sql } from 'kysely';
import { announce, STAFF } from '../realtime/announce';
import type { Context, Work } from '../services';

interface Entry {
  userId: string;
  kind: LedgerKind;
  amount: Money;
  orderId?: string;
  note?: string;
}

/** Opens the wallet if it is new. Where an order is locked too, the order comes first. */
export async function lockWallet({ db }: Work, userId: string): Promise<void> {
  await db
    .insertInto('wallets')
    .values({ userId })
    .onConflict((known) => known.column('userId').doUpdateSet(({ ref }) => ({ held: ref('wallets.held') })))
    .execute();
}

export function announceWallet(work: Work, userId: string): void {
  announce(work, [userId, STAFF], 'changed', { record: 'wallet', id: userId });
}

/** The one way in which money moves. False, with nothing moved, if too little is available. */
export async function post(work: Work, entry: Entry): Promise<boolean> {
  const { userId, kind, amount } = entry;
  const after = (balance: keyof Balance) =>
    sql<Money>`${sql.ref(balance)} + ${LEDGER_EFFECTS[kind][balance]}::int * ${amount}::numeric`;

  await lockWallet(work, userId);
  const wallet = await work.db
    .updateTable('wallets')
    .set({ available: after('available'), held: after('held') })
    .where('userId', '=', userId)
    .where(after('available'), '>=', '0')
    .returning('userId')
    .executeTakeFirst();
  if (!wallet) return false;

  await work.db
    .insertInto('ledgerEntries')
    .values({ ...entry, at: work.now })
    .execute();
  announceWallet(work, userId);
  return true;
}

export async function balanceOf({ db }: Context, userId: string): Promise<Balance> {
  const wallet = await db
    .selectFrom('wallets')
    .select(['available', 'held'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return wallet ?? { available: '0.00', held: '0.00' };
}
