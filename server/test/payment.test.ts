import { describePayment, dispatchRoutes, HOUR, orderRoutes, paymentRoutes, SECOND } from '@frostlane/core';
import { describe, expect } from 'vitest';
import { backOffice } from './support/back-office';
import { test } from './support/fixtures';

// Every order here costs 20.80.
const WALLET = { paymentMethod: 'wallet' };
const INVOICE = { paymentMethod: 'invoice' };

const pay = (customer, { id }, paymentMethod) => customer.call(paymentRoutes.pay, { id, paymentMethod });
const wallet = (customer) => customer.call(paymentRoutes.wallet);
const reload = (customer, { id }) => customer.call(orderRoutes.get, { id });
const offered = async (driver) => (await driver.call(dispatchRoutes.offers)).items.map(({ id }) => id);
const outcomes = async (calls, name) =>
  (await Promise.allSettled(calls)).map(({ value, reason }) => value?.[name] ?? reason.code).sort();

describe('a refused wallet', () => {
  test('keeps the order from drivers until a retry succeeds', async ({ carrier }) => {
    const [customer, driver] = [await carrier.customer({ wallet: '20.79' }), await carrier.driver()];
    const socket = await carrier.listen(customer);
    const order = await carrier.book(customer, WALLET);

    expect(await pay(customer, order)).toMatchObject({
      paymentStatus: 'failed',
      message: expect.stringContaining('$0.01 short'),
      order: { status: 'requested', paymentStatus: 'unpaid' },
    });
    expect(await offered(driver)).toEqual([]);
    await expect(carrier.drive(driver, order, 'assigned')).rejects.toThrow();

    await carrier.credit(customer, '0.01');
    expect(await pay(customer, order)).toMatchObject({ paymentStatus: 'authorized', message: null });
    expect(await wallet(customer)).toMatchObject({ available: '0.00', held: '20.80' });
    expect(await offered(driver)).toEqual([order.id]);
    await expect.poll(() => socket.heard('changed')).toContainEqual({ record: 'order', id: order.id });
  });

  test('can be changed to cash, or to an invoice within the credit limit', async ({ carrier }) => {
    const [customer, driver] = [await carrier.customer(), await carrier.driver()];
    await backOffice(carrier).setCreditLimit(customer, '20.80');
    const [first, second] = [await carrier.book(customer, WALLET), await carrier.book(customer, WALLET)];

    expect((await pay(customer, first, 'invoice')).order).toMatchObject(INVOICE);
    await expect(pay(customer, second, 'invoice')).rejects.toMatchObject({ code: 'over_credit_limit' });
    expect(await offered(driver)).toEqual([first.id]);

    expect(describePayment((await pay(customer, second, 'cash')).order)).toBe('Pay the driver at delivery');
    expect(await offered(driver)).toHaveLength(2);
  });

  test('is cancelled an hour after its pickup time, unless it was covered', async ({ carrier }) => {
    const customer = await carrier.customer();
    const later = { ...WALLET, scheduledAt: '2047-03-05T15:00:00Z' };
    const [left, covered] = [await carrier.book(customer, later), await carrier.book(customer, later)];

    await carrier.advance(4 * HOUR - SECOND);
    expect(await reload(customer, left)).toMatchObject({ status: 'requested' });
    await pay(customer, covered, 'cash');

    await carrier.advance(SECOND);
    expect((await reload(customer, left)).events.at(-1)).toMatchObject({
      status: 'cancelled',
      byUserId: null,
      note: expect.stringContaining('unpaid an hour after'),
    });
    expect(await reload(customer, covered)).toMatchObject({ status: 'requested' });
  });
});

describe.for(['cash', 'invoice'])('an order paid by %s', (paymentMethod) => {
  test('switches to the wallet before a driver accepts, and stays as it was if refused', async ({
    carrier,
  }) => {
    const [customer, driver] = [await carrier.customer(), await carrier.driver()];
    const order = await carrier.book(customer, { paymentMethod });
    expect(await pay(customer, order)).toMatchObject({ paymentStatus: 'failed', order: { paymentMethod } });
    expect(await offered(driver)).toEqual([order.id]);

    await carrier.credit(customer, '30');
    expect(await pay(customer, order)).toMatchObject({ paymentStatus: 'authorized', order: WALLET });
    expect(await wallet(customer)).toMatchObject({ available: '9.20', credit: { used: '0.00' } });
  });

  test('is not payable during the job, and is settled once after it', async ({ carrier }) => {
    const [customer, driver] = [await carrier.customer({ wallet: '100' }), await carrier.driver()];
    const order = await carrier.book(customer, { paymentMethod });
    await carrier.drive(driver, order, 'at_dropoff');
    await expect(pay(customer, order)).rejects.toMatchObject({ code: 'method_fixed' });

    const delivery = { status: 'delivered', recipientName: 'Dock office', cashCollected: false };
    await driver.call(dispatchRoutes.stage, { id: order.id, at: order.createdAt, ...delivery });
    await expect(pay(customer, order, 'cash')).rejects.toMatchObject({ code: 'method_fixed' });

    const twice = [pay(customer, order), pay(customer, order)];
    expect(await outcomes(twice, 'paymentStatus')).toEqual(['nothing_to_pay', 'paid']);
    expect(await wallet(customer)).toMatchObject({ available: '79.20', held: '0.00' });
    expect(describePayment(await reload(customer, order))).toBe('Paid from wallet');
  });
});

