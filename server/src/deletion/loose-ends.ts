import { formatOrderNumber, type LooseEnds, type Money } from '@frostlane/core';
import { sql } from 'kysely';
import { balanceOf } from '../payments/ledger';
import type { Context } from '../services';

export async function findBlockingOrder(
  { db }: Context,
  userId: string,
): Promise<LooseEnds['blockingOrder']> {
  const order = await db
    .selectFrom('orders')
    .select(['id', 'serial'])
    .where((party) => party.or({ customerId: userId, driverId: userId }))
    .where('finishedAt', 'is', null)
    .orderBy('scheduledAt')
    .limit(1)
    .executeTakeFirst();
  return order ? { id: order.id, number: formatOrderNumber(order.serial) } : null;
}

export async function looseEndsOf(context: Context, userId: string): Promise<LooseEnds> {
  const openInvoices = await context.db
    .selectFrom('orders')
    .select([sql<number>`count(*)`.as('count'), sql<Money>`coalesce(sum(price_quote), 0.00)`.as('total')])
    .where((order) => order.and({ customerId: userId, status: 'delivered', paymentStatus: 'unpaid' }))
    .executeTakeFirstOrThrow();
  return {
    blockingOrder: await findBlockingOrder(context, userId),
    walletBalance: (await balanceOf(context, userId)).available,
    openInvoices,
    currency: context.settings.CURRENCY,
  };
}
