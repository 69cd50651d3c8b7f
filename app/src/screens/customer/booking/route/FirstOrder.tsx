import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowIcon } from '../../../../components/RowIcon';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';

const POINTS = [
  ['price', 'lock-outline'],
  ['tracking', 'map-marker-path'],
  ['temperature', 'thermometer'],
] as const;

/** Stands where Book again will be, until there is an order to repeat. */
export function FirstOrder(): ReactNode {
  return (
    <Section title={t('booking.firstOrder.title')}>
      {POINTS.map(([point, icon]) => (
        <View key={point} className="flex-row items-center gap-3">
          <RowIcon name={icon} />
          <Text variant="detail" color="slate" className="flex-1">
            {t(`booking.firstOrder.${point}`)}
          </Text>
        </View>
      ))}
    </Section>
  );
}
