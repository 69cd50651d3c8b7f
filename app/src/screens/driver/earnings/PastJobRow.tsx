import { formatMoney, type OrderSummary } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CardTop } from '../../../components/CardTop';
import { Chip } from '../../../components/Chip';
import { ClassChip, StatusChip } from '../../../components/order/chips';
import { RouteStops } from '../../../components/order/RouteStops';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';

export function PastJobRow({ job, now }: { job: OrderSummary; now: Date }): ReactNode {
  const fee = job.status === 'delivered' ? job.driverFee : null;
  return (
    <Card className="gap-2.5">
      <CardTop facts={[job.number, formatWhen(job.finishedAt ?? job.scheduledAt, now)]}>
        {fee !== null && <Text variant="heading">{formatMoney(fee, job.currency)}</Text>}
      </CardTop>
      <RouteStops pickup={job.pickup} dropoff={job.dropoff} />
      <View className="flex-row flex-wrap gap-1.5">
        <StatusChip status={job.status} />
        <ClassChip tempClass={job.tempClass} />
        {job.paymentMethod === 'cash' && <Chip label={t('words.paymentMethod.cash')} />}
        {job.rating !== null && <Chip icon="star" label={t('earnings.stars', { rating: job.rating })} />}
      </View>
    </Card>
  );
}
