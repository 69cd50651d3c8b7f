import { formatMoney, LEDGER_EFFECTS, type LedgerEntry, type LedgerKind } from '@frostlane/core';
import type { ReactNode } from 'react';
import type { IconName } from '../../../components/Icon';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { MoneyRow } from './MoneyRow';

const ICONS: Record<LedgerKind, IconName> = {
  credit: 'plus',
  hold: 'lock-outline',
  capture: 'check',
  release: 'lock-open-variant-outline',
  refund: 'cash-refund',
  debit: 'minus',
};

/** What happened to the available money. A capture only spends what was already on hold. */
const SIGNS = { [-1]: '−', 0: '', 1: '+' };

export function EntryRow({
  entry,
  currency,
  now,
}: {
  entry: LedgerEntry;
  currency: string;
  now: Date;
}): ReactNode {
  const effect = LEDGER_EFFECTS[entry.kind].available;
  return (
    <MoneyRow
      icon={ICONS[entry.kind]}
      title={t(`words.ledgerKind.${entry.kind}`)}
      detail={[entry.orderNumber, formatWhen(entry.at, now)].filter(Boolean).join(' · ')}
      note={entry.note}
      amount={SIGNS[effect] + formatMoney(entry.amount, currency)}
      incoming={effect > 0}
      orderId={entry.orderId}
    />
  );
}
