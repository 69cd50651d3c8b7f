import { placeRoutes } from '@frostlane/core';
import { expect, test } from '../support/fixtures';

const SEARCH = 'Search for an address';
const IN_THE_BAY = '-34.89, -56.22';

test('addresses are typed, located and pinned, and one that we cannot serve says why', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  const phone = await openPhone(customer, { gps: { access: 'denied' } });
  await phone.tap('Next');
  await phone.sees('Choose the pickup address');
  await phone.tap(/^Pickup:/);
  await phone.sees('We cover Montevideo');
  await phone.tap('Use my location');
  await phone.sees(/^Location is off for Frostlane/);
  await phone.look('address-denied');

  await test.step('a slow answer does not replace a newer one', async () => {
    const held = [];
    await phone.route(/geo\/search\?q=mercado/, (route) => held.push(route));
    await phone.enter(SEARCH, 'mercado');
    await expect.poll(() => held).toHaveLength(1);
    await phone.enter(SEARCH, 'ituzaingo 9999');
    await expect(phone.control(/^Ituzaingó \d+ Approximate/)).toBeVisible();
    await Promise.all([phone.waitForResponse(/q=mercado/), held[0].continue()]);
    await phone.look('address-suggestions');
    await phone.seesNo(/Mercado/);
  });

  await phone.tap(/^Ituzaingó \d+ Approximate/);
  await expect(phone.field('Contact phone')).toHaveValue('+598 94 555 010');
  await phone.enter('Contact name', 'Dock office');
  await phone.enter('Contact phone', '12345');
  await phone.tap('Done');
  await phone.sees(/^Enter a phone number like/);
  await phone.look('address-details');
  await phone.enter('Contact phone', '099 123 456');
  await phone.tap('Change address');
  await phone.enter(SEARCH, 'ituzaingo 1447');
  await phone.tap(/^Ituzaingó 1447/);
  await phone.tap('Save this place');
  await phone.enter('Name of the place', 'Old town shop');
  await phone.tap('Done');

  await phone.sees('Drop-off address');
  await phone.gps({ access: 'granted', position: { lat: -34.6, lng: -58.4 } });
  await phone.tap('Use my location');
  await phone.sees('That place is outside Montevideo, the area that we cover');
  await expect(phone.control('Use this spot')).toBeDisabled();
  await phone.tap('Back');
  await phone.gps({ position: { lat: -34.9057, lng: -56.2047 } });
  await phone.tap('Use my location');
  await phone.sees('Café Brasilero');
  await phone.look('address-pin');
  await phone.tap('Use this spot');
  await phone.tap('Done');
  await phone.tap('Next');
  await phone.sees('Pickup and drop-off must be more than 100 m apart');

  await phone.tap(/^Drop-off:/);
  await phone.sees('Old town shop');
  await phone.look('address-known');
  await phone.enter(SEARCH, IN_THE_BAY);
  await phone.tap(/^-34\.89/);
  await phone.tap('Done');
  await phone.sees(/^No road that our vehicles can use/);
  await phone.tap('Next');
  await phone.look('address-no-road');

  await phone.tap('Swap pickup and drop-off');
  await phone.tap(/^Drop-off: Old town shop, Dock office.*\+598\s99\s123\s456/);
  await phone.tap('Choose on the map');
  const door = await phone.text(/Ituzaingó 14\d\d/).textContent();
  await phone.mouse.move(330, 250);
  await phone.mouse.down();
  await phone.mouse.move(60, 250, { steps: 4 });
  await phone.mouse.up();
  await phone.seesNo(door);
  await phone.tap('Use this spot');
  await phone.sees('Drop-off details');
  await phone.seesNo(door);
});

test('a recent place takes one tap, and a saved one is added, edited and removed', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  await carrier.book(customer);
  const saved = async () => (await customer.call(placeRoutes.list)).items;
  const name = "O'Brien & Sons wholesale meat and poultry, north gate";
  const phone = await openPhone(customer);
  await phone.tap(/^Pickup:/);
  await phone.tap(/^Frigorífico Kali.*Dock office/);
  await phone.sees(/From Frigorífico Kali$/);
  await phone.tap('Manage saved places');
  await phone.sees('No saved places yet');
  await phone.look('places-empty');
  await phone.tap('Add a place');
  await phone.enter(SEARCH, 'Rivdavia 2165');
  await phone.tap(/^Rivadavia 2165/);
  await phone.enter('Name of the place', name);
  await phone.tap('Save');
  await phone.sees(name);
  await phone.look('places');

  await phone.tap(/^O'Brien/);
  await phone.enter('Note for the driver (optional)', 'Dock 3');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.look('places-edit');
  await phone.tap('Save');
  await phone.sees('Add a place');
  expect(await saved()).toMatchObject([{ name, label: 'Rivadavia 2165', note: 'Dock 3' }]);

  await phone.tap(/^O'Brien/);
  await phone.tap('Remove this place');
  await phone.tap('Remove');
  await phone.sees('No saved places yet');
  expect(await saved()).toEqual([]);
});
