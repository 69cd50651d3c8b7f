import {
  formatMoney,
  formatPallets,
  formatTemperatureLimit,
  formatWeight,
  type QuoteItem,
} from '@frostlane/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { VehicleArt } from '../../../../components/Art';
import { Chip } from '../../../../components/Chip';
import { OptionCard } from '../../../../components/form/OptionCard';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useLargeText } from '../../../../components/text-size';
import { t } from '../../../../i18n';

/** Under this, in points of text, the price moves below the picture. */
const ROOM_FOR_THREE_COLUMNS = 375;

interface Props {
  item: QuoteItem;
  currency: string;
  best: boolean;
  chosen: boolean;
  onPress(): unknown;
}

export function VehicleOption({ item, currency, best, chosen, onPress }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOM_FOR_THREE_COLUMNS;
  const large = useLargeText();
  const art = <VehicleArt type={item.vehicleType} width={96} />;
  return (
    <OptionCard
      chosen={chosen}
      onPress={onPress}
      className={`gap-1.5 py-3.5 ${large ? '' : 'flex-row items-center'}`}
    >
      {roomy && <View className="-ml-2 mr-1.5">{art}</View>}
      <View className={large ? '' : 'flex-1'}>
        <View className="flex-row items-center gap-1">
          <Text variant="strong" className="shrink">
            {t(`words.vehicleType.${item.vehicleType}`)}
          </Text>
          {chosen && <Icon name="check-circle" size={16} />}
        </View>
        <Text variant="detail" color="muted">
          {formatWeight(item.maxWeightKg)} · {formatPallets(item.maxPallets)}
        </Text>
        <Text variant="detail" color="muted">
          {t('booking.vehicle.coolsTo', { limit: formatTemperatureLimit(item.minTempC) })}
        </Text>
      </View>
      <View className={large ? 'flex-row flex-wrap items-center justify-between' : 'items-end gap-0.5'}>
        {!roomy && !large && art}
        <Text variant="heading">{formatMoney(item.price, currency)}</Text>
        {best && <Chip tone="brand" label={t('booking.vehicle.bestFit')} />}
      </View>
    </OptionCard>
  );
}
