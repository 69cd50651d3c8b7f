import type { OrderSummary } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes/navigators';
import { ordersApi, useOrdersInfiniteQuery } from '../../store/endpoints/orders';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useLargeText } from '../text-size';
import { FlagChip } from './FlagChip';
import { TrackingLine } from './TrackingLine';

function LiveOrder({ order, more }: { order: OrderSummary; more: number }): ReactNode {
  const { id, flagged } = order;
  const navigation = useAppNavigation();
  const large = useLargeText();
  // With the order at hand, the tap opens straight onto its map.
  ordersApi.endpoints.order.useQuerySubscription({ id });
  return (
    <Card
      tone={flagged ? 'problem' : 'active'}
      onPress={() => navigation.navigate('Order', { id })}
      className="flex-row items-center gap-3 py-2.5 pr-2"
    >
      {!large && (
        <View className="size-touch items-center justify-center rounded-full border-2 border-ink bg-brand">
          <Icon name="truck" size={22} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {t(`words.status.${order.status}`)} · {order.number}
          {more > 0 && ` · ${t('orders.moreLive', { more })}`}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <TrackingLine
            order={order}
            fallback={
              <Text variant="strong" numberOfLines={large ? 2 : 1} className="shrink">
                {t('orders.liveTo', { stop: order.dropoff.label })}
              </Text>
            }
          />
          <FlagChip order={order} />
        </View>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

/** The order that a driver is on now, a flagged one first. With none, it draws nothing. */
export function LiveOrderCard(): ReactNode {
  const live = useOrdersInfiniteQuery({ list: 'live' }).data?.pages[0]?.items ?? [];
  const order = live.find(({ flagged }) => flagged) ?? live[0];
  return order ? <LiveOrder order={order} more={live.length - 1} /> : null;
}
