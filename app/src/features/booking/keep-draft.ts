import type { Storage } from '../../services/device';
import { watch } from '../../store/store';
import type { Feature, Session } from '../session';
import { EMPTY_DRAFT } from './draft';
import { draftRestored, keptSchema, selectBooking } from './slice';

const storageKey = (userId: string): string => `booking/${userId}`;

export const forgetDraft = (storage: Storage, userId: string): Promise<void> =>
  storage.removeItem(storageKey(userId));

/** Never rejects: a phone whose storage is full can still book. */
export function storeDraft({ store, device: { storage } }: Session, userId: string): Promise<void> {
  const { restored, ...kept } = selectBooking(store.getState() as object);
  const writing =
    kept.draft === EMPTY_DRAFT && !kept.requestKey
      ? forgetDraft(storage, userId)
      : storage.setItem(storageKey(userId), JSON.stringify(kept));
  return writing.catch(console.warn);
}

/** Brings back the user's draft, and stores each change to it. */
export const keepDraft: Feature = (session, userId) => {
  const { store, device } = session;
  const watching = device.storage
    .getItem(storageKey(userId))
    .then((text) => keptSchema.parse(JSON.parse(text ?? '')))
    .catch(() => undefined)
    .then((kept) => {
      store.dispatch(draftRestored(kept));
      return watch(store, selectBooking, () => storeDraft(session, userId));
    });
  return () => void watching.then((stop) => stop());
};
