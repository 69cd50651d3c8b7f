import { type DriverState, formatDay, LICENCE_WARNING_DAYS, licenceDaysLeft, MINUTE } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { useLocationAccess } from '../../../features/location-sharing';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useOperatorQuery } from '../../../store/endpoints/account';

export function LicenceWarning({ licenceExpiry }: Pick<DriverState, 'licenceExpiry'>): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const timeZone = useOperatorQuery().data?.timeZone;
  const daysLeft = timeZone ? licenceDaysLeft(licenceExpiry, timeZone, now) : Infinity;
  if (daysLeft > LICENCE_WARNING_DAYS) return null;
  return (
    <Notice
      tone={daysLeft < 0 ? 'danger' : 'warning'}
      icon="card-account-details-outline"
      title={
        daysLeft < 0 ? t('jobs.licence.ended') : t('jobs.licence.ending', { day: formatDay(licenceExpiry) })
      }
      detail={t('jobs.licence.renew')}
      action={{ label: t('jobs.licence.update'), onPress: () => navigation.navigate('EditProfile') }}
    />
  );
}

/** For a driver who went online and has since withdrawn the permission. */
export function LocationWarning(): ReactNode {
  const navigation = useAppNavigation();
  const { access = 'granted' } = useLocationAccess();
  if (access === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t('jobs.noLocation')}
      detail={t('jobs.noLocationDetail')}
      action={{ label: t('jobs.turnOn'), onPress: () => navigation.navigate('LocationPermission') }}
    />
  );
}
