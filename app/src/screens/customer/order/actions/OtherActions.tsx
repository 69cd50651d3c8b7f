import { isFinished, type Order, paymentActions } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { NeedsConnection } from '../../../../components/NeedsConnection';
import { useBookAgain } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import { CancelButton } from './CancelButton';

const LESSER = { kind: 'outline', size: 'small', className: 'grow' } as const;

/** What applies to the order and is not its `MainAction`. */
export function OtherActions({ order }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const bookAgain = useBookAgain();
  const cancellable = !isFinished(order.status) && order.status !== 'unassigned';
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...LESSER}
          icon="lifebuoy"
          label={t('order.help')}
          onPress={() => navigation.navigate('NewTicket', { orderId: order.id })}
        />
        {cancellable && <CancelButton order={order} size="small" />}
        {paymentActions(order).includes('settle') && (
          <Button {...LESSER} icon="replay" label={t('order.bookAgain')} onPress={() => bookAgain(order)} />
        )}
      </View>
      {cancellable && <NeedsConnection />}
    </>
  );
}
