import { enter, notification, openApp, play, sees, seesNo, tap, wait, world } from './support/app';
import { dispatchRoutes, orderRoutes, userRoutes } from '@frostlane/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { spoken } from './support/speech';

test('a newcomer signs in and books a van', async () => {
  await openApp();
  await enter('Phone or e-mail', 'buyer@example.com');
  await tap('Send code');
  await enter('Six-digit code', world.server.codeFor('buyer@example.com'));
  await tap('I send cold goods');
  await enter('Your name', 'Sample Buyer');
  await enter('Phone', '099 123 456');
  await tap('Save and continue');

  await tap('Where do we collect it?');
  for (const place of ['Frigorífico Kali', 'Mercado Modelo']) {
    await enter('Search for an address', place);
    await tap(place);
    await enter('Contact name', 'Dock office');
    await enter('Contact phone', '094 555 010');
    await tap('Done');
  }
  await tap('Next');
  await tap('Chilled');
  await enter('Weight', '500');
  await tap('Dairy');
  await tap('Next');
  await tap('Next');
  await tap('Confirm · $20.80');

  sees('Requested');
  const { call } = await world.signIn('buyer@example.com');
  expect((await call(orderRoutes.list, {})).items).toMatchObject([
    { weightKg: 500, vehicleType: 'small_van' },
  ]);
});

test('a customer hears of a new status and of a warm load', async () => {
  const [customer, driver] = [await world.customer(), await world.driver()];
  const { id } = await customer.book();
  const at = new Date().toISOString();
  await openApp(customer);
  await tap('Orders');

  await driver.call(dispatchRoutes.accept, { id });
  await play('status', { orderId: id, status: 'assigned', at });
  sees('Driver assigned');
  await play('notification', notification({ title: 'Your driver is on the way', orderId: id }));
  await tap('Open notification: Your driver is on the way');
  sees('Sample Driver');

  await driver.call(dispatchRoutes.addReading, { id, valueC: 9, at });
  await play('temp_alert', { orderId: id, valueC: 9, at });
  await play(
    'notification',
    notification({ kind: 'temp_alert', title: 'Your load is too warm', orderId: id }),
  );
  await play('notification', notification({ title: 'Your driver is at the pickup', orderId: id }));
  sees('Your load is too warm');
  expect(spoken()).toContain('Your load is too warm. To Mercado Modelo.');
  await wait(4);
  seesNo('Your load is too warm');
  sees('Cargo too warm: 9.0 °C');

  await play('ping', { orderId: id, lat: -34.88, lng: -56.17, heading: 0, at, arrivesAt: null });
  await wait(120);
  sees('Location last updated 2 min ago');
});

test('a driver takes a job from the offer to the delivery', async () => {
  const [customer, driver] = [await world.customer(), await world.driver()];
  await openApp(driver);
  const { id } = await customer.book();
  await play('changed', { record: 'offers' });
  await tap('Accept');
  await wait(2);
  expect(world.socket.pings).toMatchObject([{ orderId: id }]);

  for (const label of ['Arrived at pickup', 'Log °C', '3', 'Save reading']) await tap(label);
  await wait(2);
  for (const label of ['Loaded', 'Arrived at drop-off', 'Yes, I’m here', 'Delivered']) await tap(label);
  await tap('I received $20.80');
  await tap('Confirm delivery');
  sees('Delivered. Well done!');
  expect(await customer.call(orderRoutes.get, { id })).toMatchObject({
    status: 'delivered',
    paymentStatus: 'paid',
    readings: [{ valueC: 3 }],
  });
});

test('a banner does not take a driver away from typed text without asking', async () => {
  await openApp(await world.driver());
  for (const label of ['Account', 'Support', 'New ticket']) await tap(label);
  await enter('Subject', 'Payouts');
  await play('notification', notification({ title: 'This job is no longer yours', orderId: 'lost' }));
  await tap('This job is no longer yours');
  seesNo('You’re online');
  await tap('Discard');
  sees('You’re online');
});

test('a customer writes to support, reads the privacy page and deletes the account', async () => {
  const customer = await world.customer();
  await openApp(customer);
  await tap('Notifications');
  sees('Nothing new');
  for (const label of ['Back', 'Support', 'New ticket']) await tap(label);
  await enter('Subject', 'Opening hours');
  await enter('Message', 'Do you drive on Sundays?');
  await tap('Send');
  await enter('Your message', 'And on holidays?');
  await tap('Send');
  sees('And on holidays?');

  for (const label of ['Back', 'Account', 'Edit profile', 'Save', 'Privacy']) await tap(label);
  sees('Who sees it');
  for (const label of ['Back', 'Delete account', 'Delete my account', 'Delete for good']) await tap(label);
  sees('Welcome');
  await expect(customer.call(userRoutes.me)).rejects.toMatchObject({ status: 401 });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
