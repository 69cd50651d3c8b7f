import { type OrderSummary, stopAhead } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTracking } from '../../features/live-orders';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/dates';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** For an order's row: the arrival time while it can be trusted, or the stale notice. */
export function TrackingLine({ order, fallback }: { order: OrderSummary; fallback?: ReactNode }): ReactNode {
  const tracking = useTracking(order);
  if (tracking.state === 'stale') {
    return (
      <View className="shrink flex-row items-center gap-1.5">
        <Icon name="clock-alert-outline" size={18} />
        <Text variant="label" className="shrink">
          {t('map.stale', { minutes: tracking.minutes })}
        </Text>
      </View>
    );
  }
  const to = stopAhead(order.status);
  const arrivesAt = tracking.state === 'live' && tracking.position?.arrivesAt;
  if (!to || !arrivesAt) return fallback;
  return <Text variant="strong">{t(`map.arrivesAt.${to}`, { time: formatTime(arrivesAt) })}</Text>;
}
