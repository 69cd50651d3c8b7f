import { HOUR, staffTicketRoutes, supportRoutes } from '@frostlane/core';
import { moveAsStaff } from '../../server/test/support/back-office';
import { timeIn } from '../../server/test/support/driving';
import { chooseSavedPlaces, customerWithPlaces } from '../support/booking';
import { tapEach } from '../support/driver-job';
import { test } from '../support/fixtures';
import { tour } from '../support/gallery';
import { openOrder } from '../support/orders';

test('the questions and dead ends of booking and the account', async ({ carrier, openPhone }) => {
  const customer = await customerWithPlaces(carrier);
  const { id } = await customer.call(supportRoutes.open, {
    subject: 'A receipt for March',
    message: 'Can you send one?',
  });
  await carrier.admin.call(staffTicketRoutes.close, { id });
  const phone = await openPhone(customer);

  await phone.tap(/^Pickup:/);
  await phone.enter('Search for an address', 'Хладокомбинат');
  await phone.sees(/^Nothing like that/);
  await phone.look('address-no-match');
  await phone.tap('Back');

  // As when staff lower a vehicle's limits while the form is open.
  await phone.route('**/vehicles/quote*', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), items: [] } }),
  );
  await chooseSavedPlaces(phone);
  await phone.enter('Weight', '500');
  await tapEach(phone, /^Chilled/, 'Dairy', 'Next');
  await phone.sees('No vehicle takes this load');
  await tour(phone, [
    ['booking-no-vehicle'],
    ['booking-start-over', 'Change the cargo', 'Back', 'Start over'],
    ['ticket-closed', 'Keep the draft', 'Support', /A receipt for March/],
    ['wallet-empty', 'Back', 'Account', /^Wallet/],
    ['sign-out', 'Back', 'Sign out'],
    ['places-remove', 'Stay signed in', /^Saved places/, /^Carrasco branch/, 'Remove this place'],
  ]);
  await phone.tap('Keep it');
  await phone.enter('Contact name', 'Night porter');
  await tour(phone, [['discard', 'Back']]);
});

test('an order from booked ahead to cancelled, with its questions', async ({ carrier, openPhone }) => {
  const [customer, driver] = [await carrier.customer({ wallet: '100.00' }), await carrier.driver()];
  await carrier.drive(driver, await carrier.book(customer));
  const later = await carrier.book(customer, {
    scheduledAt: timeIn(carrier, 5 * HOUR),
    reference: 'PO 2291',
  });
  const loading = await carrier.drive(driver, await carrier.book(customer), 'at_pickup');
  const phone = await openPhone(customer);

  await openOrder(phone, later);
  await tour(phone, [['order-pay', 'Pay from wallet']]);
  await tapEach(phone, 'Not now', 'Back');
  await carrier.drive(driver, later, 'assigned');
  await openOrder(phone, later);
  await phone.sees('Driver booked');
  await phone.look('order-upcoming');
  await phone.tap('Back');
  await openOrder(phone, loading);
  await phone.sees('Being loaded');
  await tour(phone, [['order-at-pickup'], ['order-cancel-late', 'Cancel order']]);
  await phone.tap('Keep order');
  await moveAsStaff(carrier, loading, { to: 'cancelled', note: 'The cold store is closed today' });
  await phone.reload();
  await openOrder(phone, loading, 'Past');
  await phone.sees('Order cancelled');
  await tour(phone, [['order-cancelled'], ['orders-past', 'Back']]);
});
