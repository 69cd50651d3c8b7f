import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/form/Pill';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import type { StackParams } from '../../../routes/params';
import { PlaceLines } from './PlaceRow';

export function AddressCard({ end, place }: StackParams['PlaceDetails']): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card className="gap-3">
      <PlaceLines accent icon="map-marker" place={place} />
      {'approximate' in place && place.approximate && (
        <Text variant="detail" color="slate">
          {t('places.details.approximate')}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Pill
          label={t('places.details.movePin')}
          onPress={() => navigation.push('PinPlace', { end, center: place })}
        />
        <Pill label={t('places.details.changeAddress')} onPress={() => navigation.push('FindPlace', {})} />
      </View>
    </Card>
  );
}
