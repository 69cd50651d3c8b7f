import { compareMoney, ERASED_WITHIN_DAYS, formatMoney, type LooseEnds } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../../components/Notice';
import { t } from '../../../../i18n';
import { useUser } from '../../../../store/endpoints/account';
import { useOpenOrder } from '../../notifications/use-open-notification';

export function BlockingOrder({ id, number }: { id: string; number: string }): ReactNode {
  const openOrder = useOpenOrder();
  const role = useUser().driver ? 'driver' : 'customer';
  return (
    <Notice
      tone="danger"
      title={t(`deletion.blocked.${role}.title`, { number })}
      action={{ label: t(`deletion.blocked.${role}.open`), onPress: () => openOrder(id) }}
    />
  );
}

export function MoneyToSettle({ walletBalance, openInvoices, currency }: LooseEnds): ReactNode {
  const { count, total } = openInvoices;
  const detail = t('deletion.settle', { days: ERASED_WITHIN_DAYS });
  return (
    <>
      {compareMoney(walletBalance, '0') > 0 && (
        <Notice
          tone="warning"
          icon="wallet-outline"
          title={t('deletion.balance', { amount: formatMoney(walletBalance, currency) })}
          detail={detail}
        />
      )}
      {count > 0 && (
        <Notice
          tone="warning"
          icon="file-document-outline"
          title={t('deletion.unpaid', { count, amount: formatMoney(total, currency) })}
          detail={detail}
        />
      )}
    </>
  );
}
