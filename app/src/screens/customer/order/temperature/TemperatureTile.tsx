import { formatTemperature, isFinished, judgeTemperature, MINUTE, type Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useNow } from '../../../../features/session';
import { t } from '../../../../i18n';
import { formatMoment } from '../moment';
import { Sparkline } from './Sparkline';
import { TemperatureSheet } from './TemperatureSheet';

export function TemperatureTile({ order, className }: { order: Order; className: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const now = useNow(MINUTE);
  const { lastReading, tempClass } = order;

  if (!lastReading) {
    return isFinished(order.status) ? null : (
      <Card accessible tone="tile" className={className}>
        <Text variant="detail" color="muted">
          {t('order.temperature.none')}
        </Text>
        <Text variant="title" color={tempClass}>
          {t(`words.tempClass.${tempClass}`)}
        </Text>
      </Card>
    );
  }

  const value = formatTemperature(lastReading.valueC);
  const when = formatMoment(lastReading.at, now);
  const color = judgeTemperature(tempClass, lastReading.valueC) === 'in_range' ? tempClass : 'danger';
  return (
    <>
      <Card
        tone="tile"
        aria-label={t('order.temperature.open', { value, when })}
        onPress={() => setOpen(true)}
        className={className}
      >
        <Text variant="detail" color="muted">
          {t('order.temperature.latest', { when })}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="title" color={color}>
            {value}
          </Text>
          <Sparkline order={order} color={color} />
        </View>
      </Card>
      {open && <TemperatureSheet order={order} now={now} onClose={() => setOpen(false)} />}
    </>
  );
}
