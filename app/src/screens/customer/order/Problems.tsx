import {
  compareMoney,
  formatMoney,
  formatTemperature,
  isFinished,
  judgeTemperature,
  MINUTE,
  type Order,
  paymentActions,
  subtractMoney,
} from '@frostlane/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { useAppNavigation } from '../../../routes/navigators';
import { useWalletQuery } from '../../../store/endpoints/wallet';

/** Names the last reading that was out of range, also when later ones are fine: a flag is permanent. */
function Flag({ order: { id, number, status, tempClass, readings } }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const reading = readings.filter(({ valueC }) => judgeTemperature(tempClass, valueC) !== 'in_range').at(-1);
  if (!reading) return null;
  const verdict = judgeTemperature(tempClass, reading.valueC) === 'too_cold' ? 'too_cold' : 'too_warm';
  const tense = reading === readings.at(-1) && !isFinished(status) ? 'now' : 'earlier';
  const allowed = t('order.temperature.allowed', {
    tempClass: t(`words.tempClass.${tempClass}`),
    range: t(`words.tempRange.${tempClass}`),
  });
  const subject = t('order.temperature.subject', { number });
  return (
    <Notice
      tone="danger"
      icon="thermometer-alert"
      title={t(`order.temperature.flag.${tense}.${verdict}`, { value: formatTemperature(reading.valueC) })}
      detail={`${formatWhen(reading.at, now)}. ${allowed}`}
      action={{
        label: t('order.help'),
        onPress: () => navigation.navigate('NewTicket', { orderId: id, subject }),
      }}
    />
  );
}

function WalletShort({ order: { priceQuote, currency } }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const available = useWalletQuery().data?.available;
  if (available && compareMoney(available, priceQuote) >= 0) {
    return <Notice tone="success" title={t('order.pay.enough')} detail={t('order.pay.enoughBody')} />;
  }
  const amount = available && formatMoney(subtractMoney(priceQuote, available), currency);
  return (
    <Notice
      tone="danger"
      icon="wallet-outline"
      title={amount ? t('order.pay.short', { amount }) : t('order.pay.refused')}
      detail={t('order.pay.refusedBody')}
      action={{ label: t('order.pay.topUp'), onPress: () => navigation.navigate('Wallet') }}
    />
  );
}

export function Problems({ order }: { order: Order }): ReactNode {
  return (
    <>
      {order.flagged && <Flag order={order} />}
      {paymentActions(order).includes('retry') && <WalletShort order={order} />}
      {order.status === 'unassigned' && (
        <Notice tone="warning" title={t('order.noDriver.title')} detail={t('order.noDriver.body')} />
      )}
    </>
  );
}
