import { formatTemperature, type Order, type Reading, SECOND } from '@frostlane/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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

/** The load with its last reading. */
export function CargoStatus({ job }: { job: Order }): ReactNode {
  const { tempClass, lastReading } = job;
  const now = useNow(15 * SECOND);
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <ClassChip tempClass={tempClass} />
        <Text variant="detail" color="slate" className="grow basis-3/5">
          {describeReading(lastReading, now)}
        </Text>
      </View>
      <Text variant="detail" color="muted" className="text-left">
        {`${describeLoad(job)} · ${job.description}`}
      </Text>
    </>
  );
}
