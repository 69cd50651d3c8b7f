import { canMove, formatMoney, type Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { NeedsConnection } from '../../../../components/NeedsConnection';
import { FailureNotice } from '../../../../components/Notice';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import { useCancelOrderMutation } from '../../../../store/endpoints/order-actions';

interface QuestionProps {
  order: Order;
  onClose(): void;
}

function CancelFree({ order, onClose }: QuestionProps): ReactNode {
  const [cancel, { isLoading, error }] = useCancelOrderMutation();
  const amount = formatMoney(order.priceQuote, order.currency);
  return (
    <Dialog
      icon="close-circle-outline"
      title={t('order.cancel.title')}
      body={
        order.paymentStatus === 'authorized' ? t('order.cancel.release', { amount }) : t('order.cancel.free')
      }
      confirm={{
        kind: 'danger',
        label: t('order.cancel.confirm'),
        busy: isLoading,
        disabled: !useOnline(),
        onPress: () => cancel({ id: order.id }),
      }}
      dismiss={{ label: t('order.cancel.keep'), onPress: onClose }}
    >
      <FailureNotice error={error} />
      <NeedsConnection />
    </Dialog>
  );
}

function CancelThroughSupport({ order: { id, number }, onClose }: QuestionProps): ReactNode {
  const navigation = useAppNavigation();
  function ask(): void {
    onClose();
    navigation.navigate('NewTicket', { orderId: id, subject: t('order.cancel.subject', { number }) });
  }
  return (
    <Dialog
      icon="lifebuoy"
      title={t('order.cancel.lateTitle')}
      body={t('order.cancel.lateBody')}
      confirm={{ label: t('order.cancel.ask'), onPress: ask }}
      dismiss={{ label: t('order.cancel.keep'), onPress: onClose }}
    />
  );
}

export function CancelButton({ order, size }: { order: Order; size?: ButtonProps['size'] }): ReactNode {
  const [asking, setAsking] = useState(false);
  // The question changes by itself if the driver arrives while it is open.
  const Question = canMove(order.status, 'cancelled', 'customer') ? CancelFree : CancelThroughSupport;
  return (
    <>
      <Button
        kind="danger-outline"
        size={size}
        label={t('order.cancel.action')}
        disabled={!useOnline()}
        onPress={() => setAsking(true)}
        className="grow"
      />
      {asking && <Question order={order} onClose={() => setAsking(false)} />}
    </>
  );
}
