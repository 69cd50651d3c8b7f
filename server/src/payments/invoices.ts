import {
  compareMoney,
  formatMoney,
  type InvoiceCredit,
  mayPayByInvoice,
  type Money,
  type OrderSummary,
  type Page,
  type PageQuery,
  subtractMoney,
} from '@frostlane/core';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../auth/sessions';
import { newestFirst } from '../db/page';
import { conflict, invalid } from '../http/problems';
import type { LockedOrder } from '../orders/lock';
import { selectSummaries, toSummary } from '../orders/view';
import type { Context, Work } from '../services';
import { viewUser } from '../users/users';
import { lockWallet } from './ledger';

/** A condition on `orders`, spelt as its index is. */
const usesCredit = sql<SqlBool>`
  orders.payment_method = 'invoice' and orders.payment_status = 'unpaid' and orders.status <> 'cancelled'
`;

export async function creditOf(
  { db }: Context,
  customerId: string,
  exceptOrderId?: string,
): Promise<InvoiceCredit> {
  const owed = db
    .selectFrom('orders')
    .select(({ fn }) => fn.sum('priceQuote').as('sum'))
    .where('customerId', '=', customerId)
    .where('orders.id', 'is distinct from', exceptOrderId ?? null)
    .where(usesCredit);
  const { limit, used } = await db
    .selectFrom(['users', 'terms'])
    .select(({ fn }) => fn.coalesce('creditLimit', 'defaultCreditLimit').as('limit'))
    .select(sql<Money>`coalesce(${owed}, 0.00)`.as('used'))
    .where('users.id', '=', customerId)
    .executeTakeFirstOrThrow();
  // Staff may lower a limit below what is owed.
  return { limit, used, left: compareMoney(used, limit) < 0 ? subtractMoney(limit, used) : '0.00' };
}

/** Refuses unless the order's customer may put it on an invoice. */
export async function requireCredit(work: Work, order: LockedOrder): Promise<void> {
  if (!mayPayByInvoice(await viewUser(work, order.customerId))) {
    throw invalid('paymentMethod', 'Invoices are for businesses. Add your business to your profile first');
  }
  // One customer's invoice orders take turns here, so each sees what those before it have used.
  await lockWallet(work, order.customerId);
  const { left } = await creditOf(work, order.customerId, order.id);
  if (compareMoney(order.priceQuote, left) > 0) {
    const message = `You have ${formatMoney(left, order.currency)} of credit left. Pay an open invoice, or choose another method`;
    throw conflict('over_credit_limit', message, { left });
  }
}

export function listOpenInvoices(
  { db }: Context,
  customerId: string,
  viewer: Caller,
  page: PageQuery,
): Promise<Page<OrderSummary>> {
  const open = selectSummaries(db)
    .where('customerId', '=', customerId)
    .where('status', '=', 'delivered')
    .where(usesCredit);
  return newestFirst(open, 'orders.serial', page, (row) => toSummary(row, viewer));
}
