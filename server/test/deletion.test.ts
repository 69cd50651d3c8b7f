import {
  DAY,
  deletionRoutes,
  dispatchRoutes,
  notificationRoutes,
  orderRoutes,
  paymentRoutes,
  staffTicketRoutes,
  supportRoutes,
  userRoutes,
} from '@frostlane/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from './support/fixtures';

test('an order that is not finished blocks both its customer and its driver, and is named', async ({
  carrier,
}) => {
  const parties = [await carrier.customer(), await carrier.driver()];
  const [customer, driver] = parties;
  const scheduledAt = new Date(carrier.clock.now().getTime() + DAY).toISOString();
  const { id, number } = await carrier.book(customer, { scheduledAt });
  await driver.call(dispatchRoutes.accept, { id });

  for (const { call } of parties) {
    expect(await call(deletionRoutes.looseEnds)).toMatchObject({ blockingOrder: { id, number } });
    await expect(call(deletionRoutes.request)).rejects.toMatchObject({
      status: 409,
      message: expect.stringContaining(number),
      details: { orderId: id, orderNumber: number },
    });
  }
  await customer.call(orderRoutes.cancel, { id });
  for (const { call } of parties)
    expect(await call(deletionRoutes.request)).toHaveProperty('deletionRequestedAt');
});

test('the confirmation learns of the wallet balance and the open invoices', async ({ carrier }) => {
  const [customer, driver] = [await carrier.customer({ wallet: '12.50' }), await carrier.driver()];
  for (const paymentMethod of ['invoice', 'invoice', 'cash']) {
    await carrier.drive(driver, await carrier.book(customer, { paymentMethod }));
  }
  expect(await customer.call(deletionRoutes.looseEnds)).toEqual({
    blockingOrder: null,
    walletBalance: '12.50',
    openInvoices: { count: 2, total: '41.60' },
    currency: 'USD',
  });
  expect(await driver.call(deletionRoutes.looseEnds)).toMatchObject({
    openInvoices: { count: 0, total: '0.00' },
  });
});

test('deleting signs out every phone, and the address makes a new account that erasure spares', async ({
  carrier,
}) => {
  const customer = await carrier.customer({ wallet: '50.00' });
  const ticket = await customer.call(supportRoutes.open, { subject: 'Payout', message: 'Where is it?' });
  const tablet = await carrier.server.signIn(customer.email);
  const socket = await carrier.listen(tablet);

  await customer.call(deletionRoutes.request);
  await expect.poll(() => socket.connected).toBe(false);
  for (const { call } of [customer, tablet])
    await expect(call(userRoutes.me)).rejects.toMatchObject({ status: 401 });
  await expect(
    carrier.admin.call(staffTicketRoutes.reply, { id: ticket.id, message: 'Sent' }),
  ).rejects.toMatchObject({
    code: 'account_deleted',
  });

  const { id, call } = await carrier.server.signIn(customer.email);
  expect(id).not.toBe(customer.id);
  const fresh = await call(userRoutes.saveProfile, {
    role: 'customer',
    name: 'Back again',
    phone: '+59894555010',
  });
  expect(await call(paymentRoutes.wallet)).toMatchObject({ available: '0.00' });
  for (const list of [supportRoutes.list, notificationRoutes.list])
    expect((await call(list)).items).toEqual([]);
  await carrier.advance(30 * DAY);
  expect(await call(userRoutes.me)).toEqual(fresh);
});

test("a deleted driver's plate is free at once", async ({ carrier }) => {
  const leaver = await carrier.driver({ plate: 'STP 4821' });
  await leaver.call(deletionRoutes.request);
  const buyer = await carrier.driver({ plate: 'STP 4821' });
  expect((await buyer.call(userRoutes.me)).driver).toMatchObject({ online: true });
});

test('an account with no role yet can be deleted, and a staff account cannot', async ({ carrier }) => {
  const { call } = await carrier.server.signIn('new@frostlane.test');
  expect(await call(deletionRoutes.request)).toHaveProperty('deletionRequestedAt');
  await expect(carrier.admin.call(deletionRoutes.request)).rejects.toMatchObject({ status: 403 });
});

/** Stalls the first call just short of its commit until the second is waiting too. Gives each one's status. */
async function overlap({ db }, calls) {
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const outcomes = [];
  await db.transaction().execute(async (stall) => {
    await sql`lock table status_events, sessions in share mode`.execute(stall);
    for (const call of calls) {
      outcomes.push(
        call().then(
          () => 200,
          ({ status }) => status,
        ),
      );
      await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

test.for([
  ['book', 'leave', [200, 409]],
  ['leave', 'book', [200, 401]],
  ['leave', 'leave', [200, 401]],
  ['accept', 'quit', [200, 409]],
  ['quit', 'accept', [200, 404]],
])('when %s and %s overlap, the first wins', async ([first, second, statuses], { carrier }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const booking = await carrier.booking(customer);
  const { id } = await carrier.book(await carrier.customer());
  const calls = {
    book: () => customer.call(orderRoutes.book, booking),
    leave: () => customer.call(deletionRoutes.request),
    accept: () => driver.call(dispatchRoutes.accept, { id }),
    quit: () => driver.call(deletionRoutes.request),
  };
  expect(await overlap(carrier, [calls[first], calls[second]])).toEqual(statuses);
});
