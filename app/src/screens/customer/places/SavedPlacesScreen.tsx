import type { SavedPlace } from '@frostlane/core';
import { savedPlace } from '@frostlane/core/art';
import { type ReactNode, useState } from 'react';
import { Art } from '../../../components/Art';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Input } from '../../../components/form/Input';
import { Header } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useSavedPlacesQuery } from '../../../store/endpoints/places';
import { asStop, describeContact, matches } from './known-places';
import { PlaceLines } from './PlaceRow';

const ONE_SCREENFUL = 6;

function PlaceList({ places }: { places: SavedPlace[] }): ReactNode {
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const shown = places.filter((place) => matches(typed, asStop(place)));
  return (
    <>
      {(places.length > ONE_SCREENFUL || typed !== '') && (
        <Input
          icon="magnify"
          label={t('places.searchSaved')}
          placeholder={t('places.searchSaved')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {shown.map((place) => (
        <Card
          key={place.id}
          onPress={() => navigation.navigate('PlaceDetails', { place, editing: place })}
          className="flex-row items-center gap-2 py-3"
        >
          <PlaceLines accent icon="star" place={asStop(place)} more={describeContact(place)} />
          <Icon name="chevron-right" color="muted" />
        </Card>
      ))}
      {shown.length === 0 && <Notice tone="info" title={t('places.noSavedMatch')} />}
    </>
  );
}

export function SavedPlacesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const saved = useSavedPlacesQuery();
  const empty = (
    <EmptyState
      art={<Art svg={savedPlace} width={160} />}
      title={t('places.emptyTitle')}
      body={t('places.emptyBody')}
    />
  );
  return (
    <Screen
      header={<Header back title={t('places.saved')} />}
      footer={
        saved.data && (
          <Button icon="plus" label={t('places.add')} onPress={() => navigation.push('FindPlace', {})} />
        )
      }
    >
      <Loadable query={saved}>
        {({ items }) => (items.length > 0 ? <PlaceList places={items} /> : empty)}
      </Loadable>
    </Screen>
  );
}
