import { userRoutes } from '@frostlane/core';
import { addSampleWeek, openDesk } from '@frostlane/dev-server';
import { collectErrors } from '../support/errors';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use({ ...BARE_MAPS, viewport: { width: 1536, height: 920 } });

test('the workbench signs test logins in, names the vehicle to use, and stands in for staff', async ({
  carrier,
  region,
  page,
}) => {
  const { databaseUrl, mailbox, server } = carrier;
  const countOrders = async () => (await carrier.db.selectFrom('orders').select('id').execute()).length;
  await addSampleWeek({ databaseUrl, mailbox, geo: region });
  const sampleOrders = await countOrders();
  await addSampleWeek({ databaseUrl, mailbox, geo: region });
  expect(await countOrders()).toBe(sampleOrders);

  const applicant = await carrier.driver({ approved: false });
  const desk = await openDesk(server, mailbox);
  const errors = [];
  collectErrors(page, errors);
  await page.goto(`${process.env.APP_URL}?desk=${desk.url}`);
  const customer = page.frameLocator('[title="Customer’s phone"]');
  const driver = page.frameLocator('[title="Driver’s phone"]');
  const click = (where, name) => where.getByRole('button', { name }).first().click();

  await click(page, /^Sample Bistro/);
  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText('is your Frostlane code');
  await click(customer, /^Book again/);
  await click(customer, /^Confirm · /);
  await expect(page.getByText('needs the “Small van” login')).toBeVisible();
  await click(page, 'Use it');
  await click(driver, 'Accept');
  await expect(customer.getByText('Sample Van Driver', { exact: true })).toBeVisible();

  await page.getByRole('switch', { name: 'Deny permission' }).click();
  await expect(driver.getByRole('button', { name: 'Settings' })).toBeVisible();
  await page.getByRole('switch', { name: 'Driver’s phone is connected' }).click();
  await expect(driver.getByText('Offline', { exact: true }).last()).toBeVisible();

  await click(page, 'Approve');
  await expect.poll(async () => (await applicant.call(userRoutes.me)).driver.approved).toBe(true);
  const credits = () =>
    carrier.db.selectFrom('ledgerEntries').select('amount').where('kind', '=', 'credit').execute();
  await click(page, 'Credit $100');
  await expect.poll(credits).toContainEqual({ amount: '100.00' });

  await desk.close();
  expect(errors).toEqual([]);
});
