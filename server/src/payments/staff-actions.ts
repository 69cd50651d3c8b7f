import { formatMoney, formatOrderNumber, mayRefund, type Money, paymentActions } from '@frostlane/core';
import { conflict, invalid, notFound } from '../http/problems';
import { notify } from '../notifications/notify';
import { amendOrder, announceOrder, type LockedOrder } from '../orders/lock';
import type { Work } from '../services';
import { viewUser } from '../users/users';
import { announceWallet, balanceOf, post } from './ledger';
import { movePrice } from './order-money';

async function requireCustomer(work: Work, userId: string): Promise<void> {
  const { role } = await viewUser(work, userId);
  if (role !== 'customer') throw notFound('customer');
}

export async function creditWallet(
  work: Work,
  userId: string,
  amount: Money,
  reference: string,
): Promise<void> {
  await requireCustomer(work, userId);
  await post(work, { userId, kind: 'credit', amount, note: reference });
  const title = `${formatMoney(amount, work.settings.CURRENCY)} was added to your wallet`;
  await notify(work, [userId], { kind: 'account', title, body: `Reference: ${reference}` });
}

/** A payout or a correction. It never touches money that is on hold. */
export async function debitWallet(work: Work, userId: string, amount: Money, reason: string): Promise<void> {
  await requireCustomer(work, userId);
  const currency = work.settings.CURRENCY;
  if (!(await post(work, { userId, kind: 'debit', amount, note: reason }))) {
    const { available } = await balanceOf(work, userId);
    throw invalid('amount', `Only ${formatMoney(available, currency)} is available`);
  }
  const title = `${formatMoney(amount, currency)} was taken from your wallet`;
  await notify(work, [userId], { kind: 'account', title, body: reason });
}

/** The whole price goes to the wallet, however it was paid. */
export async function refundOrder(work: Work, order: LockedOrder, reason: string): Promise<LockedOrder> {
  if (!mayRefund(order)) throw conflict('nothing_to_refund', 'This order has no payment to refund');
  const refunded = await movePrice(work, order, 'refund', reason);
  announceOrder(work, refunded);
  await notify(work, [order.customerId], {
    kind: 'account',
    title: `${formatMoney(order.priceQuote, order.currency)} was refunded to your wallet`,
    body: `${formatOrderNumber(order.serial)}: ${reason}`,
    orderId: order.id,
  });
  return refunded;
}

/** The money went to the operator's bank, so the wallet is not touched. */
export async function markInvoicePaid(work: Work, order: LockedOrder): Promise<LockedOrder> {
  if (order.paymentMethod !== 'invoice' || !paymentActions(order).includes('settle')) {
    throw conflict('no_open_invoice', `${formatOrderNumber(order.serial)} has no open invoice`);
  }
  announceWallet(work, order.customerId);
  return amendOrder(work, order, { paymentStatus: 'paid' });
}
