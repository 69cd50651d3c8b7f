import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../../../components/Dialog';
import { draftCleared, useStepNavigation } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';

export function EarlierOrderDialog({ onKeep }: { onKeep(): void }): ReactNode {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const steps = useStepNavigation();

  function seeOrders(): void {
    dispatch(draftCleared());
    steps.popTo('Route');
    navigation.popTo('Tabs', { screen: 'Orders' });
  }

  return (
    <Dialog
      icon="truck-check-outline"
      title={t('booking.confirm.wentThrough')}
      body={t('booking.confirm.wentThroughBody')}
      confirm={{ label: t('booking.confirm.seeOrders'), onPress: seeOrders }}
      dismiss={{ label: t('booking.route.keep'), onPress: onKeep }}
    />
  );
}
