import type { Order } from '@frostlane/core';
import { useRef, useState } from 'react';
import { useDevice } from '../../../features/session';
import { type Report, useStageQueue } from '../../../features/stage-queue';
import { t } from '../../../i18n';
import type { Haptic } from '../../../services/haptics';

interface Reporting {
  /** True once it is stored on the phone. */
  save(report: Report, haptic?: Haptic): Promise<boolean>;
  error?: { message: string };
}

/** Queues one report, however often its button is tapped. */
export function useReport(job: Order): Reporting {
  const queue = useStageQueue();
  const { playHaptic } = useDevice();
  const taken = useRef(false);
  const [error, setError] = useState<Reporting['error']>();

  async function save(report: Report, haptic: Haptic = 'success'): Promise<boolean> {
    if (taken.current) return false;
    taken.current = true;
    try {
      await queue.report(job, report);
      playHaptic(haptic);
    } catch {
      taken.current = false;
      setError({ message: t('job.notSaved') });
      playHaptic('error');
    }
    return taken.current;
  }
  return { save, error };
}
