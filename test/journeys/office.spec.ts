import { readFile } from 'node:fs/promises';
import {
  deletionRoutes,
  dispatchRoutes,
  MINUTE,
  paymentRoutes,
  supportRoutes,
  trackingRoutes,
  userRoutes,
} from '@frostlane/core';
import { COLD_STORE } from '../../server/test/support/carrier';
import { jobAt, timeIn } from '../../server/test/support/driving';
import { southOfPickup } from '../../server/test/support/on-the-road';
import { expect, test } from '../support/office';

const TEXT = `=1+1 O'Brien & Sons <b>bold</b> 100%_ مطعم النور Пекарня ${'W'.repeat(40)}`;

test('users’ text stays text on every page, in the CSV and in print', async ({ carrier, openOffice }) => {
  const customer = await carrier.customer({ name: TEXT, businessName: TEXT });
  const driver = await carrier.driver({ name: TEXT });
  const pickup = { ...COLD_STORE, label: TEXT, contactName: TEXT, note: TEXT };
  const booked = await carrier.book(customer, { pickup, description: TEXT, paymentMethod: 'invoice' });
  const { id } = await carrier.drive(driver, booked, 'at_dropoff');
  const at = timeIn(carrier);
  for (const valueC of [3, 9]) await driver.call(dispatchRoutes.addReading, { id, at, valueC });
  const signature = [
    [
      [60, 220],
      [200, 60],
      [320, 230],
      [540, 90],
    ],
  ];
  await driver.call(dispatchRoutes.stage, { id, at, status: 'delivered', recipientName: TEXT, signature });
  const ticket = await customer.call(supportRoutes.open, { subject: TEXT, message: TEXT, orderId: id });
  const desk = await openOffice(carrier.admin, { path: '/office/orders' });

  for (const [name, path] of Object.entries({
    order: `orders/${id}`,
    drivers: 'drivers',
    driver: `drivers/${driver.id}`,
    customers: 'customers',
    customer: `customers/${customer.id}?tab=orders`,
    tickets: 'tickets',
    ticket: `tickets/${ticket.id}`,
    money: 'money',
    staff: 'staff',
    orders: 'orders?q=100%25_',
  })) {
    await desk.goto(`/office/${path}`);
    await desk.sees(TEXT);
    await desk.look(name);
    await expect(desk.locator('b')).toHaveCount(0);
  }

  const [download] = await Promise.all([desk.waitForEvent('download'), desk.control('Export CSV').click()]);
  expect(download.suggestedFilename()).toMatch(/^Frostlane-orders-[\d-]+\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toContain(`"'${TEXT}"`);

  for (const path of [`orders/${id}/record`, `customers/${customer.id}/statement`]) {
    await desk.goto(`/office/${path}`);
    await expect(desk.frameLocator('iframe').getByText(TEXT, { exact: true }).first()).toBeVisible();
    await expect(desk.frameLocator('iframe').locator('b')).toHaveCount(0);
  }
  await desk
    .locator('iframe')
    .evaluate((sheet) => (sheet.contentWindow.print = () => (sheet.title = 'Printed')));
  await desk.control('Print').click();
  await expect(desk.getByTitle('Printed')).toBeVisible();
});

test('the board shows trouble as it happens, and staff clear it', async ({ carrier, openOffice }) => {
  const job = await jobAt(carrier, 'in_transit');
  const { number } = await job.view();
  const ping = (metres) =>
    job.driver.call(trackingRoutes.ping, { orderId: job.id, ...southOfPickup(metres), at: timeIn(carrier) });
  await ping(0);
  const desk = await openOffice(carrier.admin);
  const concerns = desk.getByRole('region', { name: 'Needs attention' }).getByRole('heading', { level: 3 });
  await expect(desk.control(`${number}, live`)).toBeVisible();

  carrier.clock.skip(4 * MINUTE);
  await job.read({ valueC: 9 });
  await expect(concerns).toHaveText(['Cargo too warm: 9.0 °C', /^No location for \d min$/]);
  await desk.control(`${number}, stale, flagged`).press('Enter');
  await desk.sees(/^Location last updated \d min ago$/);
  await desk.look('board');
  await ping(300);
  await expect(desk.control(`${number}, live, flagged`)).toBeVisible();
  await expect(concerns).toHaveText(['Cargo too warm: 9.0 °C']);

  await desk.control('Open order').first().click();
  await desk.begin('Mark handled');
  await desk.confirm('Mark handled');
  await desk.begin('Finish delivery', { 'Received by': 'Goods inwards' });
  await desk.control('Mark delivered').click();
  await desk.sees(/^Say whether the \$[\d.]+ in cash was collected$/);
  await desk.look('finish');
  await desk.getByRole('radio', { name: /^The driver collected/ }).check();
  await desk.confirm('Mark delivered');
  await desk.begin('Refund', { Reason: 'Arrived warm' });
  await desk.confirm(/^Refund \$/);
  await desk.sees('Refunded to wallet');
  await desk.section('Live board');
  await desk.sees('All clear');
  await expect(desk.getByRole('definition')).toHaveText(['0', '0', '1', '0 %']);
});

test('money is handled by keyboard, and a lost answer costs nothing', async ({ carrier, openOffice }) => {
  const { customer } = await jobAt(carrier, 'delivered', { paymentMethod: 'invoice' });
  await carrier.customer({ businessName: 'Another Shop' });
  for (let count = 0; count < 30; count++) await carrier.credit(customer, '1');
  const { transferReference } = await customer.call(paymentRoutes.wallet);
  const desk = await openOffice(carrier.admin, { path: '/office/customers' });
  const { keyboard } = desk;

  await expect(desk.rows('Customers')).toHaveCount(2);
  await keyboard.type(`/${transferReference.toLowerCase()}`);
  await expect(desk).toHaveURL(new RegExp(`q=${transferReference}$`, 'i'));
  await expect(desk.rows('Customers')).toHaveText([/Sample Bistro/]);
  for (const key of ['Tab', 'Enter']) await keyboard.press(key);
  await desk.control('Next page').press('Enter');
  await expect(desk.rows('Wallet movements')).toHaveText([/\+\$500\.00/]);

  await desk.control('Credit wallet').press('Enter');
  await keyboard.type('1,200\n');
  await desk.sees('Do you mean 1200 or 1.2? Type it that way');
  await keyboard.press('Escape');
  await desk.sees('Discard what you typed?');
  await desk.look('credit');
  await desk.field('Amount').fill('1200');
  await desk.route('**/credits', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await keyboard.press('Tab');
  await keyboard.type('Bank 4471\n');
  await desk.sees(/^We can’t reach Frostlane/);
  await keyboard.press('Enter');
  await desk.sees('The wallet was credited');
  await expect(desk.control('Credit wallet')).toBeFocused();
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '1730.00' });

  await desk.route('**/staff/orders?*', (route) => route.abort());
  await desk.section('Money');
  await desk.sees('That didn’t load');
  await desk.look('error');
  await desk.unroute('**/staff/orders?*');
  await desk.control('Retry').click();
  await desk.begin('Mark paid');
  await desk.confirm('Mark paid');
  await desk.sees('Nothing is owed');

  await desk.control('Deletion requests').click();
  await desk.sees('No deletion requests');
  await customer.call(deletionRoutes.request);
  await desk.getByText('Pay out $1,730.00').click();
  await desk.begin('Debit wallet', { Amount: '1730', Reason: 'Payout' });
  await desk.confirm('Debit');
  await desk.look('deleted');
  await desk.control('Back').click();
  await expect(desk.rows('Deletion requests')).toHaveText([/Nothing$/]);

  await desk.route('**/staff/money', (route) => route.abort(), { times: 1 });
  await carrier.credit(customer, '5');
  await desk.sees('This page couldn’t refresh.');
  await desk.control('Retry').click();
  await desk.sees('$5.00');
  await desk.context().setOffline(true);
  await desk.sees('Offline.');
  await desk.look('offline');
});

