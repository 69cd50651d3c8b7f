import { describePayment, type Order } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { OrderPrice } from '../../../components/order/OrderPrice';
import { Text } from '../../../components/Text';
import { TemperatureTile } from './temperature/TemperatureTile';

const TILE = 'max-w-full justify-between px-3.5 py-2.5';

export function Tiles({ order }: { order: Order }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      <TemperatureTile order={order} className={`${TILE} grow`} />
      <Card accessible tone="tile" className={`${TILE} grow-[3] basis-[136px]`}>
        <Text variant="detail" color="muted">
          {describePayment(order)}
        </Text>
        <OrderPrice order={order} variant="title" />
      </Card>
    </View>
  );
}
