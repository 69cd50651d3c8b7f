import { describePayment, formatMoney, type Order } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { TemperatureTile } from './temperature/TemperatureTile';

const TILE = 'max-w-full grow justify-between px-3.5 py-2.5';

export function Tiles({ order }: { order: Order }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      <TemperatureTile order={order} className={TILE} />
      <Card accessible tone="tile" className={`${TILE} basis-[136px]`}>
        <Text variant="detail" color="muted">
          {describePayment(order)}
        </Text>
        <Text variant="title">{formatMoney(order.priceQuote, order.currency)}</Text>
      </Card>
    </View>
  );
}
