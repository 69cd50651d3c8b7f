import { formatMoney, isCovered, paymentActions, type PaymentMethod, subtractMoney } from '@frostlane/core';
import { putOnOffer } from '../dispatch/after-move';
import { conflict } from '../http/problems';
import { announceOrder, type LockedOrder, lockOrder, updateOrder } from '../orders/lock';
import { moveOrder } from '../orders/move';
import type { Work } from '../services';
import { requireCredit } from './invoices';
import { announceWallet, balanceOf } from './ledger';
import { drawOnWallet } from './order-money';
import { coverDeadline, startUncoveredTimer } from './uncovered-timer';

function requirePayable(order: LockedOrder, method: PaymentMethod): void {
  const actions = paymentActions(order);
  if (method === 'wallet' ? actions.length > 0 : actions.includes('change_method')) return;
  if (order.paymentStatus !== 'unpaid' || order.status === 'cancelled') {
    throw conflict('nothing_to_pay', 'There is nothing to pay on this order');
  }
  throw conflict(
    'method_fixed',
    actions.length > 0
      ? 'This order’s payment can only be changed to your wallet'
      : 'The payment can’t be changed while a driver has the order',
  );
}

async function changeMethod(work: Work, order: LockedOrder, method: PaymentMethod): Promise<LockedOrder> {
  if (method === 'invoice') {
    await requireCredit(work, order);
    announceWallet(work, order.customerId);
  }
  return updateOrder(work, order, { paymentMethod: method });
}

async function explainShortfall(work: Work, order: LockedOrder): Promise<string> {
  const { available } = await balanceOf(work, order.customerId);
  const short = formatMoney(subtractMoney(order.priceQuote, available), order.currency);
  return `Your wallet is ${short} short. Top it up and try again`;
}

/** `refusal` says why the wallet refused, in which case nothing has changed. */
export async function payOrder(
  work: Work,
  before: LockedOrder,
  method: PaymentMethod,
): Promise<{ refusal: string | null }> {
  requirePayable(before, method);
  const fromWallet = method === 'wallet';
  const order = await (fromWallet ? drawOnWallet(work, before) : changeMethod(work, before, method));
  if (fromWallet && order.paymentStatus === 'unpaid') return { refusal: await explainShortfall(work, order) };

  if (!isCovered(before)) await putOnOffer(work, order);
  announceOrder(work, order);
  return { refusal: null };
}

export async function cancelIfUncovered(work: Work, { id }: { id: string }): Promise<void> {
  const order = await lockOrder(work, id);
  if (order.status !== 'requested' || isCovered(order)) return;
  // The database's clock, which starts jobs, may be ahead of the server's.
  if (work.now < coverDeadline(order)) return startUncoveredTimer(work, order);
  const note = 'It was still unpaid an hour after its pickup time';
  await moveOrder(work, order, { to: 'cancelled', by: 'timer', note });
}
