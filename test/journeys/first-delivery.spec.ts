import { orderRoutes, paymentRoutes, placeOnRoute } from '@frostlane/core';
import { TWELVE_KM_TRIP } from '../../dev/server/src/sample/places';
import { chooseSavedPlaces, customerWithPlaces, openedOrder } from '../support/booking';
import { tapEach } from '../support/driver-job';
import { expect, test } from '../support/fixtures';
import { openMap } from '../support/on-the-map';

test('a first delivery on two phones: book, accept, track live, deliver and pay', async ({
  carrier,
  openPhone,
}) => {
  const customer = await customerWithPlaces(carrier, { wallet: '100.00' });
  const { lat, lng } = TWELVE_KM_TRIP.pickup;
  const cab = await openPhone(await carrier.driver(), { gps: { position: { lat, lng }, speedKmh: 120 } });
  const phone = await openPhone(customer);

  await phone.tap('Orders');
  await phone.sees('No orders yet');
  await phone.tap('New order', 'button');
  await chooseSavedPlaces(phone);
  await phone.enter('Weight', '500');
  await tapEach(phone, /^Chilled/, 'Dairy', 'Next');
  await expect(phone.control(/^Small van/)).toBeChecked();
  await phone.tap('Next');
  await phone.sees('12.0 km × $1.40');
  await phone.tap('Confirm · $34.80');
  const { id, status } = await openedOrder(phone, customer, 1);
  const order = () => customer.call(orderRoutes.get, { id });
  expect(status).toBe('requested');
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '65.20', held: '34.80' });

  await phone.tap('Back');
  await cab.tap('Accept');
  await phone.sees('Your driver is on the way');
  const map = await openMap(phone, await order());
  await phone.sees('Driver assigned');
  await phone.sees('Sample Driver');

  await tapEach(cab, 'Arrived at pickup', 'Loaded');
  const progress = async () => {
    const { route, lastPing } = await order();
    return placeOnRoute(route, lastPing ?? { lat, lng });
  };
  await expect.poll(async () => (await progress()).travelledM).toBeGreaterThan(50);
  await cab.gps({ signal: false, paused: true });
  expect((await progress()).offRoute).toBe(false);
  await map.showsVehicleAt((await order()).lastPing);
  await phone.sees(/^Arrives in \d+ min$/);

  await cab.gps({ signal: true, position: TWELVE_KM_TRIP.dropoff });
  await cab.sees(/^Drop-off(?! · [\d.]+ km)/);
  await tapEach(cab, 'Arrived at drop-off', 'Delivered', 'Confirm delivery');
  await phone.sees('Paid from wallet');
  expect(await order()).toMatchObject({ status: 'delivered', recipientName: 'Kitchen' });
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ available: '65.20', held: '0.00' });
});
