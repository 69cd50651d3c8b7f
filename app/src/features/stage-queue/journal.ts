import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Storage } from '../../services/device';
import { loadRecord, type QueueRecord, saveRecord } from './record';

type Change = (record: QueueRecord) => QueueRecord;

/** One user's stored record. Changes take their turn, so none overwrites another. */
export interface Journal {
  read(): Promise<QueueRecord>;
  /** For what only this phone knows. It shows once it is stored, and rejects if it can't be. */
  commit(change: Change): Promise<void>;
  /** For what the server would say again. It shows even if it can't be stored. */
  note(change: Change): Promise<void>;
  /** After this a late answer writes nothing, since the user's next session owns the record. */
  close(): void;
}

export function openJournal(storage: Storage, userId: string, show: (record: QueueRecord) => void): Journal {
  let record: QueueRecord | undefined;
  let last: Promise<unknown> = Promise.resolve();
  let closed = false;

  function inTurn<Result>(step: (current: QueueRecord) => Result | Promise<Result>): Promise<Result> {
    const turn = last.then(async () => {
      if (!record) show((record = await loadRecord(storage, userId)));
      return step(record);
    });
    last = turn.catch(() => undefined);
    return turn;
  }

  function write(change: Change, onUnsaved?: (error: unknown) => void): Promise<void> {
    return inTurn(async (current) => {
      const next = copyWithStructuralSharing(current, change(current));
      if (next === current) return;
      await saveRecord(storage, userId, next).catch(onUnsaved);
      show((record = next));
    });
  }

  return {
    read: () => inTurn((current) => current),
    commit: (change) => write(change),
    note: async (change) => (closed ? undefined : write(change, console.warn).catch(console.warn)),
    close: () => void (closed = true),
  };
}
