interface BatchRules<Item> {
  /** How long an item may wait for company. */
  everyMs: number;
  size: number;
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

/** Sends items in order, one batch at a time. */
export function inBatches<Item>({ everyMs, size, backlog, send, onError }: BatchRules<Item>): Batches<Item> {
  let waiting: Item[] = [];
  let timer: NodeJS.Timeout | undefined;
  let sending: Promise<boolean> | undefined;
  let closed = false;

  async function sendOne(): Promise<boolean> {
    const batch = waiting.splice(0, size);
    try {
      await send(batch);
      return true;
    } catch (error) {
      waiting = batch.concat(waiting);
      onError(error as Error);
      return false;
    }
  }

  function sendAfter(delayMs: number): void {
    if (closed) return;
    timer ??= setTimeout(async () => {
      const sent = await (sending = sendOne());
      timer = undefined;
      if (!sent) sendAfter(RETRY_MS);
      else if (waiting.length > 0) sendAfter(waiting.length < size ? everyMs : 0);
    }, delayMs);
  }

  return {
    add(item) {
      if (waiting.length >= backlog) waiting.splice(0, waiting.length - 0.9 * backlog);
      waiting.push(item);
      sendAfter(everyMs);
    },
    async close() {
      closed = true;
      clearTimeout(timer);
      await sending;
      let sent = true;
      while (sent && waiting.length > 0) sent = await sendOne();
    },
  };
}
