import { z } from 'zod';
import { amountField, amountOrZeroField, requiredText } from '../../fields';
import { looseEndsSchema } from '../deletion';
import { balanceSchema, invoiceCreditSchema, ledgerEntrySchema } from '../payments';
import { printableSchema } from '../record';
import { defineRoutes } from '../route';
import { idParams, idSchema, moneySchema, pageOf, pageQuery } from '../shapes';
import { partySchema, peopleQuery, personSchema, reasonInput, staffAction, staffRead } from './shapes';

const creditInput = z.object({
  amount: amountField,
  reference: requiredText(120, "Enter the transfer's reference"),
});

/** Deliveries that are not paid for. */
const unpaidSchema = looseEndsSchema.shape.openInvoices;

const accountSchema = personSchema.extend({
  ...balanceSchema.shape,
  transferReference: z.string(),
  unpaid: unpaidSchema,
  /** Null while the default limit applies. */
  ownCreditLimit: moneySchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const movementSchema = ledgerEntrySchema.extend({ customer: partySchema });
export type Movement = z.infer<typeof movementSchema>;

export const staffCustomerRoutes = defineRoutes({
  list: {
    ...staffRead,
    path: '/staff/customers',
    summary: 'Customers, newest first, by name, address, phone or transfer reference',
    query: peopleQuery,
    response: pageOf(accountSchema),
  },
  get: {
    ...staffRead,
    path: '/staff/customers/:id',
    summary: 'A customer with their wallet and credit',
    params: idParams,
    response: accountSchema.extend({ credit: invoiceCreditSchema }),
  },
  statement: {
    ...staffRead,
    path: '/staff/customers/:id/statement',
    summary: "A month's deliveries and wallet movements, ready to print",
    params: idParams,
    query: z.object({ month: z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Give a month like 2027-01') }),
    response: printableSchema,
  },
  credit: {
    ...staffAction,
    path: '/staff/customers/:id/credits',
    summary: 'Credit a wallet with a transfer that has arrived',
    logged: { as: 'Credited a wallet', user: 'id' },
    body: creditInput,
    response: balanceSchema,
  },
  debit: {
    ...staffAction,
    path: '/staff/customers/:id/debits',
    summary: 'Take money from a wallet, for a payout or a mistake',
    logged: { as: 'Debited a wallet', user: 'id' },
    body: reasonInput.extend({ amount: amountField }),
    response: balanceSchema,
  },
  setCreditLimit: {
    ...staffAction,
    method: 'PUT',
    path: '/staff/customers/:id/credit-limit',
    summary: 'Give a customer a credit limit of their own',
    logged: { as: 'Set a credit limit', user: 'id' },
    body: z.object({ creditLimit: amountOrZeroField }),
  },
  resetCreditLimit: {
    ...staffAction,
    method: 'DELETE',
    path: '/staff/customers/:id/credit-limit',
    summary: 'Put a customer back on the default credit limit',
    logged: { as: 'Reset a credit limit', user: 'id' },
  },
});

export const staffMoneyRoutes = defineRoutes({
  totals: {
    ...staffRead,
    path: '/staff/money',
    summary: 'What all wallets hold, and what all customers owe',
    response: balanceSchema.extend({ unpaid: unpaidSchema }),
  },
  movements: {
    ...staffRead,
    path: '/staff/money/movements',
    summary: 'Ledger entries, newest first',
    query: pageQuery.extend({ customerId: idSchema.optional(), orderId: idSchema.optional() }),
    response: pageOf(movementSchema),
  },
  deletions: {
    ...staffRead,
    path: '/staff/deletions',
    summary: 'Deleted accounts that are not erased yet, with what is left to settle',
    query: pageQuery,
    response: pageOf(accountSchema),
  },
});
