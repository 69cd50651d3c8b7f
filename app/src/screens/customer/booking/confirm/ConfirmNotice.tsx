import type { ReactNode } from 'react';
import { NeedsConnection } from '../../../../components/NeedsConnection';
import { Notice } from '../../../../components/Notice';
import { EARLIER_ORDER_MADE, ENDS, useStepNavigation } from '../../../../features/booking';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import type { Failure } from '../../../../services/http';

const SHOWN_IN_A_DIALOG = ['price_changed', EARLIER_ORDER_MADE];

function stepAtFault({ fields = {} }: Failure): 'Route' | 'Cargo' | undefined {
  const [field] = Object.keys(fields);
  if (!field || field === 'paymentMethod') return undefined;
  return ENDS.some((end) => field.startsWith(end)) ? 'Route' : 'Cargo';
}

interface Props {
  unanswered: boolean;
  failure?: Failure;
  shortBy?: string;
}

/** The most pressing thing to know before Confirm, if there is any. */
export function ConfirmNotice({ unanswered, failure, shortBy }: Props): ReactNode {
  const navigation = useAppNavigation();
  const steps = useStepNavigation();
  const online = useOnline();

  if (unanswered) {
    const detail = t(online ? 'booking.confirm.retryIsSafe' : 'booking.confirm.retryWhenOnline');
    return <Notice tone="warning" title={t('booking.confirm.unanswered')} detail={detail} />;
  }
  if (!online) return <NeedsConnection />;
  if (failure && !SHOWN_IN_A_DIALOG.includes(failure.code)) {
    const step = stepAtFault(failure);
    const change = step && { label: t('booking.change'), onPress: () => steps.popTo(step) };
    return <Notice tone="danger" title={failure.message} action={change} />;
  }
  if (!shortBy) return null;
  return (
    <Notice
      tone="warning"
      title={t('booking.pay.short', { amount: shortBy })}
      action={{ label: t('booking.pay.topUp'), onPress: () => navigation.navigate('Wallet') }}
    />
  );
}