test('nothing is taken for an order that is held, paid, cancelled or someone else’s', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100' });
  const held = await carrier.book(customer, WALLET);
  const paid = await carrier.drive(await carrier.driver(), await carrier.book(customer));
  const cancelled = await backOffice(carrier).cancel(await carrier.book(customer));
  for (const order of [held, paid, cancelled]) {
    await expect(pay(customer, order)).rejects.toMatchObject({ code: 'nothing_to_pay' });
  }
  const foreign = await carrier.book(await carrier.customer());
  await expect(pay(customer, foreign)).rejects.toMatchObject({ status: 404 });
  expect(await wallet(customer)).toMatchObject({ available: '79.20', held: '20.80' });
});

test('orders confirmed at once never overdraw one balance', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '30' });
  const booking = await carrier.booking(customer, WALLET);
  const atOnce = [1, 2, 3].map(() => customer.call(orderRoutes.book, booking));
  expect(await outcomes(atOnce, 'paymentStatus')).toEqual(['authorized', 'unpaid', 'unpaid']);
  expect(await wallet(customer)).toMatchObject({ available: '9.20', held: '20.80' });
});

test('cancelling an assigned order releases its hold once, however often it is sent', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '30' });
  const { id } = await carrier.drive(
    await carrier.driver(),
    await carrier.book(customer, WALLET),
    'assigned',
  );
  const answers = await Promise.all([1, 2].map(() => customer.call(orderRoutes.cancel, { id })));
  for (const order of answers) {
    expect(order.events.map(({ status }) => status)).toEqual(['requested', 'assigned', 'cancelled']);
    expect([order.paymentStatus, describePayment(order)]).toEqual([
      'unpaid',
      'Hold released, nothing charged',
    ]);
  }
  expect(await wallet(customer)).toMatchObject({ available: '30.00', held: '0.00' });
});

test('a cancellation turned into a delivery is charged, or left due if the wallet is short', async ({
  carrier,
}) => {
  const [customer, staff] = [await carrier.customer({ wallet: '30' }), backOffice(carrier)];
  const first = await staff.cancel(await carrier.book(customer, WALLET));
  const second = await staff.cancel(await carrier.book(customer, WALLET));

  expect(describePayment(await staff.deliver(first))).toBe('Paid from wallet');
  expect(describePayment(await staff.deliver(second))).toBe('Payment due');
  expect(await wallet(customer)).toMatchObject({ available: '9.20', held: '0.00' });

  await carrier.credit(customer, '11.60');
  expect(await pay(customer, second)).toMatchObject({ paymentStatus: 'paid' });
  expect(await wallet(customer)).toMatchObject({ available: '0.00', held: '0.00' });
});

describe('an invoice', () => {
  test('is for businesses only', async ({ carrier }) => {
    const refusal = { status: 400, fields: { paymentMethod: expect.stringContaining('businesses') } };
    for (const profile of [{ businessType: 'individual' }, { businessName: '' }]) {
      const customer = await carrier.customer(profile);
      await expect(carrier.book(customer, INVOICE)).rejects.toMatchObject(refusal);
      expect(await customer.call(orderRoutes.counts)).toEqual({ current: 0, past: 0 });
      await expect(pay(customer, await carrier.book(customer, WALLET), 'invoice')).rejects.toMatchObject(
        refusal,
      );
    }
  });

  test('stays within the credit limit when orders are confirmed at once', async ({ carrier }) => {
    const [customer, staff] = [await carrier.customer(), backOffice(carrier)];
    await staff.setCreditLimit(customer, '50.00');
    const booking = await carrier.booking(customer, INVOICE);
    const atOnce = Array.from({ length: 6 }, () => customer.call(orderRoutes.book, booking));
    expect(await outcomes(atOnce, 'status')).toEqual([
      ...Array(4).fill('over_credit_limit'),
      'requested',
      'requested',
    ]);
    expect((await wallet(customer)).credit).toEqual({ limit: '50.00', used: '41.60', left: '8.40' });

    await staff.setCreditLimit(customer, '10.00');
    expect((await wallet(customer)).credit).toEqual({ limit: '10.00', used: '41.60', left: '0.00' });
  });

  test('stays within the credit limit when refused orders are changed to it at once', async ({ carrier }) => {
    const customer = await carrier.customer();
    await backOffice(carrier).setCreditLimit(customer, '30.00');
    const refused = await Promise.all([1, 2, 3, 4].map(() => carrier.book(customer, WALLET)));
    await Promise.allSettled(refused.map((order) => pay(customer, order, 'invoice')));
    expect((await wallet(customer)).credit.used).toBe('20.80');
  });

  test('opens on delivery, and frees its credit when it is paid or cancelled', async ({ carrier }) => {
    const [customer, staff] = [await carrier.customer(), backOffice(carrier)];
    const open = async () => (await customer.call(paymentRoutes.openInvoices)).items.map(({ id }) => id);
    const [delivered, waiting] = [
      await carrier.book(customer, INVOICE),
      await carrier.book(customer, INVOICE),
    ];
    await carrier.drive(await carrier.driver(), delivered);
    expect(await open()).toEqual([delivered.id]);
    await expect(staff.markPaid(waiting)).rejects.toThrow('no open invoice');

    expect(describePayment(await staff.markPaid(delivered))).toBe('Invoice paid');
    await expect(staff.markPaid(delivered)).rejects.toThrow('no open invoice');
    await staff.cancel(waiting);
    expect(await open()).toEqual([]);
    expect(await wallet(customer)).toMatchObject({ available: '0.00', credit: { left: '200.00' } });
  });
});
