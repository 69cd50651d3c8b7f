import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/Field';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes/params';
import { ProfileFields } from '../profile/ProfileFields';
import { useProfileForm } from '../profile/use-profile-form';
import { SignInPage } from './SignInPage';

export function ProfileSetupScreen({ route }: ScreenProps<'ProfileSetup'>): ReactNode {
  const { role } = route.params;
  const { control, save, saving, error } = useProfileForm(role);
  return (
    <SignInPage
      back
      title={t('signIn.profileTitle')}
      detail={t(`signIn.profileDetail.${role}`)}
      footer={
        <>
          <FieldError error={error} />
          <Button label={t('signIn.finish')} busy={saving} onPress={save} />
        </>
      }
    >
      <ProfileFields role={role} control={control} />
    </SignInPage>
  );
}
