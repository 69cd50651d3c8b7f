import { describePriceLines, formatMoney, type Money, type PriceLines as Lines } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Text } from '../Text';

interface Props {
  lines: Lines;
  total: Money;
  distanceKm: number;
  currency: string;
}

export function PriceLines({ lines, total, distanceKm, currency }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      {describePriceLines(lines, { distanceKm, currency }).map(({ label, amount }) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text variant="detail" color="muted" className="shrink">
            {label}
          </Text>
          <Text variant="detail" color="muted">
            {formatMoney(amount, currency)}
          </Text>
        </View>
      ))}
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 pt-0.5">
        <Text variant="strong">{t('booking.total')}</Text>
        <Text variant="title">{formatMoney(total, currency)}</Text>
      </View>
    </View>
  );
}
