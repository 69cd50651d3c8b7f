import { isActiveJob, isFinished, type JOB_LOST_CODES, nextStage, type Order } from '@frostlane/core';
import type { Outcome } from '../../services/http';
import { statusReached } from './apply-waiting';
import { type Ending, type HeldJob, type QueuedAction, type QueueRecord, toHeldJob } from './record';

/** A second tap on the same stage adds nothing. */
export function withAction(record: QueueRecord, action: QueuedAction): QueueRecord {
  const { job, waiting } = record;
  const { orderId, report } = action;
  const passed =
    job?.id === orderId && 'status' in report && report.status !== nextStage(statusReached(job, waiting));
  return passed && isActiveJob(job) ? record : { ...record, waiting: [...waiting, action] };
}

export function withHeld(record: QueueRecord, jobs: HeldJob[]): QueueRecord {
  const byId = new Map([...record.held, ...jobs.map(toHeldJob)].map((job) => [job.id, job]));
  return { ...record, held: [...byId.values()] };
}

export function withoutJob(record: QueueRecord, id: string): QueueRecord {
  const held = record.held.filter((job) => job.id !== id);
  return { ...record, held, job: record.job?.id === id ? null : record.job };
}

/** Someone else ended the job. The driver is told once, however many answers say so. */
export function withEnding(
  record: QueueRecord,
  id: string,
  kind: Ending['kind'],
  reason: string | null = null,
): QueueRecord {
  const held = record.held.find((job) => job.id === id);
  if (!held) return record;
  const status = statusReached(record.job?.id === id ? record.job : held, record.waiting);
  const rest = withoutJob(record, id);
  if (kind === 'finished' && status === 'delivered') return rest;
  return { ...rest, alerts: [...record.alerts, { kind, reason, job: { ...held, status } }] };
}

/** Events and readings are only ever added, so their count tells which of two answers is the newer. */
const progressOf = ({ events, readings }: Order): number => events.length + readings.length;

/** Takes in what the server said of one of the driver's orders. */
export function withOrder(record: QueueRecord, order: Order): QueueRecord {
  const before = record.job?.id === order.id ? record.job : null;
  if (before && progressOf(order) < progressOf(before)) return record;
  const job = before || isActiveJob(order) ? order : record.job;
  if (!isFinished(order.status)) return { ...withHeld(record, [order]), job };

  const last = order.events.at(-1);
  if (last?.byUserId === order.driverId) return { ...withoutJob(record, order.id), job };
  const kind = order.status === 'cancelled' ? 'cancelled' : 'finished';
  return { ...withEnding(record, order.id, kind, last?.note), job };
}

const LOSSES: Partial<Record<string, Ending['kind']>> = {
  job_cancelled: 'cancelled',
  job_reassigned: 'reassigned',
} satisfies Record<(typeof JOB_LOST_CODES)[number], Ending['kind']>;

/** The server has had its last word on an action, which now leaves the queue. */
export function withAnswer(record: QueueRecord, action: QueuedAction, answer: Outcome<Order>): QueueRecord {
  const waiting = record.waiting.filter(({ key }) => key !== action.key);
  if (!answer.error) return { ...withOrder(record, answer.data), waiting };
  const { code, message: reason } = answer.error;
  const loss = LOSSES[code];
  if (loss) return { ...withEnding(record, action.orderId, loss), waiting };
  return { ...record, waiting, alerts: [...record.alerts, { kind: 'refused', action, reason }] };
}
