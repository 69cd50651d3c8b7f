import type { Order } from '@frostlane/core';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { useLargeText } from '../../../components/text-size';
import { useAnnouncement } from '../../../components/use-announcement';
import { SharingStatus } from '../../../features/location-sharing';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';
import { JobActions } from './JobActions';
import { NextStage } from './NextStage';
import { StopHeading } from './StopHeading';
import { CargoStatus } from './temperature/CargoStatus';
import { RangeWarning } from './temperature/RangeWarning';
import { TemperatureSheet } from './temperature/TemperatureSheet';
import { useOfflineDetail, WaitingNotice } from './waiting';
import { JobMap } from './way/JobMap';
import { useWay } from './way/use-way';

export function JobUnderWay({ job }: { job: Order }): ReactNode {
  const way = useWay(job);
  const large = useLargeText();
  const [logging, setLogging] = useState(false);
  const log = (): void => setLogging(true);
  useFocusEffect(useDevice().keepAwake);
  useAnnouncement(t('order.statusNow', { number: job.number, status: t(`words.status.${job.status}`) }));

  const footer = (
    <>
      <JobActions job={job} stop={way.stop} onLog={log} />
      <SharingStatus />
      <NextStage key={job.status} job={job} way={way} />
    </>
  );
  return (
    <Screen fill offlineDetail={useOfflineDetail()} footer={footer}>
      <JobMap job={job} way={way} />
      <View className="min-h-[132px] shrink-[3] overflow-hidden rounded-t-sheet border-b border-line bg-white">
        {/* A new stage or reading starts the panel from its top, where the news is. */}
        <ScrollView
          key={job.events.length + job.readings.length}
          persistentScrollbar
          contentContainerClassName="gap-3 px-edge pb-3 pt-4"
        >
          <RangeWarning job={job} />
          <StopHeading job={job} way={way} />
          <CargoStatus job={job} onLog={log} />
          {large && <WaitingNotice />}
        </ScrollView>
      </View>
      {logging && <TemperatureSheet job={job} onClose={() => setLogging(false)} />}
    </Screen>
  );
}
