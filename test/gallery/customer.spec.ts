import { dispatchRoutes, placeRoutes, staffTicketRoutes, supportRoutes } from '@frostlane/core';
import { timeIn } from '../../server/test/support/driving';
import { tapEach } from '../support/driver-job';
import { test } from '../support/fixtures';
import { LONG_NAME, LONG_TEXT, LONG_TRIP, slowAnswers, tour } from '../support/gallery';

const PROFILE = { name: LONG_NAME, businessName: LONG_TRIP.dropoff.label, wallet: '12345.60' };

test('booking, when slow, failed, wordy and offline', async ({ carrier, openPhone }) => {
  const customer = await carrier.customer(PROFILE);
  const { pickup, dropoff } = LONG_TRIP;
  for (const stop of [pickup, dropoff]) await customer.call(placeRoutes.save, { ...stop, name: stop.label });
  const { prepare, lookWhileLoading } = slowAnswers(['/me/places', '/geo/search', '/vehicles/quote']);
  const phone = await openPhone(customer, { prepare });

  await tapEach(phone, /^Pickup:/, 'Manage saved places');
  await lookWhileLoading(phone, 'places', '/me/places');
  await tour(phone, [['places-long'], ['address-long', 'Back']]);
  await phone.enter('Search for an address', 'mercado');
  await lookWhileLoading(phone, 'address', '/geo/search');
  await tour(phone, [['booking-route-long', 'Back', pickup.label, dropoff.label]]);
  await tour(phone, [['booking-cargo-errors', 'Next', 'Next']]);
  await phone.tap(/^Frozen/);
  await phone.enter('Weight', '3200');
  await phone.enter('Description', LONG_TEXT);
  await phone.tap('Next');
  await lookWhileLoading(phone, 'booking-vehicle', '/vehicles/quote');
  await tour(phone, [['booking-confirm-long', 'Next']]);

  phone.link.set('cut');
  await phone.sees('Offline');
  await tour(phone, [
    ['booking-vehicle-offline', 'Back'],
    ['booking-cargo-offline', 'Back'],
    ['booking-route-offline', 'Back'],
  ]);
});

test('orders and the inbox, when slow, failed, wordy and offline', async ({ carrier, openPhone }) => {
  const customer = await carrier.customer(PROFILE);
  const driver = await carrier.driver({ name: LONG_NAME, vehicleType: 'large_truck' });
  const { id, number } = await carrier.drive(driver, await carrier.book(customer, LONG_TRIP), 'in_transit');
  await driver.call(dispatchRoutes.addReading, { id, valueC: -12.5, at: timeIn(carrier) });
  const { prepare, lookWhileLoading } = slowAnswers(['/orders', `/orders/${id}`, '/me/notifications']);
  const phone = await openPhone(customer, { prepare });

  await phone.tap('Orders');
  await lookWhileLoading(phone, 'orders', '/orders');
  await phone.look('orders-long');
  await phone.tap(new RegExp(`^${number}`));
  await lookWhileLoading(phone, 'order', `/orders/${id}`);
  await phone.look('order-long');

  await tapEach(phone, 'Back', 'New order', /^Notifications/, 'Not now');
  await lookWhileLoading(phone, 'inbox', '/me/notifications');
  phone.link.set('cut');
  await phone.sees('Offline');
  await phone.look('inbox-long-offline');
});

test('support and the account, when slow, failed, wordy and offline', async ({ carrier, openPhone }) => {
  const customer = await carrier.customer(PROFILE);
  const { id } = await customer.call(supportRoutes.open, { subject: LONG_NAME, message: LONG_TEXT });
  await carrier.admin.call(staffTicketRoutes.reply, { id, message: LONG_TEXT });
  const { prepare, lookWhileLoading } = slowAnswers([
    '/tickets',
    `/tickets/${id}`,
    '/me/wallet',
    '/me/deletion',
  ]);
  const phone = await openPhone(customer, { prepare });

  await phone.tap('Support');
  await lookWhileLoading(phone, 'support', '/tickets');
  await phone.tap(new RegExp(LONG_NAME));
  await lookWhileLoading(phone, 'ticket', `/tickets/${id}`);
  await phone.look('ticket-long');
  await tapEach(phone, 'Back', 'Account', /^Wallet/);
  await lookWhileLoading(phone, 'wallet', '/me/wallet');
  await tour(phone, [['account-long', 'Back']]);
  await phone.tap('Delete account');
  await lookWhileLoading(phone, 'deletion', '/me/deletion');
  await tour(phone, [['deletion-question', 'Delete my account']]);

  phone.link.set('cut');
  await phone.tap('Keep my account');
  await phone.sees('Offline');
  await tour(phone, [
    ['deletion-offline'],
    ['wallet-offline', 'Back', /^Wallet/],
    ['edit-profile-long-offline', 'Back', 'Edit profile'],
    ['support-long-offline', 'Back', 'Support'],
    ['new-ticket-offline', 'New ticket'],
  ]);
});
