import type { LedgerKind, Money } from '@frostlane/core';
import type { Generated } from 'kysely';

export interface PaymentTables {
  wallets: { userId: string; available: Generated<Money>; held: Generated<Money> };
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
