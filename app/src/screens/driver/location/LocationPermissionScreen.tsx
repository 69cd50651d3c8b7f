import { type ReactNode, useEffect } from 'react';
import { NightCard } from '../../../components/NightCard';
import { PermissionPage } from '../../../components/PermissionPage';
import { useLocationAccess } from '../../../features/location-sharing';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';

/** Closes by itself once location is allowed, here or in the phone's settings. */
export function LocationPermissionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { access, request } = useLocationAccess();
  useEffect(() => {
    if (access === 'granted') navigation.goBack();
  }, [access, navigation]);

  const obstacle = access === 'granted' || access === 'unasked' ? undefined : access;
  return (
    <PermissionPage
      icon="map-marker-radius"
      title={t('location.page.title')}
      note={obstacle && t(`location.cause.${obstacle}`)}
      action={{ label: t(obstacle ? 'location.page.openSettings' : 'location.page.ask'), onPress: request }}
      dismiss={{ label: t('location.page.notNow'), onPress: navigation.goBack }}
    >
      <NightCard
        icon="map-marker-path"
        title={t('location.page.when')}
        detail={t('location.page.whenDetail')}
      />
      <NightCard icon="eye-outline" title={t('location.page.who')} detail={t('location.page.whoDetail')} />
      <NightCard icon="cellphone-lock" title={t('location.page.how')} detail={t('location.page.howDetail')} />
    </PermissionPage>
  );
}
