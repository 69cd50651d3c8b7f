import type { ReactNode } from 'react';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';
import { Menu, MenuLink } from './Menu';
import { EarningsCard, WalletCard } from './money-cards';
import { NotificationsRow } from './NotificationsRow';
import { PaymentRow } from './PaymentRow';
import { ProfileHeader } from './ProfileHeader';
import { SignOutRow } from './SignOutRow';

export function AccountScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { driver } = useUser();
  return (
    <Screen header={<Header title={t('account.title')} />}>
      <ProfileHeader />
      {driver ? <EarningsCard /> : <WalletCard />}
      <Menu>
        {driver && (
          <MenuLink icon="lifebuoy" label={t('support.title')} onPress={() => navigate('Support')} />
        )}
        {!driver && <PaymentRow />}
        {!driver && (
          <MenuLink
            icon="map-marker-star-outline"
            label={t('account.savedPlaces')}
            onPress={() => navigate('SavedPlaces')}
          />
        )}
        <NotificationsRow />
      </Menu>
      <Menu>
        <MenuLink icon="shield-lock-outline" label={t('privacy.title')} onPress={() => navigate('Privacy')} />
        <SignOutRow />
        <MenuLink
          grave
          icon="trash-can-outline"
          label={t('deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Menu>
    </Screen>
  );
}
