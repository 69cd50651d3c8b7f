import { hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import type { Work } from '../services';
import { conflict, invalid } from './problems';

export const REQUEST_KEY = /^[ -~]{1,200}$/;

/**
 * Runs a write once for each Idempotency-Key, and gives a repeat the first result. The key is stored in
 * the write's own transaction, so a repeat waits for a first try that is still under way.
 */
export async function oncePerKey(
  { db, now }: Work,
  { caller, headers, method, url, body }: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const key = headers['idempotency-key'];
  if (key === undefined || !caller) return write();
  if (typeof key !== 'string' || !REQUEST_KEY.test(key)) {
    throw invalid('Idempotency-Key', 'Use 1 to 200 printable ASCII characters');
  }

  // Each try has a `sentAt` of its own.
  const requestHash = hash('sha256', JSON.stringify([method, url, { ...(body as object), sentAt: null }]));
  const stored = await db
    .insertInto('requestKeys')
    .values({ userId: caller.id, key, requestHash, createdAt: now })
    .onConflict((repeat) => repeat.columns(['userId', 'key']).doUpdateSet({ key }))
    .returning(['requestHash', 'result'])
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) {
    throw conflict('key_reused', 'This Idempotency-Key was used for a different request');
  }
  if (stored.result !== null) return JSON.parse(stored.result);

  const result = await write();
  await db
    .updateTable('requestKeys')
    .set({ result: JSON.stringify(result) })
    .where('userId', '=', caller.id)
    .where('key', '=', key)
    .execute();
  return result;
}
