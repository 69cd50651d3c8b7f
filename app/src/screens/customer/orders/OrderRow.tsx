import { formatMoney, isActiveJob, MINUTE, type OrderSummary } from '@frostlane/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ClassChip, StatusChip } from '../../../components/order/chips';
import { RouteStops } from '../../../components/order/RouteStops';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { formatWhen } from '../../../i18n/dates';
import { useAppNavigation } from '../../../routes/navigators';

export const OrderRow = memo(function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  return (
    <Card
      tone={isActiveJob(order) ? 'active' : 'plain'}
      onPress={() => navigation.navigate('Order', { id: order.id })}
      className="gap-2.5"
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="detail" color="muted" className="shrink">
          {order.number} · {formatWhen(order.createdAt, now)}
        </Text>
        <StatusChip status={order.status} />
      </View>
      <RouteStops pickup={order.pickup} dropoff={order.dropoff} />
      <View className="flex-row items-center justify-between gap-2">
        <ClassChip tempClass={order.tempClass} />
        <Text variant="strong">{formatMoney(order.priceQuote, order.currency)}</Text>
      </View>
    </Card>
  );
});
