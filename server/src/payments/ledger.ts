import type { Balance, LedgerKind, Money } from '@frostlane/core';
import { sql } from 'kysely';
import { announce } from '../realtime/announce';
import type { Context, Work } from '../services';

/** Which way each kind of entry moves each balance. */
export const LEDGER_EFFECTS: Record<LedgerKind, Record<keyof Balance, -1 | 0 | 1>> = {
  credit: { available: 1, held: 0 },
  hold: { available: -1, held: 1 },
  capture: { available: 0, held: -1 },
  release: { available: 1, held: -1 },
  refund: { available: 1, held: 0 },
  debit: { available: -1, held: 0 },
};

interface Entry {
  userId: string;
  kind: LedgerKind;
  amount: Money;
  orderId?: string;
  note?: string;
}

/** The one way in which money moves. False, with nothing moved, if too little is available. */
export async function post(work: Work, entry: Entry): Promise<boolean> {
  const { userId, kind, amount } = entry;
  const after = (balance: keyof Balance) =>
    sql<Money>`${sql.ref(balance)} + ${LEDGER_EFFECTS[kind][balance]}::int * ${amount}::numeric`;

  await work.db
    .insertInto('wallets')
    .values({ userId })
    .onConflict((known) => known.doNothing())
    .execute();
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
  announce(work, [userId], 'changed', { record: 'wallet' });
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
