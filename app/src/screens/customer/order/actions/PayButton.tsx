import { formatMoney, type Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { NeedsConnection } from '../../../../components/NeedsConnection';
import { FailureNotice } from '../../../../components/Notice';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import { usePayment } from './use-payment';

function PayQuestion({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { pay, busy, available, refused, error } = usePayment(order.id);
  const effect = t(order.status === 'delivered' ? 'order.pay.charge' : 'order.pay.hold');
  const balance = available && t('order.pay.available', { amount: formatMoney(available, order.currency) });

  function topUp(): void {
    onClose();
    navigation.navigate('Wallet');
  }

  return (
    <Dialog
      icon="wallet-outline"
      title={t('order.pay.title', { amount: formatMoney(order.priceQuote, order.currency) })}
      body={balance ? `${effect} ${balance}` : effect}
      confirm={
        refused
          ? { label: t('order.pay.topUp'), onPress: topUp }
          : { label: t('order.pay.confirm'), busy, disabled: !online, onPress: () => pay('wallet') }
      }
      dismiss={{ label: t('order.pay.notNow'), onPress: onClose }}
    >
      <FailureNotice error={error} />
      <NeedsConnection />
    </Dialog>
  );
}

/** Pays from the wallet, after asking. */
export function PayButton({
  order,
  ...look
}: { order: Order } & Pick<ButtonProps, 'label' | 'kind' | 'size'>): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...look} icon="wallet-outline" disabled={!useOnline()} onPress={() => setAsking(true)} />
      {asking && <PayQuestion order={order} onClose={() => setAsking(false)} />}
    </>
  );
}
