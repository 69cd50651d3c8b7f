import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { FailureNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { useOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes/params';
import { AddressCard } from './AddressCard';
import { RemovePlace } from './RemovePlace';
import { usePlaceForm } from './use-place-form';

export function PlaceDetailsScreen({ route }: ScreenProps<'PlaceDetails'>): ReactNode {
  const { end, place, editing } = route.params;
  const { form, keeps, setKeeps, submit } = usePlaceForm(route.params);
  const { control } = form;
  const { dirtyFields, errors, isDirty, isSubmitting } = form.formState;
  const blocked = !useOnline() && keeps;

  const title = t(`places.details.${end ?? (editing ? 'edit' : 'add')}`);
  const footer = (
    <>
      {blocked ? <NeedsConnection /> : <FailureNotice error={errors.root} />}
      <Button
        label={t(end ? 'common.done' : 'common.save')}
        busy={isSubmitting}
        disabled={blocked}
        onPress={submit}
      />
    </>
  );
  const nameField = (
    <View className="gap-1">
      <TextField
        control={control}
        name="name"
        label={t('places.details.name')}
        placeholder={place.label}
        icon="star-outline"
      />
      <Text variant="caption" color="muted" className="px-1">
        {t('places.details.nameHint')}
      </Text>
    </View>
  );

  return (
    <Screen
      header={<Header back title={title} action={editing && <RemovePlace place={editing} />} />}
      footer={footer}
    >
      <AddressCard end={end} place={place} />
      {!end && nameField}
      <TextField
        control={control}
        name="contactName"
        label={t('places.details.contactName')}
        icon="account-outline"
        autoCapitalize="words"
        selectTextOnFocus={!dirtyFields.contactName}
      />
      <TextField
        control={control}
        name="contactPhone"
        label={t('places.details.contactPhone')}
        icon="phone-outline"
        inputMode="tel"
        selectTextOnFocus={!dirtyFields.contactPhone}
      />
      <TextField
        control={control}
        name="note"
        optional
        label={t('places.details.note')}
        placeholder={t('places.details.noteHint')}
        icon="note-text-outline"
      />
      {setKeeps && (
        <View className="flex-row items-center justify-between gap-3 px-1">
          <Text variant="medium" className="shrink">
            {t('places.details.saveAsPlace')}
          </Text>
          <Toggle label={t('places.details.saveAsPlace')} value={keeps} onChange={setKeeps} />
        </View>
      )}
      {end && keeps && nameField}
      <DiscardGuard when={isDirty || (editing !== undefined && place !== editing)} />
    </Screen>
  );
}
