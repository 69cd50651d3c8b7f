import { compareMoney, ERASED_WITHIN_DAYS, formatMoney, type LooseEnds } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { Notice } from '../../../../components/Notice';
import { t } from '../../../../i18n';
import { useRole } from '../../../../store/endpoints/account';
import { useOpenOrder } from '../../notifications/use-open-notification';

type BlockingOrder = NonNullable<LooseEnds['blockingOrder']>;

function useBlock({ id, number }: BlockingOrder): { title: string; detail: string; open: ButtonProps } {
  const openOrder = useOpenOrder();
  const words = `deletion.blocked.${useRole()}` as const;
  return {
    title: t(`${words}.title`, { number }),
    detail: t(`${words}.detail`),
    open: { label: t(`${words}.open`), onPress: () => openOrder(id) },
  };
}

export function BlockedNotice(order: BlockingOrder): ReactNode {
  const { open, ...words } = useBlock(order);
  return (
    <>
      <Notice tone="danger" {...words} />
      <Button kind="outline" size="small" {...open} />
    </>
  );
}

/** For an order that was made after the page had looked for one. */
export function BlockedDialog({ onClose, ...order }: BlockingOrder & { onClose(): void }): ReactNode {
  const { title, detail, open } = useBlock(order);
  return (
    <Dialog
      icon="truck-alert-outline"
      title={title}
      body={detail}
      confirm={open}
      dismiss={{ label: t('common.close'), onPress: onClose }}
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
