import { userRoutes } from '@frostlane/core';
import { jobAt } from '../../server/test/support/driving';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

const stored = (phone) => phone.evaluate(() => JSON.stringify(localStorage));

async function deleteAccount(phone, { db }, { id, token }) {
  await phone.tap('Delete my account');
  await phone.tap('Delete for good');
  await phone.sees('Welcome');
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  expect(user.deletionRequestedAt).toBeInstanceOf(Date);
  expect(await stored(phone)).not.toMatch(new RegExp(`${id}|${token}|Sample|Dock office`));
}

test('acceptance check 12: a customer with no active order deletes their account', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer({ wallet: '120.00' });
  const owed = await carrier.book(customer, { paymentMethod: 'invoice' });
  await carrier.drive(await carrier.driver(), owed);
  const phone = await openPhone(customer);
  await phone.tap(/^Book again/);
  await expect.poll(() => stored(phone)).toContain(`booking/${customer.id}`);

  await phone.tap('Account');
  await phone.tap('Delete account');
  await phone.sees('$120.00 is still in your wallet');
  await phone.sees(`You owe $${owed.priceQuote} for 1 delivery`);
  await phone.look('deletion');
  await phone.tap('Delete my account');
  const bookedElsewhere = await carrier.book(customer);
  await phone.tap('Delete for good');
  const question = phone.getByRole('dialog');
  await expect(question).toContainText(`${bookedElsewhere.number} is still active`);
  await phone.look('deletion-refused');

  await question.getByRole('button', { name: 'Open order' }).click();
  await phone.tap('Cancel order');
  await phone.tap('Yes, cancel it');
  await phone.tap('Back');
  await deleteAccount(phone, carrier, customer);
});

test('a customer edits their profile and payment preference, and reads what is kept', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer({ wallet: '412.50' });
  const phone = await openPhone(customer);
  await phone.tap('Account');
  await phone.sees('$412.50');
  await phone.look('account');
  await phone.tap(/^Preferred payment/);
  await phone.look('account-payment');
  await phone.tap(/^Invoice/);

  const name = 'Sample Customer With A Very Long Name Indeed';
  await phone.tap('Edit profile');
  await phone.enter('Your name', name);
  await phone.tap('Save');
  await phone.sees(name);
  expect(await customer.call(userRoutes.me)).toMatchObject({ name, preferredPayment: 'invoice' });

  phone.link.set('cut');
  await expect(phone.control('Notifications')).toBeDisabled();
  await phone.look('account-offline');
  await phone.tap('Privacy');
  await phone.sees('The vehicle’s positions on your orders: 90 days.');
  await phone.sees(/OpenStreetMap contributors, under/);
  await phone.text(/^Frostlane \d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
  await phone.look('privacy');
});

test('a driver is warned before signing out or changing the vehicle, and deletion leaves no queue', async ({
  carrier,
  openPhone,
}) => {
  const job = await jobAt(carrier, 'at_pickup');
  await job.read({ valueC: 3 });
  const phone = await openPhone(job.driver);
  await phone.tap('Active job');
  await phone.sees('Loaded');
  phone.link.set('cut');
  await phone.tap('Loaded');
  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.sees('1 update is waiting to send');
  await phone.look('sign-out-waiting');
  await phone.tap('Stay signed in');
  phone.link.set('up');
  await expect.poll(job.view).toMatchObject({ status: 'in_transit' });
  await job.stage({ status: 'at_dropoff' });
  const { driverFee } = await job.stage({ status: 'delivered', recipientName: 'Dock', cashCollected: true });
  await phone.sees(`$${driverFee}`);
  await phone.look('account-driver');

  await phone.tap('Edit profile');
  const warning = /needs our approval again/;
  await phone.enter('Vehicle plate', (await phone.field('Vehicle plate').inputValue()).toLowerCase());
  await phone.seesNo(warning);
  await phone.tap('Medium truck');
  await phone.sees(warning);
  await phone.look('edit-profile-driver');
  await phone.tap('Save');
  await phone.sees('Waiting for approval');

  await phone.tap('Delete account');
  await deleteAccount(phone, carrier, job.driver);
});
