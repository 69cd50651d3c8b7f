import { formatKm, type RoadRoute } from '@frostlane/core';
import { heroTruck } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Art } from '../../../../components/Art';
import { RouteMap } from '../../../../components/map/RouteMap';
import { RoundButton } from '../../../../components/RoundButton';
import { FLOATING, RESTING } from '../../../../components/shadows';
import { Text } from '../../../../components/Text';
import { useLargeText, useShortScreen } from '../../../../components/text-size';
import { draftChanged, type End, useStops } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { SavedPlacePills } from './SavedPlacePills';
import { StartOver } from './StartOver';
import { StopRow } from './StopRow';

interface Props {
  road?: RoadRoute;
  errors: Partial<Record<End, string>>;
}

function Preview({ road }: Pick<Props, 'road'>): ReactNode {
  const { pickup, dropoff } = useStops();
  const short = useShortScreen();
  if (!pickup && !dropoff) {
    return short ? null : (
      <View className="items-center bg-brand-soft pb-1 pt-2">
        <Art svg={heroTruck} width={184} height={92} />
      </View>
    );
  }
  return (
    <View className={short ? 'h-[150px]' : 'h-[190px]'}>
      <RouteMap pickup={pickup} dropoff={dropoff} line={road?.line} />
      {road && (
        <View className="absolute left-2 top-2 rounded-full bg-white px-2.5 py-1" style={FLOATING}>
          <Text variant="tag" maxFontSizeMultiplier={1.4}>
            {t('booking.route.length', {
              distance: formatKm(road.distanceKm),
              minutes: Math.ceil(road.durationMin),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}

export function TripCard({ road, errors }: Props): ReactNode {
  const dispatch = useDispatch();
  const large = useLargeText();
  const { pickup, dropoff } = useStops();
  return (
    <View className="overflow-hidden rounded-card border border-line bg-white" style={RESTING}>
      <Preview road={road} />
      <View className={`gap-2 py-2.5 pl-4 pr-3 ${large ? '' : 'flex-row items-center'}`}>
        <View className={large ? '' : 'flex-1'}>
          <StopRow end="pickup" stop={pickup} error={errors.pickup} />
          <StopRow end="dropoff" stop={dropoff} error={errors.dropoff} />
        </View>
        {(pickup ?? dropoff) && (
          <View className={`gap-1.5 ${large ? 'flex-row justify-end' : ''}`}>
            <RoundButton
              icon="swap-vertical"
              label={t('booking.route.swap')}
              onPress={() => dispatch(draftChanged({ pickup: dropoff, dropoff: pickup }))}
            />
            <StartOver />
          </View>
        )}
      </View>
      {!(pickup && dropoff) && <SavedPlacePills end={pickup ? 'dropoff' : 'pickup'} />}
    </View>
  );
}
