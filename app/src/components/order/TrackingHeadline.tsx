import { MINUTE, type Order } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { legOf, usePlaceOnRoute, useTracking } from '../../features/live-orders';
import { useNow } from '../../features/session';
import { Text } from '../Text';
import { headlineOf } from './headline';

/** "Arrives in 7 min" over "FL-10482 · 2.6 km to the market", and its like for every status. */
export function TrackingHeadline({ order }: { order: Order }): ReactNode {
  const tracking = useTracking(order);
  const place = usePlaceOnRoute(legOf(order)?.route ?? null, tracking.position);
  const [title, detail] = headlineOf({ order, tracking, place, now: useNow(MINUTE) });
  return (
    <View className="flex-1">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text variant="detail" color="muted">
        {order.number} · {detail}
      </Text>
    </View>
  );
}
