import type { Order } from '@frostlane/core';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/use-announcement';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';
import { JobActions } from './JobActions';
import { JobPanel } from './JobPanel';
import { NextStage } from './NextStage';
import { TemperatureSheet } from './temperature/TemperatureSheet';
import { useOfflineDetail } from './waiting';
import { JobMap } from './way/JobMap';
import { useWay } from './way/use-way';

export function JobUnderWay({ job }: { job: Order }): ReactNode {
  const way = useWay(job);
  const [logging, setLogging] = useState(false);
  const log = (): void => setLogging(true);
  useFocusEffect(useDevice().keepAwake);
  useAnnouncement(t('order.statusNow', { number: job.number, status: t(`words.status.${job.status}`) }));

  const footer = (
    <>
      <JobActions job={job} stop={way.stop} onLog={log} />
      <NextStage key={job.status} job={job} way={way} />
    </>
  );
  return (
    <Screen fill offlineDetail={useOfflineDetail()} footer={footer}>
      <JobMap job={job} way={way} />
      <JobPanel key={job.status} job={job} way={way} onLog={log} />
      {logging && <TemperatureSheet job={job} onClose={() => setLogging(false)} />}
    </Screen>
  );
}
