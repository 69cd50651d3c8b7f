import { formatTemperature } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { type QueuedAction, useWaiting, useWaitingCount } from '../../../features/stage-queue';
import { t } from '../../../i18n';
import { formatTime } from '../../../i18n/dates';

/** "Loaded at 09:26". */
export function describeAction({ report, shownAt }: QueuedAction): string {
  const what = 'valueC' in report ? formatTemperature(report.valueC) : t(`job.stage.${report.status}`);
  return t('job.waiting.action', { what, time: formatTime(shownAt) });
}

export function useOfflineDetail(): string {
  const waiting = useWaiting();
  const latest = waiting.at(-1);
  if (!latest) return t('job.waiting.none');
  const action = describeAction(latest);
  const more = waiting.length - 1;
  return more ? t('job.waiting.many', { action, more }) : t('job.waiting.one', { action });
}

export function WaitingNotice({ otherwise }: { otherwise?: ReactNode }): ReactNode {
  if (useWaitingCount() === 0) return otherwise;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('job.waiting.chip')}
      detail={t('job.done.waitingDetail')}
    />
  );
}
