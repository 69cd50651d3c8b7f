import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { VehicleArt } from '../../../components/Art';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Loadable } from '../../../components/Loadable';
import { Screen } from '../../../components/Screen';
import { useActiveJob, useAwaitedJobId } from '../../../features/stage-queue';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';
import { HELD_JOBS, useHeldJobsQuery } from '../../../store/endpoints/held-jobs';
import { useOrderQuery } from '../../../store/endpoints/orders';
import { JobUnderWay } from './JobUnderWay';
import { WaitingNotice } from './waiting';

function NoJob(): ReactNode {
  const navigation = useAppNavigation();
  const vehicleType = useUser().driver?.vehicleType ?? 'small_van';
  const id = useAwaitedJobId();
  const list = useHeldJobsQuery(HELD_JOBS);
  const details = useOrderQuery(id ? { id } : skipToken);
  return (
    <Screen header={<Header title={t('job.title')} />}>
      <WaitingNotice />
      <Loadable query={id ? { ...details, currentData: undefined } : list}>
        {() => (
          <EmptyState
            art={<VehicleArt type={vehicleType} width={250} />}
            title={t('job.emptyTitle')}
            body={t('job.emptyBody')}
            action={{ label: t('job.seeJobs'), onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) }}
          />
        )}
      </Loadable>
    </Screen>
  );
}

export function ActiveJobScreen(): ReactNode {
  const job = useActiveJob();
  return job ? <JobUnderWay key={job.id} job={job} /> : <NoJob />;
}
