import { formatTemperature, type Order, type Reading, readingDue, SECOND } from '@frostlane/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../../components/Notice';
import { ClassChip } from '../../../../components/order/chips';
import { Text } from '../../../../components/Text';
import { useNow } from '../../../../features/session';
import { t } from '../../../../i18n';
import { describeLoad } from '../way/instruction';

function describeReading(reading: Reading | null, now: Date): string {
  if (!reading) return t('job.reading.none');
  const value = formatTemperature(reading.valueC);
  const minutes = differenceInMinutes(now, reading.at);
  return minutes > 0 ? t('job.reading.last', { value, minutes }) : t('job.reading.justNow', { value });
}

/** The load with its last reading, and a reminder when the next is due. */
export function CargoStatus({ job, onLog }: { job: Order; onLog(): void }): ReactNode {
  const { tempClass, lastReading } = job;
  const now = useNow(15 * SECOND);
  const due = readingDue(job, now);
  return (
    <>
      {due && (
        <Notice
          tone="warning"
          icon="thermometer"
          title={t(`job.reading.due.${due}`)}
          action={{ label: t('job.reading.logNow'), onPress: onLog }}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <ClassChip tempClass={tempClass} />
        <Text variant="detail" color="slate" className="grow basis-3/5">
          {describeReading(lastReading, now)}
        </Text>
      </View>
      <Text variant="detail" color="muted" className="-mt-1 text-left">
        {`${describeLoad(job)} · ${job.description}`}
      </Text>
    </>
  );
}
