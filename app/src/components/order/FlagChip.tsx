import { formatTemperature, judgeTemperature, type OrderSummary } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Chip } from '../Chip';

/** A flag is permanent, so it shows the temperature only while that is still out of range. */
export function FlagChip({ order: { flagged, tempClass, lastReading } }: { order: OrderSummary }): ReactNode {
  if (!flagged) return null;
  if (!lastReading || judgeTemperature(tempClass, lastReading.valueC) === 'in_range') {
    return <Chip tone="danger" icon="alert" label={t('orders.flagged')} />;
  }
  const value = formatTemperature(lastReading.valueC);
  return (
    <View role="img" aria-label={t('orders.outOfRange', { value })}>
      <Chip tone="danger" icon="alert" label={value} />
    </View>
  );
}
