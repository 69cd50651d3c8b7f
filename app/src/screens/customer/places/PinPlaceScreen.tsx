import { type LatLng, pointText } from '@frostlane/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { PinMap } from '../../../components/map/PinMap';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/use-announcement';
import { useStops } from '../../../features/booking';
import { useRetryWhenOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes/params';
import { usePlaceAtQuery } from '../../../store/endpoints/places';
import { PlaceLines } from './PlaceRow';
import { useChooseAddress } from './use-choose';

export function PinPlaceScreen({ route }: ScreenProps<'PinPlace'>): ReactNode {
  const { end, center } = route.params;
  const chooseAddress = useChooseAddress(end);
  const stops = useStops();
  const [point, setPoint] = useState<LatLng>();
  const lookUp = usePlaceAtQuery(point ? { at: pointText(point) } : skipToken);
  useRetryWhenOnline(lookUp);
  const place = lookUp.currentData;
  const failure = lookUp.isError ? lookUp.error : undefined;
  const retry = { label: t('common.retry'), onPress: lookUp.refetch };
  useAnnouncement(place?.label);

  const footer = (
    <>
      <View className="min-h-[72px] justify-center">
        {failure?.message ? (
          <Notice
            tone="danger"
            title={failure.message}
            action={failure.code === 'invalid' ? undefined : retry}
          />
        ) : (
          <PlaceLines
            accent
            icon="map-marker"
            busy={lookUp.isFetching}
            place={place ?? { label: t('places.pin.hint') }}
          />
        )}
      </View>
      <Button label={t('places.pin.use')} disabled={!place} onPress={() => place && chooseAddress(place)} />
    </>
  );

  return (
    <Screen fill header={<Header back title={t('places.onMap')} />} footer={footer}>
      <PinMap
        end={end ?? 'pickup'}
        center={center ?? (end && (stops[end] ?? stops.pickup))}
        onMove={() => setPoint(undefined)}
        onSettle={setPoint}
      />
    </Screen>
  );
}
