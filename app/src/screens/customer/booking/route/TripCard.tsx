import { formatKm, type RoadRoute } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RouteMap } from '../../../../components/map/RouteMap';
import { RoundButton } from '../../../../components/RoundButton';
import { FLOATING, RESTING } from '../../../../components/shadows';
import { Text } from '../../../../components/Text';
import { draftChanged, type End, useDraft } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { StartOver } from './StartOver';
import { StopRow } from './StopRow';

interface Props {
  road?: RoadRoute;
  errors: Partial<Record<End, string>>;
}

export function TripCard({ road, errors }: Props): ReactNode {
  const dispatch = useDispatch();
  const { pickup, dropoff } = useDraft();
  const begun = Boolean(pickup ?? dropoff);
  return (
    <View className="overflow-hidden rounded-card border border-line bg-white" style={RESTING}>
      <View className={`bg-tile ${begun ? 'h-[190px]' : 'h-[120px]'}`}>
        <RouteMap pickup={pickup} dropoff={dropoff} line={road?.line} />
        {road && (
          <View className="absolute left-2 top-2 rounded-full bg-white px-2.5 py-1" style={FLOATING}>
            <Text variant="tag">
              {t('booking.route.length', {
                distance: formatKm(road.distanceKm),
                minutes: Math.ceil(road.durationMin),
              })}
            </Text>
          </View>
        )}
        {begun && <StartOver />}
      </View>
      <View className="flex-row items-center gap-2 px-4 py-2.5">
        <View className="flex-1">
          <StopRow end="pickup" stop={pickup} error={errors.pickup} />
          <StopRow end="dropoff" stop={dropoff} error={errors.dropoff} />
        </View>
        {begun && (
          <RoundButton
            icon="swap-vertical"
            label={t('booking.route.swap')}
            onPress={() => dispatch(draftChanged({ pickup: dropoff, dropoff: pickup }))}
          />
        )}
      </View>
    </View>
  );
}