test('administrators manage staff and tariffs, and a removed member is out at once', async ({
  carrier,
  openOffice,
}) => {
  const email = 'night-desk@frostlane.test';
  const admin = await openOffice(carrier.admin, { path: '/office/staff' });
  const member = await openOffice(null, { path: '/office/tariffs' });
  async function signIn() {
    await member.field('Work e-mail').fill(email);
    await member.control('Send code').click();
    await member.sees('Enter your code');
    await member.field('Six-digit code').fill(carrier.mailbox.codeFor(email));
  }

  await signIn();
  await member.sees(/is not a staff account/);
  await member.look('sign-in');
  await admin.begin('Add staff', { 'Work e-mail': email });
  await admin.confirm('Add');
  await signIn();
  await member.sees('Only an administrator can change these.');
  await expect(member.control(/^Edit/)).toHaveCount(0);

  await admin.section('Tariffs');
  await admin.begin('Edit small van', { 'Price per km': '1,55' });
  await admin.confirm('Save');
  await admin.begin('Edit terms', { 'Driver’s share, %': '75' });
  await admin.confirm('Save');
  await admin.look('tariffs');
  await member.sees('+ $1.55 per km');
  await member.sees('75 %');

  await admin.section('Staff and log');
  await admin.control('Remove', admin.rows('Staff').filter({ hasText: email })).click();
  await admin.confirm('Remove');
  await member.sees(/^Your session has ended/);
  await expect(admin.rows('Staff')).toHaveCount(1);
  await admin.begin('Remove');
  await admin.control('Remove', admin.dialog).click();
  await admin.sees('This is the last administrator. Add another first');
  await admin.keyboard.press('Escape');
  await admin.control('Sign out').click();
  await admin.sees('Back office');
  await expect(admin.getByRole('alert')).toHaveCount(0);
});

