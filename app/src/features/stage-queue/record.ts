import { orderSchema, signatureSchema, STAGES } from '@frostlane/core';
import { z } from 'zod';
import type { Storage } from '../../services/device';

const reportSchema = z.union([
  z.object({
    status: z.enum(STAGES),
    recipientName: z.string().optional(),
    cashCollected: z.boolean().optional(),
    signature: signatureSchema.optional(),
  }),
  z.object({ valueC: z.number() }),
]);
/** What the driver did: a stage, or a reading. */
export type Report = z.infer<typeof reportSchema>;

const actionSchema = z.object({
  key: z.string(),
  orderId: z.string(),
  orderNumber: z.string(),
  /** By the phone's own clock, like `sentAt`. The app's idea of the server's may jump between the two. */
  at: z.string(),
  /** The same moment on the server's clock, as well as the phone knew it. It is never sent. */
  shownAt: z.string(),
  report: reportSchema,
});
export type QueuedAction = z.infer<typeof actionSchema>;

const heldJobSchema = orderSchema
  .pick({ id: true, number: true, status: true, startedAt: true })
  .extend({ pickup: z.object({ label: z.string() }), dropoff: z.object({ label: z.string() }) });
export type HeldJob = z.infer<typeof heldJobSchema>;

export const toHeldJob = (order: HeldJob): HeldJob => heldJobSchema.parse(order);

const endingSchema = z.object({
  kind: z.enum(['cancelled', 'reassigned', 'finished']),
  /** As far as the driver had taken it. */
  job: heldJobSchema,
  reason: z.string().nullable(),
});
export type Ending = z.infer<typeof endingSchema>;

const alertSchema = z.union([
  endingSchema,
  z.object({ kind: z.literal('refused'), action: actionSchema, reason: z.string() }),
  z.object({ kind: z.literal('unreadable') }),
]);
export type JobAlert = z.infer<typeof alertSchema>;

const recordSchema = z.object({
  /** A new version must read the one before, since a phone may be updated with actions waiting. */
  version: z.literal(1),
  waiting: z.array(actionSchema),
  /** The server's last word on the latest job. A copy of another shape is dropped, and fetched again. */
  job: orderSchema.nullable().catch(null),
  held: z.array(heldJobSchema),
  alerts: z.array(alertSchema),
});
export type QueueRecord = z.infer<typeof recordSchema>;

export const EMPTY_RECORD: QueueRecord = { version: 1, waiting: [], job: null, held: [], alerts: [] };

const storageKey = (userId: string): string => `stage-queue/${userId}`;
const asideKey = (userId: string): string => `${storageKey(userId)}/unreadable`;

export async function loadRecord(storage: Storage, userId: string): Promise<QueueRecord> {
  const text = await storage.getItem(storageKey(userId));
  if (text === null) return EMPTY_RECORD;
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    await storage.setItem(asideKey(userId), text);
    return { ...EMPTY_RECORD, alerts: [{ kind: 'unreadable' }] };
  }
}

export const saveRecord = (storage: Storage, userId: string, record: QueueRecord): Promise<void> =>
  storage.setItem(storageKey(userId), JSON.stringify(record));

/** For a deleted account. Signing out keeps the queue. */
export async function forgetQueue(storage: Storage, userId: string): Promise<void> {
  await Promise.all([storageKey(userId), asideKey(userId)].map((key) => storage.removeItem(key)));
}
