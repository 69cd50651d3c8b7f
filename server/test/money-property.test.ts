import { dispatchRoutes, orderRoutes, paymentRoutes, staffMoneyRoutes } from '@frostlane/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { backOffice } from './support/back-office';
import { test } from './support/fixtures';

const cents = (money) => Number(money.replace('.', ''));
const total = (items, field) => items.reduce((sum, item) => sum + cents(item[field]), 0);

/** One customer and one driver, with a tally of the money that crossed the operator's door. */
async function openBooks(carrier) {
  const [customer, driver, staff] = [await carrier.customer(), await carrier.driver(), backOffice(carrier)];
  const books = { customer, orders: [], takenIn: 0 };
  const cashTaken = new Set();

  const actions = {
    async book({ paymentMethod, flag }) {
      const tempClass = flag ? 'frozen' : 'chilled';
      books.orders.push(await carrier.book(customer, { paymentMethod, tempClass }));
    },
    async credit({ amount }) {
      await carrier.credit(customer, amount);
      books.takenIn += cents(amount);
    },
    async debit({ amount }) {
      await staff.debit(customer, amount);
      books.takenIn -= cents(amount);
    },
    async drive({ flag: cashCollected }, { id, createdAt: at }) {
      const job = await carrier.drive(driver, { id }, 'at_dropoff');
      await driver.call(dispatchRoutes.stage, {
        id,
        at,
        status: 'delivered',
        recipientName: 'Dock',
        cashCollected,
      });
      if (job.status !== 'at_dropoff' || job.paymentMethod !== 'cash' || !cashCollected || cashTaken.has(id))
        return;
      cashTaken.add(id);
      books.takenIn += cents(job.priceQuote);
    },
    async markPaid(_, order) {
      await staff.markPaid(order);
      books.takenIn += cents(order.priceQuote);
    },
    pay: (_, { id }) => customer.call(paymentRoutes.pay, { id }),
    changeMethod: ({ paymentMethod }, { id }) => customer.call(paymentRoutes.pay, { id, paymentMethod }),
    cancel: (_, { id }) => customer.call(orderRoutes.cancel, { id }),
    deliverCancelled: (_, order) => staff.deliver(order),
    refund: (_, order) => staff.refund(order),
  };

  /** False if the server said no. Any other failure fails the test. */
  books.act = (step) =>
    actions[step.action](step, books.orders[step.pick % books.orders.length]).then(
      () => true,
      (error) => (error.status < 500 ? false : Promise.reject(error)),
    );
  return books;
}

async function expectBalanced({ customer, takenIn }) {
  const [wallet, { items: orders }, { items: entries }] = await Promise.all([
    customer.call(paymentRoutes.wallet),
    customer.call(orderRoutes.list, { limit: 100 }),
    customer.call(paymentRoutes.history, { limit: 100 }),
  ]);
  const inState = (wanted) => orders.filter(({ paymentStatus }) => paymentStatus === wanted);
  const posted = (...kinds) =>
    total(
      entries.filter(({ kind }) => kinds.includes(kind)),
      'amount',
    );
  const [available, held] = [cents(wallet.available), cents(wallet.held)];

  expect(available + held + total(inState('paid'), 'priceQuote')).toBe(takenIn);
  expect(held).toBe(total(inState('authorized'), 'priceQuote'));
  expect(held).toBe(posted('hold') - posted('capture', 'release'));
  expect(available).toBe(posted('credit', 'release', 'refund') - posted('hold', 'debit'));
  expect(inState('authorized').filter(({ finishedAt }) => finishedAt)).toEqual([]);
  expect(inState('paid').filter(({ status }) => status !== 'delivered')).toEqual([]);
}

const ACTIONS = [
  'book',
  'credit',
  'debit',
  'drive',
  'markPaid',
  'pay',
  'changeMethod',
  'cancel',
  'deliverCancelled',
  'refund',
];
// These two make several calls or depend on the driver, so the tally could not follow them in a race.
const RACERS = ACTIONS.filter((action) => action !== 'drive' && action !== 'deliverCancelled');

const stepOf = (...actions) =>
  fc.record({
    action: fc.constantFrom(...actions),
    pick: fc.nat(5),
    flag: fc.boolean(),
    paymentMethod: fc.constantFrom('wallet', 'cash', 'invoice'),
    amount: fc.integer({ min: 1, max: 9000 }).map((amount) => (amount / 100).toFixed(2)),
  });
const opening = fc.tuple(stepOf('credit'), stepOf('book'), stepOf('book'));
const race = fc.tuple(stepOf(...ACTIONS, 'drive', 'drive', 'drive'), stepOf(...RACERS));

test('no sequence of actions, two at a time, makes or loses money', async ({ carrier }) => {
  const succeeded = new Set();
  const property = fc.asyncProperty(
    opening,
    fc.array(race, { minLength: 10, maxLength: 12 }),
    async (first, races) => {
      const books = await openBooks(carrier);
      for (const step of first) await books.act(step);
      for (const steps of races) {
        await Promise.all(steps.map(async (step) => (await books.act(step)) && succeeded.add(step.action)));
        await expectBalanced(books);
      }
    },
  );
  await fc.assert(property, { numRuns: 12, unbiased: true, endOnFailure: true });
  const wallets = await carrier.db.selectFrom('wallets').selectAll().execute();
  const shown = await carrier.admin.call(staffMoneyRoutes.totals);
  for (const balance of ['available', 'held']) expect(cents(shown[balance])).toBe(total(wallets, balance));
  // Who wins a race varies, so this asks only that the run was not all refusals.
  expect(succeeded.size).toBeGreaterThanOrEqual(ACTIONS.length - 2);
});
