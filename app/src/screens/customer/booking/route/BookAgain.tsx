import { formatWeight, type RepeatTrip } from '@frostlane/core';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { ClassChip } from '../../../../components/order/chips';
import { RouteStops } from '../../../../components/order/RouteStops';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import { useLargeText } from '../../../../components/text-size';
import { useBookAgain } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { useRepeatsQuery } from '../../../../store/endpoints/booking';
import { FirstOrder } from './FirstOrder';

function RepeatCard({ trip }: { trip: RepeatTrip }): ReactNode {
  const bookAgain = useBookAgain();
  const width = useLargeText() ? 'w-[264px]' : 'w-[216px]';
  const weight = formatWeight(trip.weightKg);
  const label = t('booking.route.repeat', {
    pickup: trip.pickup.label,
    dropoff: trip.dropoff.label,
    tempClass: t(`words.tempClass.${trip.tempClass}`),
    weight,
  });
  return (
    <Card aria-label={label} onPress={() => bookAgain(trip)} className={`grow gap-2 py-3 ${width}`}>
      <RouteStops pickup={trip.pickup} dropoff={trip.dropoff} />
      <View className="flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <ClassChip tempClass={trip.tempClass} />
          <Text variant="detail" color="muted">
            {weight}
          </Text>
        </View>
        <Icon name="replay" size={20} />
      </View>
    </Card>
  );
}

export const BookAgain = memo(function BookAgain(): ReactNode {
  const trips = useRepeatsQuery().data?.items;
  if (!trips) return null;
  if (trips.length === 0) return <FirstOrder />;
  return (
    <Section title={t('booking.route.bookAgain')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-edge"
        contentContainerClassName="grow gap-3 px-edge pb-1"
      >
        {trips.map((trip) => (
          <RepeatCard key={trip.id} trip={trip} />
        ))}
      </ScrollView>
    </Section>
  );
});
