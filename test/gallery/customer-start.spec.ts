import { MINUTE } from '@frostlane/core';
import { test } from '../support/fixtures';
import { slowAnswers } from '../support/gallery';

test('a slow start, and a crash with its way on', async ({ carrier, openPhone }) => {
  const customer = await carrier.customer({ wallet: '50.00' });
  const { id, number } = await carrier.book(customer);
  const { prepare, lookWhileLoading } = slowAnswers(['/me']);
  const phone = await openPhone(customer, { prepare });
  await lookWhileLoading(phone, 'start', '/me');

  async function openOrder() {
    await phone.tap('Orders');
    await phone.tap(new RegExp(`^${number}`));
  }

  // React logs what it could not draw.
  phone.removeAllListeners('console');
  await phone.route(`**/orders/${id}`, (route) => route.fulfill({ json: { id } }));
  await openOrder();
  await phone.sees('Something went wrong');
  await phone.look('crash');

  await phone.unroute(`**/orders/${id}`);
  await phone.tap('Start again');
  await openOrder();
  await phone.sees('Finding a driver');
  await phone.look('order-requested');
});

test('signing in offline, and with a staff address', async ({ carrier, openPhone }) => {
  const address = 'admin@frostlane.test';
  const phone = await openPhone();
  await phone.enter('Phone or e-mail', address);
  phone.link.set('cut');
  await phone.tap('Send code');
  await phone.sees(/^We can’t reach Frostlane/);
  await phone.look('sign-in-offline');

  await carrier.advance(2 * MINUTE);
  phone.link.set('up');
  await phone.tap('Send code');
  await phone.sees('Enter your code');
  await phone.look('code');
  await phone.enter('Six-digit code', carrier.mailbox.codeFor(address));
  await phone.sees('This is a staff account');
  await phone.look('role-staff');
});
