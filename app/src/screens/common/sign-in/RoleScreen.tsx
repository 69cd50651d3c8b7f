import { APP_ROLES, isStaff } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { NightCard } from '../../../components/NightCard';
import { useShortScreen } from '../../../components/text-size';
import { useSession } from '../../../features/session';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';
import { SignInPage } from './SignInPage';

const ICONS = { customer: 'package-variant-closed', driver: 'steering' } as const;

export function RoleScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { signOut } = useSession();
  const short = useShortScreen();
  const leave = { label: t('signIn.otherAccount'), onPress: signOut };

  if (isStaff(useUser().role)) {
    return (
      <SignInPage title={t('signIn.staffTitle')} detail={t('signIn.staffDetail')}>
        <Button {...leave} />
      </SignInPage>
    );
  }
  return (
    <SignInPage
      brand={!short}
      title={t('signIn.roleTitle')}
      detail={t('signIn.roleOnce')}
      footer={<Button kind="quiet-on-dark" size="small" {...leave} />}
    >
      {APP_ROLES.map((role) => (
        <NightCard
          key={role}
          icon={ICONS[role]}
          title={t(`signIn.${role}`)}
          detail={t(`signIn.${role}Detail`)}
          onPress={() => navigation.navigate('ProfileSetup', { role })}
        />
      ))}
    </SignInPage>
  );
}
