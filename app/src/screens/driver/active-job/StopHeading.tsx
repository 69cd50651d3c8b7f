import { collectsCash, formatDistance, formatMoney, MINUTE, type Order } from '@frostlane/core';
import { isAfter } from 'date-fns/isAfter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useShortScreen } from '../../../components/text-size';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatTime } from '../../../i18n/dates';
import type { Way } from './way/use-way';

interface Props {
  job: Order;
  way: Way;
}

function CashChip({ job, way }: Props): ReactNode {
  if (!collectsCash(job)) return <Chip tone="success" label={t('job.noCash')} />;
  const amount = formatMoney(job.priceQuote, job.currency);
  if (way.to === 'pickup') return <Chip icon="cash" label={t('job.collectLater', { amount })} />;
  return <Chip tone="brand" icon="cash" label={t('job.collect', { amount })} />;
}

export function StopHeading({ job, way }: Props): ReactNode {
  const { to, stop, place } = way;
  const early = isAfter(job.scheduledAt, useNow(MINUTE)) && to === 'pickup';
  const left =
    place && !place.offRoute
      ? [formatDistance(place.leftM), t('job.minutes', { minutes: Math.ceil(place.leftMin) })]
      : [];
  const facts = [t(`job.stop.${to}`), ...left, early && t('job.due', { time: formatTime(job.scheduledAt) })];
  // Where little of the panel shows, the stop's name comes before the money.
  const short = useShortScreen();
  const cash = <CashChip job={job} way={way} />;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="slate" maxFontSizeMultiplier={1.4}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {!short && cash}
      </View>
      <Text role="heading" variant="title" className="text-left">
        {stop.label}
      </Text>
      <Text variant="detail" color="muted" className="text-left">
        {[job.number, stop.detail].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="medium" color="slate" className="text-left">
        {[stop.contactName, stop.note].filter(Boolean).join(' · ')}
      </Text>
      {short && <View className="mt-1 flex-row">{cash}</View>}
    </View>
  );
}
