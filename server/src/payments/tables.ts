import type { LedgerKind, Money } from '@frostlane/core';
import type { Generated } from 'kysely';

export interface PaymentTables {
  wallets: { userId: string; available: Generated<Money>; held: Generated<Money> };
  /** Kept by a trigger on `wallets`. */
  walletTotals: { part: number; available: Money; held: Money };
  ledgerEntries: {
    serial: Generated<number>;
    userId: string;
    orderId: string | null;
    kind: LedgerKind;
    amount: Money;
    note: string | null;
    at: Date;
  };
}
