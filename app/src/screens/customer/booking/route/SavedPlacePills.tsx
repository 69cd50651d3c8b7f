import { stopsAreApart } from '@frostlane/core';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { Pill } from '../../../../components/form/Pill';
import { Text } from '../../../../components/Text';
import { draftChanged, type End, toDraftStop, useStops } from '../../../../features/booking';
import { t } from '../../../../i18n';
import { asStop, useKnownPlaces } from '../../places/known-places';

/** The address page has the rest, with search. */
const MOST_PILLS = 10;

/** Fills the end that is still missing with one tap. */
export function SavedPlacePills({ end }: { end: End }): ReactNode {
  const dispatch = useDispatch();
  const { pickup, dropoff } = useStops();
  const other = pickup ?? dropoff;
  const places = useKnownPlaces()
    .saved.filter((place) => !other || stopsAreApart({ pickup: other, dropoff: place }))
    .slice(0, MOST_PILLS);
  if (places.length === 0) return null;
  return (
    <ScrollView
      key={end}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="border-t border-line"
      contentContainerClassName="items-center gap-2 px-4 py-2"
    >
      <Text variant="label" color="muted">
        {t(`booking.route.quick.${end}`)}
      </Text>
      {places.map((place) => (
        <Pill
          key={place.id}
          label={place.name}
          onPress={() => dispatch(draftChanged({ [end]: toDraftStop(asStop(place)) }))}
        />
      ))}
    </ScrollView>
  );
}
