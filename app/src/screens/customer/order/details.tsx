import {
  formatKm,
  formatPallets,
  formatPhone,
  formatWeight,
  MINUTE,
  type Order,
  paymentActions,
} from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { ClassChip } from '../../../components/order/chips';
import { PriceLines } from '../../../components/order/PriceLines';
import { StopMark } from '../../../components/order/RouteStops';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { PayButton } from './actions/PayButton';

function StopDetails({ order, end }: { order: Order; end: 'pickup' | 'dropoff' }): ReactNode {
  const { label, detail, contactName, contactPhone, note } = order[end];
  const when = formatWhen(order.scheduledAt, useNow(MINUTE));
  // Each has a line of its own, or a right-to-left name would turn the phone number around.
  const lines = [detail, contactName, contactPhone && formatPhone(contactPhone)].filter(Boolean);
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <StopMark end={end} />
      </View>
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {t(`order.stop.${end}`, { when, distance: formatKm(order.distanceKm) })}
        </Text>
        <Text variant="strong" className="text-left">
          {label}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} selectable variant="detail" color="muted" className="text-left">
            {line}
          </Text>
        ))}
        {note !== null && (
          <View className="mt-1.5 rounded-xl bg-tile px-3 py-2">
            <Text variant="detail" color="slate">
              {note}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function RouteSection({ order }: { order: Order }): ReactNode {
  return (
    <Section title={t('order.route')}>
      <Card className="gap-4">
        <StopDetails order={order} end="pickup" />
        <StopDetails order={order} end="dropoff" />
      </Card>
    </Section>
  );
}

export function CargoSection({ order }: { order: Order }): ReactNode {
  return (
    <Section title={t('order.cargo')}>
      <Card className="gap-2.5">
        <Text variant="medium" className="text-left">
          {order.description}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <ClassChip tempClass={order.tempClass} />
          <Chip label={formatWeight(order.weightKg)} />
          {order.pallets > 0 && <Chip label={formatPallets(order.pallets)} />}
          {!order.driver && <Chip label={t(`words.vehicleType.${order.vehicleType}`)} />}
        </View>
        {order.reference !== null && (
          <Text selectable variant="detail" color="muted">
            {t('order.reference', { reference: order.reference })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function PriceSection({ order }: { order: Order }): ReactNode {
  const { priceLines, priceQuote, distanceKm, currency } = order;
  return (
    <Section title={t('order.price')}>
      <Card className="gap-3">
        <PriceLines lines={priceLines} total={priceQuote} distanceKm={distanceKm} currency={currency} />
        {paymentActions(order).includes('switch_to_wallet') && (
          <>
            <PayButton order={order} kind="outline" size="small" label={t('order.pay.by.wallet')} />
            <NeedsConnection />
          </>
        )}
      </Card>
    </Section>
  );
}
