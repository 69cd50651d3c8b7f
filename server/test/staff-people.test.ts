import {
  DAY,
  deletionRoutes,
  dispatchRoutes,
  HOUR,
  orderRoutes,
  staffCustomerRoutes,
  staffDriverRoutes,
  staffMemberRoutes,
  staffMoneyRoutes,
  staffOrderRoutes,
  subtractMoney,
} from '@frostlane/core';
import { expect } from 'vitest';
import { jobAt, noticesOf, outcome, timeIn } from './support/driving';
import { test } from './support/fixtures';
import { allPages } from './support/pages';

const idsIn = async ({ admin }, route, filter) => (await allPages(admin, route, filter)).map(({ id }) => id);

test('staff suspend and reinstate a driver, correct a licence, and read earnings', async ({ carrier }) => {
  const { admin } = carrier;
  const { id: orderId, customer, driver } = await jobAt(carrier, 'delivered');
  const { id } = driver;
  const newcomer = await carrier.driver({ approved: false, plate: 'NEW 77' });
  const listed = (filter) => idsIn(carrier, staffDriverRoutes.list, filter);
  const checkedEarlier = { id: newcomer.id, plate: 'OLD 11' };
  expect(await outcome(admin.call(staffDriverRoutes.approve, checkedEarlier))).toBe('vehicle_changed');
  expect(await listed({ list: 'to_approve' })).toEqual([newcomer.id]);
  expect(await listed({ q: 'new-77' })).toEqual([newcomer.id]);
  expect(await listed({ list: 'online' })).toEqual([id]);

  const upcoming = await carrier.book(customer, { scheduledAt: timeIn(carrier, 5 * HOUR) });
  await carrier.drive(driver, upcoming, 'assigned');
  await admin.call(staffDriverRoutes.suspend, { id, reason: 'Insurance lapsed' });
  const goOnline = () => outcome(driver.call(dispatchRoutes.setOnline, { online: true }));
  expect(await goOnline()).toBe('suspended');
  expect(await listed({ list: 'suspended' })).toEqual([id]);
  expect((await noticesOf(driver, 'account'))[0].body).toBe('Insurance lapsed');
  expect(await customer.call(orderRoutes.get, { id: upcoming.id })).toMatchObject({ status: 'requested' });

  await admin.call(staffDriverRoutes.reinstate, { id });
  expect(await goOnline()).toBe('ok');
  await admin.call(staffDriverRoutes.setLicence, { id, licenceExpiry: '2047-03-04' });
  expect(await listed({ list: 'licence' })).toEqual([id]);
  expect(await admin.call(staffDriverRoutes.get, { id })).toMatchObject({
    driver: { online: false, licenceExpiry: '2047-03-04', vehicleType: 'small_van', minTempC: 0 },
  });

  await driver.call(deletionRoutes.request);
  const { driverFee, priceQuote } = await admin.call(staffOrderRoutes.get, { id: orderId });
  expect(await admin.call(staffDriverRoutes.get, { id })).toMatchObject({
    name: 'Sample Driver',
    driver: null,
  });
  expect(
    await admin.call(staffDriverRoutes.earnings, { id, from: '2047-03-01', to: '2047-03-31' }),
  ).toMatchObject({
    jobs: 1,
    fees: driverFee,
    cashCollected: priceQuote,
  });
});

test('a credit sent twice at once is made and logged once', async ({ carrier }) => {
  const { id } = await carrier.customer();
  const credit = () =>
    carrier.admin.call(staffCustomerRoutes.credit, { id, amount: '1.200,50', reference: 'T-1' }, 'key');
  expect(await Promise.all([credit(), credit()])).toEqual(
    Array(2).fill({ available: '1200.50', held: '0.00' }),
  );
  expect(await allPages(carrier.admin, staffMemberRoutes.log)).toMatchObject([
    { action: 'Credited a wallet', user: { id }, details: { amount: '1200.50', reference: 'T-1' } },
  ]);
});

test('staff set credit limits, and settle up with a customer who is leaving', async ({ carrier }) => {
  const { admin } = carrier;
  const { id: orderId, customer, view } = await jobAt(carrier, 'delivered', { paymentMethod: 'invoice' });
  const { id } = customer;
  const account = () => admin.call(staffCustomerRoutes.get, { id });
  const unpaid = { count: 1, total: (await view()).priceQuote };
  await carrier.customer({ wallet: '20' });
  for (const q of [(await account()).transferReference.toLowerCase(), customer.email]) {
    expect(await idsIn(carrier, staffCustomerRoutes.list, { q })).toEqual([id]);
  }

  await admin.call(staffCustomerRoutes.setCreditLimit, { id, creditLimit: '0' });
  expect(await outcome(carrier.book(customer, { paymentMethod: 'invoice' }))).toBe('over_credit_limit');
  await admin.call(staffCustomerRoutes.resetCreditLimit, { id });
  expect(await account()).toMatchObject({ ownCreditLimit: null, credit: { limit: '200.00' } });
  expect(await admin.call(staffMoneyRoutes.totals)).toEqual({ available: '520.00', held: '0.00', unpaid });

  await customer.call(deletionRoutes.request);
  const leaving = () => allPages(admin, staffMoneyRoutes.deletions);
  expect(await leaving()).toMatchObject([
    { id, available: '500.00', unpaid, erasesAt: timeIn(carrier, 29 * DAY) },
  ]);
  const debit = (amount) => admin.call(staffCustomerRoutes.debit, { id, amount, reason: 'Payout' });
  await expect(debit('500.01')).rejects.toThrow('Only $500.00 is available');
  await debit('500');
  await admin.call(staffOrderRoutes.markPaid, { id: orderId });
  expect(await leaving()).toMatchObject([{ available: '0.00', unpaid: { count: 0, total: '0.00' } }]);
  expect(await allPages(admin, staffMoneyRoutes.movements, { customerId: id })).toMatchObject([
    { kind: 'debit', customer: { id } },
    { kind: 'credit' },
  ]);
  await carrier.advance(30 * DAY);
  expect(await leaving()).toEqual([]);
});

test("a statement holds one month in the operator's zone, adds up, and keeps text as text", async ({
  carrier,
}) => {
  const customer = await carrier.customer({ wallet: '100', businessName: "O'Brien & Sons <b>" });
  const driver = await carrier.driver();
  const deliver = async (changes) => carrier.drive(driver, await carrier.book(customer, changes));
  await carrier.advance(Date.parse('2047-03-31T23:30-03:00') - carrier.clock.now());
  const march = await deliver({ paymentMethod: 'invoice' });
  await carrier.advance(HOUR);
  const april = await deliver({ paymentMethod: 'wallet', reference: '<script>1</script>' });
  await carrier.book(customer, { paymentMethod: 'wallet' });
  await carrier.advance(31 * DAY);
  await carrier.credit(customer, '7');

  const { html } = await carrier.admin.call(staffCustomerRoutes.statement, {
    id: customer.id,
    month: '2047-04',
  });
  const text = html.split('<body>')[1].replace(/(<[^>]*>)+/g, ' ');
  expect(text).toContain(april.number);
  expect(text).not.toContain(march.number);
  expect(text).toContain(`Unpaid from earlier months $${march.priceQuote} Unpaid from this month $0.00`);
  expect(text).toContain('Opening balance $100.00');
  expect(text).toContain(`with money on hold $${subtractMoney('100', april.priceQuote)}`);
  expect(text).toContain('O&#x27;Brien &amp; Sons &lt;b&gt;');
  expect(text).toContain('&lt;script&gt;1&lt;/script&gt;');
});
