import { type Order, readingDue, SECOND } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../../components/Notice';
import { useNow } from '../../../../features/session';
import { t } from '../../../../i18n';

/** Shows for as long as a reading is due. */
export function ReadingReminder({ job, onLog }: { job: Order; onLog?(): void }): ReactNode {
  const due = readingDue(job, useNow(15 * SECOND));
  if (!due) return null;
  return (
    <Notice
      tone="warning"
      icon="thermometer"
      title={t(`job.reading.due.${due}`)}
      action={onLog && { label: t('job.reading.logNow'), onPress: onLog }}
    />
  );
}
