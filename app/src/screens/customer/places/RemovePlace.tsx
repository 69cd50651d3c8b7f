import type { SavedPlace } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Dialog } from '../../../components/Dialog';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { FailureNotice } from '../../../components/Notice';
import { RoundButton } from '../../../components/RoundButton';
import { useOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useRemovePlaceMutation } from '../../../store/endpoints/places';

export function RemovePlace({ place }: { place: SavedPlace }): ReactNode {
  const navigation = useAppNavigation();
  const online = useOnline();
  const [removePlace, removal] = useRemovePlaceMutation();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    const { error } = await removePlace({ id: place.id });
    // An earlier try may have removed it and lost its answer.
    if (!error || error.code === 'not_found') navigation.popTo('SavedPlaces');
  }

  return (
    <>
      <RoundButton icon="trash-can-outline" label={t('places.removePlace')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          icon="trash-can-outline"
          title={t('places.removeTitle', { name: place.name })}
          body={t('places.removeBody')}
          confirm={{
            kind: 'danger',
            label: t('places.remove'),
            busy: removal.isLoading,
            disabled: !online,
            onPress: remove,
          }}
          dismiss={{ label: t('places.keep'), onPress: () => setAsking(false) }}
        >
          {online ? <FailureNotice error={removal.error} /> : <NeedsConnection />}
        </Dialog>
      )}
    </>
  );
}
