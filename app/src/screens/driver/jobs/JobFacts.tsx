import { formatKm, formatMoney, formatWeight, type OrderSummary } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ClassChip } from '../../../components/order/chips';
import { RouteStops } from '../../../components/order/RouteStops';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';

export const isDue = (job: OrderSummary, now: Date): boolean => new Date(job.scheduledAt) <= now;

export function describePickup(job: OrderSummary, now: Date): string {
  return isDue(job, now)
    ? t('jobs.pickupNow')
    : t('jobs.pickupAt', { when: formatWhen(job.scheduledAt, now, 'inSentence') });
}

/** What a driver decides by: the fee, the time, the route and the load. */
export function JobFacts({ job, when }: { job: OrderSummary; when: string }): ReactNode {
  const { paymentMethod } = job;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="display">{job.driverFee && formatMoney(job.driverFee, job.currency)}</Text>
        <Text variant="detail" color="muted">
          {when}
        </Text>
      </View>
      <RouteStops pickup={job.pickup} dropoff={job.dropoff} />
      <View className="flex-row flex-wrap gap-1.5">
        <ClassChip tempClass={job.tempClass} />
        <Chip label={formatWeight(job.weightKg)} />
        {/* A pair, so that a narrow screen leaves no chip alone on its line. */}
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          <Chip label={formatKm(job.distanceKm)} />
          <Chip
            label={paymentMethod === 'wallet' ? t('jobs.prepaid') : t(`words.paymentMethod.${paymentMethod}`)}
          />
        </View>
      </View>
    </>
  );
}
