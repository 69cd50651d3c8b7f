import {
  formatTemperature,
  isActiveJob,
  isFinished,
  MINUTE,
  type OrderSummary,
  paymentActions,
} from '@frostlane/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CardTop } from '../../../components/CardTop';
import { Chip } from '../../../components/Chip';
import { ClassChip, StatusChip } from '../../../components/order/chips';
import { FlagChip } from '../../../components/order/FlagChip';
import { OrderPrice } from '../../../components/order/OrderPrice';
import { RouteStops } from '../../../components/order/RouteStops';
import { TrackingLine } from '../../../components/order/TrackingLine';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { useAppNavigation } from '../../../routes/navigators';

function toneOf(order: OrderSummary): 'problem' | 'active' | 'plain' {
  const stuck = order.status === 'unassigned' || paymentActions(order).includes('retry');
  if (order.flagged || stuck) return 'problem';
  return isActiveJob(order) ? 'active' : 'plain';
}

function Marks({ order }: { order: OrderSummary }): ReactNode {
  const { lastReading, rating } = order;
  const owed = paymentActions(order).some((action) => action === 'retry' || action === 'settle');
  return (
    <View className="shrink grow flex-row flex-wrap items-center gap-2">
      <ClassChip tempClass={order.tempClass} />
      <FlagChip order={order} />
      {lastReading && !order.flagged && isActiveJob(order) && (
        <Text variant="detail" color="muted">
          {formatTemperature(lastReading.valueC)}
        </Text>
      )}
      {owed && <Chip tone="danger" label={t('orders.unpaid')} />}
      {rating !== null && (
        <View role="img" aria-label={t('orders.rated', { rating })}>
          <Chip icon="star" label={String(rating)} />
        </View>
      )}
    </View>
  );
}

export const OrderRow = memo(function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const active = isActiveJob(order);
  const ahead = !active && !isFinished(order.status) && new Date(order.scheduledAt) > now;
  const figure =
    ahead && order.scheduledAt !== order.createdAt ? (
      <Text variant="strong">
        {t('orders.pickupAt', { when: formatWhen(order.scheduledAt, now, 'inSentence') })}
      </Text>
    ) : (
      <OrderPrice order={order} variant="strong" />
    );
  return (
    <Card
      tone={toneOf(order)}
      onPress={() => navigation.navigate('Order', { id: order.id })}
      className="gap-2.5"
    >
      <CardTop facts={[order.number, formatWhen(order.createdAt, now)]}>
        <StatusChip status={order.status} />
      </CardTop>
      <RouteStops pickup={order.pickup} dropoff={order.dropoff} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Marks order={order} />
        {active ? <TrackingLine order={order} fallback={figure} /> : figure}
      </View>
    </Card>
  );
});
