import type { DriverState } from '@frostlane/core';
import { checklist, roadClosed } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Art, VehicleArt } from '../../../components/Art';
import type { ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { HELD_JOBS, useHeldJobsQuery } from '../../../store/endpoints/held-jobs';
import type { JobActions } from './use-job-actions';

type Reason = 'suspended' | 'unapproved' | 'offline' | 'waiting';

export function NoOffers({ driver, actions }: { driver: DriverState; actions: JobActions }): ReactNode {
  const navigation = useAppNavigation();
  const connected = useOnline();
  const holdsJobs = Boolean(
    useHeldJobsQuery(HELD_JOBS, { refetchOnMountOrArgChange: false }).data?.items.length,
  );

  const explain = (reason: Reason, art: ReactNode, action?: ButtonProps): ReactNode => (
    <EmptyState
      compact={holdsJobs}
      art={art}
      title={t(`jobs.empty.${reason}.title`)}
      body={t(`jobs.empty.${reason}.body`)}
      action={action}
    />
  );
  const vehicle = <VehicleArt type={driver.vehicleType} width={250} />;

  if (driver.suspended) {
    const support = { label: t('jobs.contactSupport'), onPress: () => navigation.navigate('NewTicket') };
    return explain('suspended', <Art svg={roadClosed} width={160} />, support);
  }
  if (!driver.approved) return explain('unapproved', <Art svg={checklist} width={160} />);
  if (driver.online) return explain('waiting', vehicle);
  return explain('offline', vehicle, {
    label: t('jobs.goOnline'),
    disabled: !connected,
    busy: actions.pending.online,
    onPress: () => actions.setOnline(true),
  });
}
