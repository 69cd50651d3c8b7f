import { type Clock, dispatchRoutes, type Order, SECOND, toRequest } from '@frostlane/core';
import type { Storage } from '../../services/device';
import { type Failure, type Http, type HttpRequest, isUnanswered, type Outcome } from '../../services/http';
import { withAction, withAnswer } from './changes';
import { type Journal, openJournal } from './journal';
import type { QueuedAction, QueueRecord } from './record';

const FIRST_RETRY_MS = 2 * SECOND;
const SLOWEST_RETRY_MS = 30 * SECOND;
/** An action on which the server has failed this often is passed by, though never given up. */
const STUCK_AFTER_FAULTS = 3;

/** A 401 waits for the driver to sign in again, and a 429 only means "not now". */
const isWorthRetrying = (failure: Failure): boolean =>
  isUnanswered(failure) || failure.status === 401 || failure.status === 429;

/** A stage needs those before it on the same job. A reading needs nothing, and may be an alarm. */
const waitsFor = (action: QueuedAction, stuck: QueuedAction): boolean =>
  action.key === stuck.key ||
  (action.orderId === stuck.orderId && 'status' in action.report && 'status' in stuck.report);

function requestFor({ key, orderId, at, report }: QueuedAction, now: Date): HttpRequest {
  const stamp = { id: orderId, at, sentAt: now.toISOString() };
  const request =
    'valueC' in report
      ? toRequest(dispatchRoutes.addReading, { ...report, ...stamp })
      : toRequest(dispatchRoutes.stage, { ...report, ...stamp });
  return { ...request, requestKey: key };
}

export interface StageQueue extends Omit<Journal, 'commit'> {
  /** Resolves once the action is stored, and rejects if it can't be. */
  add(action: QueuedAction): Promise<void>;
  /** Tries now instead of at the next retry. Resolves when all is sent, or a try has failed. */
  send(): Promise<void>;
}

interface Parts {
  userId: string;
  storage: Storage;
  http: Http;
  phoneClock: Clock;
  show(record: QueueRecord): void;
}

export function openQueue({ userId, storage, http, phoneClock, show }: Parts): StageQueue {
  const journal = openJournal(storage, userId, show);
  let sending: Promise<void> | undefined;
  let askedAgain = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let closed = false;
  const faults = new Map<string, number>();

  /** A 500 is about this one action. A server that is away or busy answers otherwise. */
  function countFault({ key }: QueuedAction, { status }: Failure): number {
    if (status !== 500) return 0;
    const count = (faults.get(key) ?? 0) + 1;
    faults.set(key, count);
    return count;
  }

  /** One at a time, oldest first. False if something still waits. */
  async function sendAll(): Promise<boolean> {
    const stuck: QueuedAction[] = [];
    for (;;) {
      const { waiting } = await journal.read();
      const action = waiting.find((next) => !stuck.some((earlier) => waitsFor(next, earlier)));
      if (!action || closed) return waiting.length === 0;
      const answer = (await http(requestFor(action, phoneClock.now()))) as Outcome<Order>;
      if (answer.error && isWorthRetrying(answer.error)) {
        if (countFault(action, answer.error) < STUCK_AFTER_FAULTS) return false;
        stuck.push(action);
        continue;
      }
      await journal.note((record) => withAnswer(record, action, answer));
      retryMs = FIRST_RETRY_MS;
    }
  }

  async function sendOrRetryLater(): Promise<void> {
    clearTimeout(retry);
    let sent: boolean;
    do {
      askedAgain = false;
      sent = await sendAll().catch(() => false);
    } while (askedAgain);
    sending = undefined;
    if (sent || closed) return;
    retry = setTimeout(send, retryMs * (0.5 + Math.random() / 2));
    retryMs = Math.min(2 * retryMs, SLOWEST_RETRY_MS);
  }

  function send(): Promise<void> {
    askedAgain = true;
    return (sending ??= sendOrRetryLater());
  }

  return {
    read: journal.read,
    note: journal.note,
    send,
    async add(action) {
      await journal.commit((record) => withAction(record, action));
      void send();
    },
    close() {
      closed = true;
      clearTimeout(retry);
      journal.close();
    },
  };
}
