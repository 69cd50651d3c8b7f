import type { Place } from '@frostlane/core';
import { skipToken } from '@reduxjs/toolkit/query';
import debounce from 'lodash.debounce';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { useRetryWhenOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import { usePlaceSearchQuery } from '../../../store/endpoints/places';
import { PlaceRow, PlaceSection } from './PlaceRow';

const TYPING_PAUSE_MS = 200;

function useSettled(typed: string): string | undefined {
  const [settled, setSettled] = useState<string>();
  const settle = useMemo(() => debounce(setSettled, TYPING_PAUSE_MS), []);
  useEffect(() => {
    settle(typed);
    return settle.cancel;
  }, [settle, typed]);
  return settled;
}

interface Props {
  typed: string;
  area: string;
  onChoose(place: Place): void;
}

export function Suggestions({ typed, area, onChoose }: Props): ReactNode {
  const q = useSettled(typed);
  // Each text has a cache entry of its own, so a slow answer to an earlier one is never shown.
  const search = usePlaceSearchQuery(q ? { q } : skipToken);
  useRetryWhenOnline(search);
  const waiting = q !== typed || search.isFetching;
  const failure = waiting ? undefined : search.error?.message;
  const places = search.isError ? undefined : search.data?.items;

  return (
    <PlaceSection title={t('places.suggestions')}>
      <View className="absolute right-0 top-3">{waiting && <Spinner color="muted" />}</View>
      <View className="py-1">
        {places?.map((place) => (
          <PlaceRow
            key={`${place.label} ${place.lat} ${place.lng}`}
            icon="map-marker-outline"
            place={place}
            onPress={() => onChoose(place)}
          />
        ))}
        {!waiting && places?.length === 0 && (
          <Notice
            tone="info"
            title={t('places.noMatch', { area })}
            detail={t('places.noMatchBody', { area })}
          />
        )}
        {failure !== undefined && (
          <Notice
            tone="danger"
            title={failure}
            action={{ label: t('common.retry'), onPress: search.refetch }}
          />
        )}
      </View>
    </PlaceSection>
  );
}
