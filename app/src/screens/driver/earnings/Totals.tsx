import { type Earnings, formatCount, formatMoney } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

const UNKNOWN = '–';

function Figure({
  icon,
  label,
  value = UNKNOWN,
}: {
  icon: IconName;
  label: string;
  value?: string;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Icon name={icon} size={18} color="night-muted" />
      <Text variant="detail" color="night-muted" className="grow">
        {label}
      </Text>
      <Text variant="strong" color="white">
        {value}
      </Text>
    </View>
  );
}

function describeRating({ rating, ratedJobs }: Earnings): string {
  return rating === null
    ? t('earnings.notRated')
    : t('earnings.rated', { rating: rating.toFixed(1), count: ratedJobs });
}

/** Keeps its size while the figures load. */
export function Totals({ earnings }: { earnings?: Earnings }): ReactNode {
  return (
    <Card tone="dark" role="group" aria-label={t('earnings.earned')} className="gap-2">
      <View className="border-b border-night-top pb-3">
        <Text variant="detail" color="night-muted">
          {t('earnings.earned')}
        </Text>
        <Text variant="display" color="brand">
          {earnings ? formatMoney(earnings.fees, earnings.currency) : UNKNOWN}
        </Text>
      </View>
      <Figure
        icon="truck-check-outline"
        label={t('earnings.jobs')}
        value={earnings && formatCount(earnings.jobs)}
      />
      <Figure
        icon="cash"
        label={t('earnings.cash')}
        value={earnings && formatMoney(earnings.cashCollected, earnings.currency)}
      />
      <Figure icon="star-outline" label={t('earnings.rating')} value={earnings && describeRating(earnings)} />
    </Card>
  );
}
