import { formatTemperature, judgeTemperature, type Order } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../../components/Notice';
import { useWaiting } from '../../../../features/stage-queue';
import { t } from '../../../../i18n';

/** Shows for as long as the latest reading is out of range. */
export function RangeWarning({ job, brief }: { job: Order; brief?: boolean }): ReactNode {
  const { tempClass, lastReading } = job;
  const unsent = useWaiting().some(({ key }) => key === lastReading?.id);
  if (!lastReading) return null;
  const verdict = judgeTemperature(tempClass, lastReading.valueC);
  if (verdict === 'in_range') return null;
  const advice = t(unsent ? 'job.reading.customerWillBeTold' : 'job.reading.customerTold');
  return (
    <Notice
      tone="danger"
      icon="thermometer-alert"
      title={`${t(`job.reading.verdict.${verdict}`)}: ${formatTemperature(lastReading.valueC)}`}
      detail={brief ? undefined : advice}
    />
  );
}
