import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { OFFER_LASTS_MS, paymentRoutes, supportRoutes } from '@frostlane/core';
import { runningClock, startCarrier } from '../../server/test/support/carrier';
import { expect, test as base } from '../support/office';

const staffAdd = (email, DATABASE_URL) =>
  promisify(exec)(`npm run staff:add -- ${email}`, {
    cwd: new URL('../../', import.meta.url),
    env: { PATH: process.env.PATH, HOME: process.env.HOME, DATABASE_URL },
  });

const test = base.extend({
  carrier: async ({ region }, provide) => {
    const carrier = await startCarrier({ clock: runningClock(), geo: region, makeAdmin: staffAdd });
    await provide(carrier);
    await carrier.close();
  },
});

test('from an empty database, staff run a first day, and the phones show each step', async ({
  carrier,
  openOffice,
  openPhone,
}) => {
  const { email } = carrier.admin;
  const desk = await openOffice(null, { path: `/?email=${email}` });
  await expect(desk.field('Work e-mail')).toHaveValue(email);
  await desk.keyboard.press('Enter');
  await desk.sees(`We sent six digits to ${email}.`);
  await desk.keyboard.type(carrier.mailbox.codeFor(email));
  await desk.sees('All clear');
  await desk.look('board-empty');

  const [customer, driver] = [await carrier.customer(), await carrier.driver({ approved: false })];
  const [kitchen, cab] = await Promise.all([
    openPhone(customer),
    openPhone(driver, { gps: { paused: true } }),
  ]);

  await test.step('approve a driver', async () => {
    await cab.sees('We’re checking your vehicle');
    await desk.section('Drivers 1 waiting');
    await desk.control(/^Sample Driver/).click();
    await desk.begin('Approve', { 'Carries, kg': '750 kg' });
    await desk.confirm('Approve');
    await desk.sees('750 kg');
    await cab.sees('Ready to drive?');
  });

  await test.step('credit a wallet, with a double click', async () => {
    await kitchen.tap('Account');
    await kitchen.tap(/^Wallet/, 'button');
    await kitchen.sees('No movements yet');
    await desk.section('Customers');
    await desk.control(/^Sample Bistro/).click();
    await desk.begin('Credit wallet', { Amount: '120,50', 'Transfer reference': 'Bank 4471' });
    await desk.control('Credit').evaluate((button) => [button.click(), button.click()]);
    await desk.sees('The wallet was credited');
    await kitchen.sees('$120.50');
    await kitchen.tap('Back');
  });

  const order = await carrier.book(customer, { paymentMethod: 'wallet' });
  await test.step('assign an order that found no driver', async () => {
    await carrier.advance(OFFER_LASTS_MS);
    await kitchen.tap(/^Orders/, 'tab');
    await kitchen.sees('No driver found');
    await desk.section('Live board');
    await desk.begin('Assign driver');
    await desk.getByRole('radio', { name: /^Sample Driver/ }).check();
    await desk.confirm('Assign');
    await kitchen.sees('Driver assigned');
    await cab.tap(/^Active job/, 'tab');
    await cab.tap('Arrived at pickup');
    await kitchen.sees('At pickup');
    await carrier.drive(driver, order, 'in_transit');
    await kitchen.sees('In transit');
    await expect(desk.control(`${order.number}, live`)).toBeVisible();
  });

  await test.step('answer a ticket', async () => {
    await customer.call(supportRoutes.open, {
      subject: 'Please cancel',
      message: 'Our freezer broke',
      orderId: order.id,
    });
    await kitchen.tap(/^Support/, 'tab');
    await desk.section('Tickets 1 waiting');
    await desk.control(/^Please cancel/).click();
    await desk.field('Your reply').fill('We will turn the van round');
    await desk.keyboard.press('Control+Enter');
    await expect(desk.getByRole('log')).toContainText('We will turn the van round');
    await expect(desk.field('Your reply')).toHaveValue('');
    await kitchen.sees('Answered');
    await kitchen.sees(/We will turn the van round/);
  });

  await test.step('cancel an order in transit', async () => {
    await desk.control('Open order').click();
    await desk.begin('Cancel order', { Reason: 'The freezer broke' });
    await desk.confirm('Cancel order');
    await desk.sees('Hold released, nothing charged');
    await cab.sees('Job cancelled');
    await cab.sees(/Reason: The freezer broke/);
    await kitchen.tap(/^Orders/, 'tab');
    await kitchen.tap('1 Past');
    await kitchen.sees('Cancelled');
  });

  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '120.50', held: '0.00' });
  await desk.section('Staff and log');
  await expect(desk.rows('Staff actions')).toHaveText([
    /Cancelled an orderThe freezer broke/,
    /Answered a ticket/,
    /Assigned a driver/,
    /Credited a wallet\$120.50 · Bank 4471/,
    /Approved a vehicle’s limitsSmall van · 750 kg/,
  ]);
});
