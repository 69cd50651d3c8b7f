import { formatDistance, nextStage, type Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Dialog } from '../../../components/Dialog';
import { FailureNotice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { StageButton } from './StageButton';
import { useReport } from './use-report';
import type { Way } from './way/use-way';

/** Further than any yard is long. It only asks, since the pin or the GPS may be what is wrong. */
const FAR_FROM_STOP_M = 500;

export function NextStage({ job, way }: { job: Order; way: Way }): ReactNode {
  const navigation = useAppNavigation();
  const { save, error } = useReport(job);
  const [askingAtM, setAskingAtM] = useState<number>();
  const status = nextStage(job.status);
  if (!status) return null;

  const awayM = way.driving ? (way.awayM ?? 0) : 0;
  const report = (): void => {
    setAskingAtM(undefined);
    if (status === 'delivered') navigation.navigate('Delivery', { id: job.id });
    else void save({ status });
  };

  return (
    <>
      <FailureNotice error={error} />
      <StageButton
        label={t(`job.stage.${status}`)}
        onPress={awayM > FAR_FROM_STOP_M ? () => setAskingAtM(awayM) : report}
      />
      {askingAtM !== undefined && (
        <Dialog
          icon="map-marker-question-outline"
          title={t('job.far.title', { stop: way.stop.label })}
          body={t('job.far.body', { distance: formatDistance(askingAtM) })}
          confirm={{ label: t('job.far.yes'), onPress: report }}
          dismiss={{ label: t('job.far.no'), onPress: () => setAskingAtM(undefined) }}
        />
      )}
    </>
  );
}
