import { BUSINESS_TYPES, formatDay, type Profile, VEHICLE_TYPES } from '@frostlane/core';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { useSession } from '../../../features/session';
import { t } from '../../../i18n';
import { toDay } from '../../../i18n/dates';
import type { ProfileForm } from './use-profile-form';

type Props = Pick<ProfileForm, 'control'>;

function BusinessFields({ control }: Props): ReactNode {
  const types = BUSINESS_TYPES.map((value) => ({ value, label: t(`words.businessType.${value}`) }));
  return (
    <>
      <TextField
        control={control}
        name="businessName"
        label={t('signIn.profile.businessName')}
        optional
        icon="storefront-outline"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="businessType"
        label={t('signIn.profile.businessType')}
        choices={types}
      />
    </>
  );
}

function VehicleFields({ control }: Props): ReactNode {
  const { clock } = useSession();
  const { field: expiry, fieldState } = useController({ control, name: 'licenceExpiry' });
  const types = VEHICLE_TYPES.map((value) => ({ value, label: t(`words.vehicleType.${value}`) }));
  return (
    <>
      <TextField
        control={control}
        name="plate"
        label={t('signIn.profile.plate')}
        icon="card-text-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="vehicleType"
        label={t('signIn.profile.vehicleType')}
        choices={types}
      />
      <DateField
        mode="date"
        label={t('signIn.profile.licenceExpiry')}
        text={expiry.value ? formatDay(expiry.value) : t('signIn.profile.pickDay')}
        value={expiry.value ? parseISO(expiry.value) : clock.now()}
        error={fieldState.error?.message}
        onPick={(picked) => expiry.onChange(toDay(picked))}
      />
    </>
  );
}

export function ProfileFields({ role, control }: Props & { role: Profile['role'] }): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('signIn.profile.name')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('signIn.profile.phone')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      {role === 'driver' ? <VehicleFields control={control} /> : <BusinessFields control={control} />}
    </>
  );
}
