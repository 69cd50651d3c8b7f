import { type LatLng, SECOND } from '@frostlane/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Notice } from '../../../components/Notice';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';
import type { Locator } from '../../../services/locator';
import { PlaceRow } from './PlaceRow';

type Obstacle = 'denied' | 'gps_off' | 'no_fix';

const GIVE_UP_MS = 15 * SECOND;

async function locate(locator: Locator): Promise<LatLng | Obstacle> {
  const access = await locator.ask();
  if (access === 'gps_off') return access;
  // An approximate position will do, since the pin is checked on the map next.
  if (access === 'denied' || access === 'unasked') return 'denied';
  const tooLate = new Promise<Obstacle>((resolve) => setTimeout(() => resolve('no_fix'), GIVE_UP_MS));
  return Promise.race([locator.current(), tooLate]);
}

export function MyLocation({ onFound }: { onFound(point: LatLng): void }): ReactNode {
  const { location, links } = useDevice();
  const navigation = useNavigation();
  const [state, setState] = useState<Obstacle | 'locating'>();

  async function find(): Promise<void> {
    setState('locating');
    const found = await locate(location).catch((): Obstacle => 'no_fix');
    if (typeof found === 'string') return setState(found);
    setState(undefined);
    if (navigation.isFocused()) onFound(found);
  }

  const settings = {
    label: t('places.location.settings'),
    onPress: () => (state === 'gps_off' ? location.openGpsSettings() : links.openSettings()),
  };
  return (
    <>
      <PlaceRow
        accent
        icon="crosshairs-gps"
        place={{ label: t('places.myLocation') }}
        busy={state === 'locating'}
        onPress={find}
      />
      {state && state !== 'locating' && (
        <Notice
          tone="info"
          title={t(`places.location.${state}`)}
          action={state === 'no_fix' ? undefined : settings}
        />
      )}
    </>
  );
}
