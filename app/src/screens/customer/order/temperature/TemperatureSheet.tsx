import { formatTemperature, judgeTemperature, type Order } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { CLASS_ICONS } from '../../../../components/order/chips';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';
import { formatWhen } from '../../../../i18n/dates';
import { TemperatureChart } from './TemperatureChart';

interface Props {
  order: Order;
  now: Date;
  onClose(): void;
}

export function TemperatureSheet({ order, now, onClose }: Props): ReactNode {
  const { tempClass } = order;
  const newestFirst = order.readings
    .map((reading) => ({ ...reading, verdict: judgeTemperature(tempClass, reading.valueC) }))
    .reverse();
  const outside = newestFirst.filter(({ verdict }) => verdict !== 'in_range').length;
  const band = t('order.temperature.band', { range: t(`words.tempRange.${tempClass}`) });
  return (
    <Sheet title={t('order.temperature.title')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        <Chip tone={tempClass} icon={CLASS_ICONS[tempClass]} label={band} />
        {outside > 0 ? (
          <Chip
            tone="danger"
            icon="alert"
            label={t('order.temperature.someOutside', { outside, all: newestFirst.length })}
          />
        ) : (
          <Chip tone="success" icon="check" label={t('order.temperature.allInRange')} />
        )}
      </View>
      <TemperatureChart order={order} now={now} />
      <View role="list" tabIndex={0}>
        {newestFirst.map(({ id, at, valueC, verdict }) => (
          <View
            key={id}
            accessible
            role="listitem"
            className="flex-row flex-wrap items-center gap-x-3 border-t border-line py-2.5"
          >
            <Text variant="detail" color="slate" className="grow">
              {formatWhen(at, now)}
            </Text>
            <Text variant="detail" color={verdict === 'in_range' ? 'muted' : 'danger'}>
              {t(`order.temperature.verdict.${verdict}`)}
            </Text>
            <Text
              variant="strong"
              color={verdict === 'in_range' ? 'ink' : 'danger'}
              className="min-w-[68px] text-right"
            >
              {formatTemperature(valueC)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('order.temperature.typed')}
      </Text>
    </Sheet>
  );
}
