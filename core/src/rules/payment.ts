import type { BusinessType, LedgerKind, PaymentMethod, PaymentStatus } from '../kinds';
import { HOUR } from '../time';
import type { OrderStatus } from './order-states';

interface Payment {
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
}

interface PayableOrder extends Payment {
  status: OrderStatus;
  holdReleased?: boolean;
}

/** Which way each kind of entry moves each balance. */
export const LEDGER_EFFECTS: Record<LedgerKind, Record<'available' | 'held', -1 | 0 | 1>> = {
  credit: { available: 1, held: 0 },
  hold: { available: -1, held: 1 },
  capture: { available: 0, held: -1 },
  release: { available: 1, held: -1 },
  refund: { available: 1, held: 0 },
  debit: { available: -1, held: 0 },
};

/** Into the wallet or out of it. A hold and its release only move money within it, and come to 0. */
export const directionOf = (kind: LedgerKind): number =>
  LEDGER_EFFECTS[kind].available + LEDGER_EFFECTS[kind].held;

/** How long after its pickup time an order may stay uncovered before it is cancelled. */
export const UNCOVERED_GRACE_MS = HOUR;

/** A wallet order whose hold was refused is not offered to drivers. */
export function isCovered(order: Payment): boolean {
  return order.paymentMethod !== 'wallet' || order.paymentStatus !== 'unpaid';
}

export function mayPayByInvoice(user: {
  businessName: string | null;
  businessType: BusinessType | null;
}): boolean {
  return user.businessName !== null && user.businessType !== null && user.businessType !== 'individual';
}

/** `change_method` pays by cash or invoice instead. The others all take from the wallet. */
type PaymentAction = 'retry' | 'change_method' | 'switch_to_wallet' | 'settle';

/** None during a job: a driver with no signal must be able to trust what they were told to collect. */
export function paymentActions(order: PayableOrder): PaymentAction[] {
  if (order.paymentStatus !== 'unpaid') return [];
  if (order.status === 'delivered') return ['settle'];
  if (order.status !== 'requested' && order.status !== 'unassigned') return [];
  return isCovered(order) ? ['switch_to_wallet'] : ['retry', 'change_method'];
}

const PAYMENT_WORDS: Record<PaymentMethod, Record<'expected' | 'due' | 'paid', string>> = {
  wallet: { expected: 'Wallet payment refused', due: 'Payment due', paid: 'Paid from wallet' },
  cash: { expected: 'Pay the driver at delivery', due: 'Cash not received', paid: 'Paid in cash' },
  invoice: { expected: 'Invoiced after delivery', due: 'Invoice open', paid: 'Invoice paid' },
};

/** An order's payment state, as the app, the statement and the delivery record all word it. */
export function describePayment(order: PayableOrder): string {
  const { expected, due, paid } = PAYMENT_WORDS[order.paymentMethod];
  if (order.paymentStatus === 'paid') return paid;
  if (order.paymentStatus === 'authorized') return 'Wallet, on hold';
  if (order.paymentStatus === 'refunded') return 'Refunded to wallet';
  if (order.status === 'cancelled') {
    return order.holdReleased ? 'Hold released, nothing charged' : 'Nothing charged';
  }
  return order.status === 'delivered' ? due : expected;
}

/** The same, without asking the reader to pay. */
export function describePaymentToStaff(order: PayableOrder): string {
  const told = describePayment(order);
  return told === PAYMENT_WORDS.cash.expected ? 'Cash at delivery' : told;
}

export const mayRefund = (order: Payment): boolean => order.paymentStatus === 'paid';

/** What a customer writes on a bank transfer, so that staff know whose wallet to credit. */
export const formatTransferReference = (userSerial: number): string =>
  `WAL-${String(userSerial).padStart(5, '0')}`;
