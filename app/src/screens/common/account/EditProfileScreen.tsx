import { type DriverState, plateField } from '@frostlane/core';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Submit } from '../../../components/form/Submit';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';
import { ProfileFields } from '../profile/ProfileFields';
import { type ProfileForm, useProfileForm } from '../profile/use-profile-form';

function ApprovalWarning({
  control,
  driver,
}: Pick<ProfileForm, 'control'> & { driver: DriverState }): ReactNode {
  const [plate, vehicleType] = useWatch({ control, name: ['plate', 'vehicleType'] });
  if (plateField.safeParse(plate).data === driver.plate && vehicleType === driver.vehicleType) return null;
  return <Notice tone="warning" title={t('account.approvalAgain')} />;
}

export function EditProfileScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { driver, authSubject } = useUser();
  const role = driver ? 'driver' : 'customer';
  const { control, save, saving, error } = useProfileForm(role, () => navigation.popToTop());
  const { isDirty } = useFormState({ control });
  const footer = (
    <>
      {driver?.approved && <ApprovalWarning control={control} driver={driver} />}
      <Submit label={t('common.save')} busy={saving} error={{ message: error }} onPress={save} />
    </>
  );
  return (
    <Screen header={<Header back title={t('account.editProfile')} />} footer={footer}>
      <ProfileFields role={role} control={control} />
      <Notice
        tone="info"
        icon="key-outline"
        title={t('account.signsInWith', { address: authSubject ?? '' })}
      />
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
