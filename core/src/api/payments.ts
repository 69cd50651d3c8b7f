import { z } from 'zod';
import { choiceField } from '../fields';
import { LEDGER_KINDS, PAYMENT_METHODS, PAYMENT_STATUSES } from '../kinds';
import { orderSchema, orderSummarySchema } from './order-shapes';
import { defineRoutes } from './route';
import { idParams, idSchema, instantSchema, moneySchema, pageOf, pageQuery } from './shapes';

export const balanceSchema = z.object({ available: moneySchema, held: moneySchema });
export type Balance = z.infer<typeof balanceSchema>;

/** `used` counts every unpaid invoice order that is not cancelled, delivered or not. */
export const invoiceCreditSchema = z.object({ limit: moneySchema, used: moneySchema, left: moneySchema });
export type InvoiceCredit = z.infer<typeof invoiceCreditSchema>;

export const walletSchema = balanceSchema.extend({
  currency: z.string(),
  topUpInstructions: z.string(),
  transferReference: z.string(),
  /** Of use only to a profile that passes `mayPayByInvoice`. */
  credit: invoiceCreditSchema,
});
export type Wallet = z.infer<typeof walletSchema>;

export const ledgerEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(LEDGER_KINDS),
  /** Never negative: the kind says which way it went. */
  amount: moneySchema,
  orderId: idSchema.nullable(),
  orderNumber: z.string().nullable(),
  /** A transfer's reference, or staff's reason. */
  note: z.string().nullable(),
  at: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

const paymentAttemptSchema = z.object({
  /** `failed` if the wallet refused, which leaves the order as it was. Otherwise the order's own. */
  paymentStatus: z.enum(PAYMENT_STATUSES),
  /** Why it failed. */
  message: z.string().nullable(),
  order: orderSchema,
});
export type PaymentAttempt = z.infer<typeof paymentAttemptSchema>;

export const paymentRoutes = defineRoutes({
  wallet: {
    method: 'GET',
    path: '/me/wallet',
    summary: "The wallet's balance, how to top it up, and the invoice credit",
    access: ['customer'],
    response: walletSchema,
  },
  history: {
    method: 'GET',
    path: '/me/wallet/entries',
    summary: "The wallet's movements, newest first",
    access: ['customer'],
    query: pageQuery,
    response: pageOf(ledgerEntrySchema),
  },
  openInvoices: {
    method: 'GET',
    path: '/me/invoices',
    summary: 'Delivered invoice orders that are not paid yet, newest first',
    access: ['customer'],
    query: pageQuery,
    response: pageOf(orderSummarySchema),
  },
  pay: {
    method: 'POST',
    path: '/orders/:id/pay',
    summary: 'Pay from the wallet or, after the wallet refused, name another method',
    access: ['customer'],
    params: idParams,
    body: z.object({ paymentMethod: choiceField(PAYMENT_METHODS, 'Choose how to pay').default('wallet') }),
    response: paymentAttemptSchema,
  },
});
