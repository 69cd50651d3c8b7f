import type { Signature } from '@frostlane/core';
import type { Context, Work } from '../services';

/** False if there is none, or the order has one already. */
export async function storeSignature(
  { db }: Work,
  orderId: string,
  signature?: Signature | null,
): Promise<boolean> {
  if (!signature?.length) return false;
  const stored = await db
    .insertInto('signatures')
    .values({ orderId, strokes: JSON.stringify(signature) })
    .onConflict((signed) => signed.doNothing())
    .returning('orderId')
    .executeTakeFirst();
  return stored !== undefined;
}

export async function findSignature({ db }: Context, orderId: string): Promise<Signature | null> {
  const row = await db
    .selectFrom('signatures')
    .select('strokes')
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  return row?.strokes ?? null;
}
