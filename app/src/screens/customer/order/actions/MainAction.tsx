import { canMove, formatMoney, isFinished, type Order, paymentActions } from '@frostlane/core';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { NeedsConnection } from '../../../../components/NeedsConnection';
import { FailureNotice } from '../../../../components/Notice';
import { Pinned } from '../../../../components/text-size';
import { useBookAgain } from '../../../../features/booking';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { useOfferAgainMutation } from '../../../../store/endpoints/order-actions';
import { CancelButton } from './CancelButton';
import { ChangeMethodButton } from './ChangeMethodButton';
import { PayButton } from './PayButton';
import { usePayment } from './use-payment';

interface Props {
  order: Order;
}

interface RetryProps {
  onRetry(): unknown;
  busy: boolean;
  error?: { message?: string };
  /** The other way out. */
  children: ReactNode;
}

function RetryOr({ onRetry, busy, error, children }: RetryProps): ReactNode {
  return (
    <>
      <FailureNotice error={error} />
      <NeedsConnection />
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button
          label={t('common.retry')}
          busy={busy}
          disabled={!useOnline()}
          onPress={onRetry}
          className="grow-[4]"
        />
      </View>
    </>
  );
}

function RetryPayment({ order }: Props): ReactNode {
  const { pay, busy, error } = usePayment(order.id);
  return (
    <RetryOr onRetry={() => pay('wallet')} busy={busy} error={error}>
      <ChangeMethodButton order={order} />
    </RetryOr>
  );
}

function RetryDispatch({ order }: Props): ReactNode {
  const [offerAgain, { isLoading, error }] = useOfferAgainMutation();
  return (
    <RetryOr onRetry={() => offerAgain({ id: order.id })} busy={isLoading} error={error}>
      <CancelButton order={order} />
    </RetryOr>
  );
}

function Settle({ order }: Props): ReactNode {
  const amount = formatMoney(order.priceQuote, order.currency);
  return (
    <>
      <NeedsConnection />
      <PayButton order={order} label={t('order.pay.amount', { amount })} />
    </>
  );
}

function BookAgain({ order }: Props): ReactNode {
  const bookAgain = useBookAgain();
  return <Button icon="replay" label={t('order.bookAgain')} onPress={() => bookAgain(order)} />;
}

function mainActionOf(order: Order): ComponentType<Props> | null {
  const payment = paymentActions(order);
  if (payment.includes('retry')) return RetryPayment;
  if (canMove(order.status, 'requested', 'customer')) return RetryDispatch;
  if (payment.includes('settle')) return Settle;
  return isFinished(order.status) ? BookAgain : null;
}

/** The screen's one yellow action. An order that is going well needs none. */
export function MainAction({ order }: Props): ReactNode {
  const Action = mainActionOf(order);
  return (
    Action && (
      <View className="gap-2 border-t border-line px-edge py-3">
        <Pinned>
          <Action order={order} />
        </Pinned>
      </View>
    )
  );
}
