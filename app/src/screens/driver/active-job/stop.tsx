import { collectsCash, formatDistance, formatMoney, MINUTE, type Order } from '@frostlane/core';
import { isAfter } from 'date-fns/isAfter';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatTime } from '../../../i18n/dates';
import { isThere } from './way/instruction';
import type { Way } from './way/use-way';

interface Props {
  job: Order;
  way: Way;
}

interface PartProps extends Props {
  withCash: boolean;
}

function CashChip({ job, way }: Props): ReactNode {
  if (!collectsCash(job)) return <Chip tone="success" label={t('job.noCash')} />;
  const amount = formatMoney(job.priceQuote, job.currency);
  if (way.to === 'pickup') return <Chip icon="cash" label={t('job.collectLater', { amount })} />;
  return <Chip tone="brand" icon="cash" label={t('job.collect', { amount })} />;
}

export function StopHeading({ job, way, withCash, brief }: PartProps & { brief: boolean }): ReactNode {
  const { to, stop, place } = way;
  const early = isAfter(job.scheduledAt, useNow(MINUTE)) && to === 'pickup';
  const left =
    place && !place.offRoute && !isThere(place)
      ? [formatDistance(place.leftM), t('job.minutes', { minutes: Math.ceil(place.leftMin) })]
      : [];
  const facts = [t(`job.stop.${to}`), ...left, early && t('job.due', { time: formatTime(job.scheduledAt) })];
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label" color="slate">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {withCash && <CashChip job={job} way={way} />}
      </View>
      <Text role="heading" variant="title" numberOfLines={brief ? 1 : undefined} className="text-left">
        {stop.label}
      </Text>
    </View>
  );
}

export function StopDetails({ job, way, withCash }: PartProps): ReactNode {
  const { detail, contactName, note } = way.stop;
  return (
    <View>
      <Text variant="detail" color="muted" className="text-left">
        {[job.number, detail].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="medium" color="slate" className="text-left">
        {[contactName, note].filter(Boolean).join(' · ')}
      </Text>
      {withCash && (
        <View className="mt-2 flex-row">
          <CashChip job={job} way={way} />
        </View>
      )}
    </View>
  );
}