test('staff suspend a driver, change a licence date, a credit limit and a role, and close a ticket', async ({
  carrier,
  openOffice,
}) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const { id } = await customer.call(supportRoutes.open, { subject: 'More credit', message: 'Please' });
  await carrier.server.signInStaff('night-desk@frostlane.test');
  const desk = await openOffice(carrier.admin, { path: `/office/drivers/${driver.id}` });
  /** A slip is refused beside its field, and the correction goes through. */
  async function correct(action, label, [slip, refusal, text]) {
    await desk.begin(action, { [label]: slip });
    await desk.field(label).press('Control+Enter');
    await expect(desk.field(label)).toHaveAccessibleDescription(refusal);
    await desk.field(label).fill(text);
    await desk.field(label).press('Control+Enter');
    await expect(desk.dialog).toBeHidden();
  }

  await correct('Change licence date', 'Licence expiry', ['', /^Pick the day/, '2061-12-31']);
  await desk.sees('31 Dec 2061');
  await correct('Suspend', 'Reason', ['  ', /reason/, 'The cooling unit failed']);
  await desk.sees('Suspended');
  expect((await driver.call(userRoutes.me)).driver).toMatchObject({
    licenceExpiry: '2061-12-31',
    suspended: true,
    online: false,
  });

  await desk.section('Tickets 1 waiting');
  await desk.control(/^More credit/).click();
  await desk.begin('Close ticket');
  await desk.confirm('Close ticket');
  await desk.sees('Closed');
  expect(await customer.call(supportRoutes.get, { id })).toMatchObject({ status: 'closed' });

  await desk.control('Sample Bistro').click();
  await correct('Change limit', 'Credit limit', ['-5', /^Enter an amount from 0/, ' $7 500,5 ']);
  await expect(desk.getByText('$7,500.50')).toHaveCount(2);
  await desk.begin('Change limit');
  await desk.keyboard.type('800\n');
  await desk.sees('$800.00');

  await desk.section('Staff and log');
  await correct('Add staff', 'Work e-mail', [
    'Night-Desk@frostlane.test',
    /already/,
    'relief@frostlane.test',
  ]);
  await desk.control('Change role', desk.rows('Staff').filter({ hasText: 'You' })).click();
  await desk.getByRole('radio', { name: /^Staff/ }).check();
  await desk.confirm('Save');
  await expect(desk.rows('Staff')).toHaveText([/YouStaff/, /Administrator/, /^relief.*Staff/]);
  await expect(desk.control('Add staff')).toBeHidden();
  await expect(desk.rows('Staff actions')).toContainText([
    'Set a credit limit$7,500.50',
    'Closed a ticket',
    'Suspended a driverThe cooling unit failed',
    'Changed a licence dateUntil 31 Dec 2061',
  ]);
});
