import type { Order } from '@frostlane/core';
import { max } from 'date-fns/max';
import { randomUUID } from 'expo-crypto';
import { watch } from '../../store/store';
import { selectOnline } from '../connection';
import { type Feature, type Session, useSession } from '../session';
import { withoutJob } from './changes';
import { followJobs } from './follow-jobs';
import { openQueue, type StageQueue } from './queue';
import type { JobAlert, Report } from './record';
import { recordShown } from './slice';

const phoneClock = { now: (): Date => new Date() };
const running = new WeakMap<Session, StageQueue>();

/** Brings back the driver's queue, and sends it whenever the server can be reached. */
export const runStageQueue: Feature = (session, userId) => {
  const { device, http, store } = session;
  const queue = openQueue({
    userId,
    http,
    phoneClock,
    storage: device.storage,
    show: (record) => store.dispatch(recordShown(record)),
  });
  running.set(session, queue);
  void queue.send();
  const stops = [
    followJobs(session, queue),
    watch(store, selectOnline, (online) => online && queue.send()),
    queue.close,
    () => running.delete(session),
  ];
  return () => stops.forEach((stop) => stop());
};

/** For whoever has just reached the server from the background, where the queue's own timer may stand still. */
export const sendWaiting = (session: Session): void => void running.get(session)?.send();

interface QueueControls {
  /** Resolves once it is stored on the phone, and rejects if it can't be. */
  report(job: Order, report: Report): Promise<void>;
  acknowledge(alert: JobAlert): Promise<void>;
  handedBack(id: string): Promise<void>;
}

export function useStageQueue(): QueueControls {
  const session = useSession();

  function queue(): StageQueue {
    const open = running.get(session);
    if (!open) throw new Error('useStageQueue needs runStageQueue');
    return open;
  }

  return {
    report: async ({ id, number, events }, report) =>
      queue().add({
        key: randomUUID(),
        orderId: id,
        orderNumber: number,
        at: phoneClock.now().toISOString(),
        shownAt: max([session.clock.now(), ...events.map(({ at }) => at)]).toISOString(),
        report,
      }),
    acknowledge: (seen) =>
      queue().note((record) => ({ ...record, alerts: record.alerts.filter((alert) => alert !== seen) })),
    handedBack: (id) => queue().note((record) => withoutJob(record, id)),
  };
}
