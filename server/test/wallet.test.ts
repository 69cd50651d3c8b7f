import { paymentRoutes } from '@frostlane/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { backOffice } from './support/back-office';
import { test } from './support/fixtures';

test('a new wallet says how to top it up, with a reference of its own', async ({ carrier }) => {
  const [first, second] = await Promise.all(
    [1, 2].map(async () => (await carrier.customer()).call(paymentRoutes.wallet)),
  );
  expect(first).toEqual({
    available: '0.00',
    held: '0.00',
    currency: 'USD',
    topUpInstructions: expect.stringContaining('transfer'),
    transferReference: expect.stringMatching(/^WAL-\d{5}$/),
    credit: { limit: '200.00', used: '0.00', left: '200.00' },
  });
  expect(second.transferReference).not.toBe(first.transferReference);
});

test('the history lists every movement of one’s own, newest first, in pages', async ({ carrier }) => {
  const [customer, staff] = [await carrier.customer({ wallet: '50' }), backOffice(carrier)];
  await carrier.customer({ wallet: '7' });
  const order = await carrier.book(customer, { paymentMethod: 'wallet' });
  await carrier.drive(await carrier.driver(), order);
  await staff.refund(order);
  await staff.debit(customer, '50.00');

  const first = await customer.call(paymentRoutes.history, { limit: 3 });
  const second = await customer.call(paymentRoutes.history, { limit: 3, cursor: first.next });
  const ofOrder = { amount: '20.80', orderId: order.id, orderNumber: order.number };
  expect([...first.items, ...second.items]).toMatchObject([
    { kind: 'debit', amount: '50.00', note: 'Payout', orderNumber: null },
    { kind: 'refund', note: 'Arrived thawed', ...ofOrder },
    { kind: 'capture', ...ofOrder },
    { kind: 'hold', ...ofOrder },
    { kind: 'credit', amount: '50.00' },
  ]);
  expect(second.next).toBeNull();
});

test('staff cannot debit held money, or refund what was not paid or is refunded', async ({ carrier }) => {
  const [customer, staff] = [await carrier.customer({ wallet: '30' }), backOffice(carrier)];
  const held = await carrier.book(customer, { paymentMethod: 'wallet' });
  await expect(staff.debit(customer, '9.21')).rejects.toThrow('Only $9.20 is available');
  await expect(staff.refund(held)).rejects.toThrow('no payment to refund');

  const paidInCash = await carrier.drive(await carrier.driver(), await carrier.book(customer));
  const refunds = await Promise.allSettled([staff.refund(paidInCash), staff.refund(paidInCash)]);
  expect(refunds.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '30.00', held: '20.80' });
});

test('the database refuses any change to the ledger but clearing a note', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '30' });
  const run = (statement) => sql.raw(statement).execute(carrier.db);
  for (const statement of [
    'update ledger_entries set amount = 31',
    "update ledger_entries set kind = 'refund', note = null",
    "update ledger_entries set note = 'Another transfer'",
    'delete from ledger_entries',
    'truncate ledger_entries',
  ]) {
    await expect(run(statement)).rejects.toThrow('append-only');
  }
  await run('update ledger_entries set note = null');
  expect((await customer.call(paymentRoutes.history)).items).toMatchObject([{ amount: '30.00', note: null }]);
});
