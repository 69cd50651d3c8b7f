import {
  formatTemperature,
  judgeTemperature,
  type Order,
  type Reading,
  readingDue,
  SECOND,
} from '@frostlane/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../../components/Notice';
import { ClassChip } from '../../../../components/order/chips';
import { Text } from '../../../../components/Text';
import { useNow } from '../../../../features/session';
import { useWaiting } from '../../../../features/stage-queue';
import { t } from '../../../../i18n';

function describeReading(reading: Reading | null, now: Date): string {
  if (!reading) return t('job.reading.none');
  const value = formatTemperature(reading.valueC);
  const minutes = differenceInMinutes(now, reading.at);
  return minutes > 0 ? t('job.reading.last', { value, minutes }) : t('job.reading.justNow', { value });
}

/** The last reading, a warning if it was out of range, and a reminder when the next is due. */
export function CargoStatus({ job, onLog }: { job: Order; onLog(): void }): ReactNode {
  const { tempClass, lastReading } = job;
  const now = useNow(15 * SECOND);
  const unsent = useWaiting().some(({ key }) => key === lastReading?.id);
  const verdict = lastReading ? judgeTemperature(tempClass, lastReading.valueC) : 'in_range';
  const due = readingDue(job, now);
  return (
    <>
      {lastReading && verdict !== 'in_range' && (
        <Notice
          tone="danger"
          icon="thermometer-alert"
          title={`${t(`job.reading.verdict.${verdict}`)}: ${formatTemperature(lastReading.valueC)}`}
          detail={t(unsent ? 'job.reading.customerWillBeTold' : 'job.reading.customerTold')}
        />
      )}
      {due && (
        <Notice
          tone="warning"
          icon="thermometer"
          title={t(`job.reading.due.${due}`)}
          action={{ label: t('job.reading.logNow'), onPress: onLog }}
        />
      )}
      <View className="flex-row items-center gap-2">
        <ClassChip tempClass={tempClass} />
        <Text variant="detail" color="slate" className="flex-1">
          {describeReading(lastReading, now)}
        </Text>
      </View>
    </>
  );
}
