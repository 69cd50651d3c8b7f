import { metresBetween, SECOND } from '@frostlane/core';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

test('a driver’s phone shares its location by itself, and says why when it can’t', async ({
  carrier,
  openPhone,
}) => {
  const [customer, driver] = await Promise.all([carrier.customer(), carrier.driver()]);
  const order = await carrier.drive(driver, await carrier.book(customer), 'assigned');
  const { heard } = await carrier.listen(customer);
  const phone = await openPhone(driver, { gps: { speedKmh: 200 }, prepare: (page) => page.clock.install() });

  async function skip(seconds) {
    carrier.clock.skip(seconds * SECOND);
    await phone.clock.fastForward(seconds * SECOND);
  }
  const fromPickup = (point) => (point ? metresBetween(point, order.pickup) : NaN);
  const soon = (read) => expect.poll(() => skip(2).then(read), { intervals: [50] });

  await phone.sees('Sharing your location');
  await phone.look('sharing');
  await phone.tap('Account');
  await soon(() => fromPickup(heard('ping').at(-1))).toBeLessThan(50);
  expect(fromPickup(heard('ping')[0])).toBeGreaterThan(100);

  await phone.tap('Active job');
  await phone.gps({ access: 'denied' });
  await phone.sees('Location not shared: permission is off');
  await phone.look('sharing-denied');
  await phone.tap('Settings');
  await phone.sees('The phone opens its settings');
  await phone.tap('Arrived at pickup');
  await expect.poll(() => heard('status').at(-1)?.status).toBe('at_pickup');

  await phone.gps({ access: 'granted', signal: false });
  await phone.sees('Finding your location');
  await skip(25);
  await phone.sees('Location not shared: no GPS signal');
  await phone.look('sharing-no-signal');

  phone.link.set('cut');
  await phone.gps({ signal: true });
  await phone.tap('Loaded');
  await expect(phone.control('Arrived at drop-off')).toBeVisible();
  await phone.reload();
  await phone.sees('Location isn’t shared while offline');
  const before = heard('ping').length;
  const vehicle = () => phone.evaluate(() => JSON.parse(localStorage['test/gps/position']));
  await soon(async () => fromPickup(await vehicle())).toBeGreaterThan(700);

  phone.link.set('up');
  await soon(() => heard('ping').length).toBeGreaterThan(before);
  // Nothing of the way so far was kept for later.
  expect(fromPickup(heard('ping')[before])).toBeGreaterThan(500);
  await phone.sees('Sharing your location');
});
