import { authRoutes, userRoutes } from '@frostlane/core';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

test('a new customer signs in by e-mail and sets up a profile', async ({ carrier, openPhone }) => {
  const phone = await openPhone();
  await phone.sees('Welcome');
  await phone.look('sign-in');

  await phone.enter('Phone or e-mail', '12345');
  await phone.tap('Send code');
  await phone.sees(/^Enter a phone number like \+598/);
  await phone.look('sign-in-error');

  await phone.enter('Phone or e-mail', ' Buyer@Example.COM ');
  await phone.tap('Send code');
  await phone.sees('We sent six digits to buyer@example.com.');
  const code = carrier.mailbox.codeFor('buyer@example.com');
  await phone.enter('Six-digit code', code === '000000' ? '000001' : '000000');
  await phone.sees(/That code is not right/);
  await phone.look('code-wrong');
  await phone.enter('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)} `);

  await phone.sees('How will you use Frostlane?');
  await phone.look('role');
  await phone.tap(/I send cold goods/);
  await phone.tap('Save and continue');
  await phone.sees('Enter your name');
  await phone.enter('Your name', 'Sample Buyer');
  await phone.enter('Business name (optional)', "O'Brien & Sons <b>");
  await phone.tap('Supermarket');
  await phone.look('profile-customer');
  await phone.enter('Phone', '099 123 456');
  await phone.tap('Save and continue');

  await phone.tap('Orders');
  await phone.sees('No orders yet');
  await phone.look('orders-empty');
  const { call } = await carrier.server.signIn('buyer@example.com');
  expect(await call(userRoutes.me)).toMatchObject({
    phone: '+59899123456',
    businessName: "O'Brien & Sons <b>",
    businessType: 'supermarket',
  });
});

test('a new driver signs in by text, and the licence day is the day picked in any zone', async ({
  carrier,
  openPhone,
}) => {
  const phone = await openPhone(null, {
    timezoneId: 'Pacific/Auckland',
    prepare: (page) => page.clock.install(),
  });
  carrier.mailbox.down = true;
  await phone.enter('Phone or e-mail', '(+598) 99-123-456');
  await phone.tap('Send code');
  await phone.sees(/We couldn’t send your code/);
  carrier.mailbox.down = false;
  await phone.tap('Send code');

  await expect(phone.control(/^New code in \d+ s$/)).toBeDisabled();
  await phone.clock.fastForward(30_000);
  await phone.tap('Send a new code');
  await phone.sees(/^New code in/);
  await phone.enter('Six-digit code', carrier.mailbox.codeFor('+59899123456'));

  await phone.tap(/I drive/);
  await expect(phone.field('Phone')).toHaveValue('+598 99 123 456');
  await phone.enter('Your name', 'Sample Driver');
  await phone.enter('Vehicle plate', 'stp-4821');
  await phone.tap('Small van');
  await phone.tap(/^Licence expiry/);
  await phone.enter('Date', '2055-03-01');
  await phone.tap('Done');
  await phone.sees('1 Mar 2055');
  await phone.look('profile-driver');
  await phone.tap('Save and continue');

  await expect(phone.control('Account')).toBeVisible();
  const saved = await carrier.db
    .selectFrom(['drivers', 'vehicles'])
    .select(['plate', 'licenceExpiry'])
    .execute();
  expect(saved).toEqual([{ plate: 'STP 4821', licenceExpiry: '2055-03-01' }]);
});

test('a session that the server has ended signs out, and leaves nothing behind', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  const order = await carrier.book(customer);
  const phone = await openPhone(customer);
  const stored = () => phone.evaluate(() => JSON.stringify(localStorage));
  await phone.tap('Orders');
  await expect.poll(stored).toContain(order.number);

  phone.link.set('cut');
  await phone.reload();
  await phone.tap('Orders');
  await phone.sees('Offline');
  await phone.sees(new RegExp(order.number));
  await phone.look('orders-offline');

  await customer.call(authRoutes.signOut);
  phone.link.set('up');
  await phone.sees('Welcome');
  expect(await stored()).not.toMatch(new RegExp(`${order.number}|${customer.token}`));
});

test('signing out offline drops the token, and ends its session on reconnecting', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  const phone = await openPhone(customer);
  const refusal = () => customer.call(userRoutes.me).catch(({ status }) => status);
  await phone.tap('Account');
  phone.link.set('cut');
  await phone.tap('Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.sees('Welcome');
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain(customer.token);

  await phone.reload();
  await phone.sees('Welcome');
  expect(await refusal()).not.toBe(401);
  phone.link.set('up');
  await expect.poll(refusal).toBe(401);
});
