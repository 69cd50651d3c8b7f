interface BatchRules<Item> {
  /** How long an item may wait for company. */
  everyMs: number;
  /** This many go without waiting, since a busy process runs its timers late. */
  enough: number;
  /** Past this many waiting items, the oldest tenth is given up. */
  backlog: number;
  /** If it rejects, the batch is tried again. */
  send(batch: Item[]): Promise<unknown>;
  onError(error: Error): void;
}

export interface Batches<Item> {
  add(item: Item): void;
  /** Gives what is waiting one last try. */
  close(): Promise<void>;
}

const RETRY_MS = 1000;

/** Sends items in order, one batch at a time. A batch is all that wait. */
export function inBatches<Item>({
  everyMs,
  enough,
  backlog,
  send,
  onError,
}: BatchRules<Item>): Batches<Item> {
  let waiting: Item[] = [];
  let timer: NodeJS.Timeout | undefined;
  /** After a failure it stays until the next try. */
  let sending: Promise<void> | undefined;
  let closed = false;

  async function sendWaiting(): Promise<void> {
    const batch = waiting.splice(0);
    try {
      await send(batch);
      sending = undefined;
      planNext();
    } catch (error) {
      waiting = batch.concat(waiting);
      onError(error as Error);
      if (!closed) timer = setTimeout(sendNow, RETRY_MS);
    }
  }

  function sendNow(): void {
    clearTimeout(timer);
    timer = undefined;
    sending = sendWaiting();
  }

  function planNext(): void {
    if (closed || sending || waiting.length === 0) return;
    if (waiting.length >= enough) sendNow();
    else timer ??= setTimeout(sendNow, everyMs);
  }

  return {
    add(item) {
      if (waiting.length >= backlog) waiting.splice(0, waiting.length - 0.9 * backlog);
      waiting.push(item);
      planNext();
    },
    async close() {
      closed = true;
      clearTimeout(timer);
      await sending;
      if (waiting.length > 0) await sendWaiting();
    },
  };
}
