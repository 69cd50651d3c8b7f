import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Input } from '../../../components/form/Input';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useStops } from '../../../features/booking';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import type { ScreenProps } from '../../../routes/params';
import { useOperatorQuery } from '../../../store/endpoints/account';
import { useKnownPlaces } from './known-places';
import { ChosenStop, KnownPlaces } from './KnownPlaces';
import { MyLocation } from './MyLocation';
import { PlaceRow } from './PlaceRow';
import { Suggestions } from './Suggestions';
import { useChooseAddress } from './use-choose';

export function FindPlaceScreen({ route }: ScreenProps<'FindPlace'>): ReactNode {
  const { end } = route.params;
  const navigation = useAppNavigation();
  const chooseAddress = useChooseAddress(end);
  const { pickup } = useStops();
  const { saved, recent } = useKnownPlaces();
  const area = useOperatorQuery().data?.area.name ?? '';
  const [text, setText] = useState('');
  const typed = text.trim();

  const header = (
    <>
      <Header back title={t(`places.find.${end ?? 'place'}`)} />
      <View className="gap-1.5 px-edge pb-1">
        <Input
          label={t('places.search')}
          placeholder={t('places.searchHint')}
          icon="magnify"
          value={text}
          onChangeText={setText}
          maxLength={200}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          // The keyboard would cover the places that are one tap away.
          autoFocus={!end || saved.length + recent.length === 0}
        />
        <Text variant="caption" color="muted" numberOfLines={1} className="px-1">
          {t('places.area', { area })}
          {end === 'dropoff' && pickup && ` · ${t('places.from', { place: pickup.label })}`}
        </Text>
      </View>
    </>
  );

  const onMap = (
    <PlaceRow
      accent
      icon="map-marker-radius-outline"
      place={{ label: t('places.onMap') }}
      onPress={() => navigation.push('PinPlace', { end })}
    />
  );

  return (
    <Screen header={header}>
      {typed === '' && (
        <View>
          {end && <ChosenStop end={end} />}
          <MyLocation onFound={(center) => navigation.push('PinPlace', { end, center })} />
          {onMap}
        </View>
      )}
      {end && <KnownPlaces end={end} typed={typed} />}
      {end && typed === '' && (
        <Button
          kind="quiet"
          size="small"
          icon="star-outline"
          label={t('places.manage')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      )}
      {typed !== '' && (
        <View>
          <Suggestions typed={typed} area={area} onChoose={chooseAddress} />
          {onMap}
        </View>
      )}
    </Screen>
  );
}
