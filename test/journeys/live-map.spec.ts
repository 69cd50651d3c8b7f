import {
  DAY,
  dispatchRoutes,
  formatDistance,
  HOUR,
  MINUTE,
  PING_INTERVAL_MS,
  routeLengthM,
  SECOND,
} from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { southOfPickup } from '../../server/test/support/on-the-road';
import { expect, test } from '../support/fixtures';
import { openMap, trackedOrder } from '../support/on-the-map';

const ARRIVES = /^Arrives in \d+ min$/;
const STALE = /^Location last updated/;
const WAITING = 'Waiting for the driver’s location';

const clockOffBy = (ms) => ({ prepare: (page) => page.clock.install({ time: Date.now() + ms }) });

// These read the colour of single pixels.
test.use({ deviceScaleFactor: 1 });

test('acceptance check 6: the driver moves, and the next ping moves the customer’s marker', async ({
  carrier,
  openPhone,
}) => {
  const { customer, driver, order, along } = await trackedOrder(carrier, 'in_transit');
  const cab = await openPhone(driver, { gps: { paused: true, position: along(500) }, ...clockOffBy(0) });
  const map = await openMap(await openPhone(customer), order);
  await map.showsVehicleAt(along(500));

  await cab.tap('Active job', 'tab');
  await cab.gps({ position: along(700) });
  await cab.sees(new RegExp(formatDistance(routeLengthM(order.route) - 700)));
  carrier.clock.skip(PING_INTERVAL_MS);
  await cab.clock.fastForward(PING_INTERVAL_MS);
  await map.showsVehicleAt(along(700));
  await cab.look('map-navigation');
});

test('the map shows the way left and each stage, and its camera obeys the customer', async ({
  carrier,
  openPhone,
}) => {
  const { customer, driver, order, ping, along } = await trackedOrder(carrier, 'in_transit');
  const lengthM = routeLengthM(order.route);
  await ping(along(500));
  const phone = await openPhone(customer);
  const map = await openMap(phone, order);
  await map.showsVehicleAt(along(500));
  await phone.sees('Live');

  await ping(along(900));
  await map.showsVehicleAt(along(900));
  await expect(map.vehicle).toHaveAccessibleName(/^Vehicle, heading /);
  await phone.sees(ARRIVES);
  await phone.sees(`${order.number} · ${((lengthM - 900) / 1000).toFixed(1)} km to Mercado Modelo`);
  await map.showsColourAt(along(400), colors['input-line']);
  await map.showsColourAt(along(1700), colors.ink);
  await phone.sees('© OpenStreetMap contributors');
  await phone.look('map-live');

  await map.drag(-40, 30);
  const panned = await map.pinSpot();
  const nearlyThere = along(lengthM - 400);
  await ping({ ...nearlyThere, heading: -1 }, { after: 40 * SECOND });
  await map.showsVehicleAt(nearlyThere);
  await expect(map.vehicle).toHaveAccessibleName('Vehicle');
  expect(await map.pinSpot()).toEqual(panned);

  await phone.tap('Recentre the map');
  await expect(map.pins.first()).not.toBeInViewport();
  await expect(map.pins.last()).toBeInViewport({ ratio: 1 });
  await expect(map.vehicle).toBeInViewport();

  await carrier.drive(driver, order, 'at_dropoff');
  await phone.sees('Live · At drop-off');
  await carrier.drive(driver, order);
  await expect(map.pins.last()).toHaveAccessibleName('Drop-off pin, delivered');
  await expect(map.vehicle).toHaveCount(0);
});

test('acceptance check 7: silence shows as stale and counts up, on a phone whose clock is a day slow', async ({
  carrier,
  openPhone,
}) => {
  const { customer, order, ping, along } = await trackedOrder(carrier, 'in_transit');
  carrier.clock.skip(5 * MINUTE);
  const phone = await openPhone(customer, clockOffBy(-DAY));
  const map = await openMap(phone, order);
  await phone.sees(WAITING);

  expect(await ping(along(900), { age: 55 * SECOND, after: 0 })).toBe('taken');
  await phone.sees('Location last updated 1 min ago');
  carrier.clock.skip(MINUTE);
  await phone.clock.fastForward(MINUTE);
  await ping(along(1200), { age: 10 * MINUTE, after: 0 });
  await ping({ lat: 0, lng: 0 }, { after: 0 });
  await ping(southOfPickup(-40_000), { after: 0 });
  await phone.sees('Location last updated 2 min ago');
  await phone.sees('On the way');
  await phone.seesNo(ARRIVES);
  await expect(map.vehicle).toHaveAccessibleName('Vehicle, last known position');
  await map.showsVehicleAt(along(900));
  await phone.look('map-stale');

  await phone.tap('Back');
  await phone.sees(STALE);
  await ping(along(1000), { after: 0 });
  await phone.sees(/^Arrives \d\d:\d\d$/);
  await phone.seesNo(STALE);

  // Set right in mid-trip, the clock leaps a day ahead.
  const askedTheTime = phone.waitForResponse('**/health');
  await phone.clock.setSystemTime(Date.now());
  await askedTheTime;
  await phone.sees(/^Arrives \d\d:\d\d$/);
});

test('a dead link shows as Offline and not as stale, and the map catches up alone', async ({
  carrier,
  openPhone,
}) => {
  const { customer, driver, order, ping, along } = await trackedOrder(carrier, 'at_pickup');
  await ping(along(0));
  const phone = await openPhone(customer, clockOffBy(DAY));
  const map = await openMap(phone, order);
  await phone.sees('Live · At pickup');

  phone.link.set('dead');
  await carrier.drive(driver, order, 'in_transit');
  await ping(along(800), { after: 25 * SECOND });
  await phone.clock.fastForward(25 * SECOND);
  await expect(phone.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await expect(map.vehicle).toHaveAccessibleName('Vehicle, last known position');
  await ping(along(900), { after: MINUTE });
  await phone.clock.fastForward(MINUTE);
  await phone.look('map-offline');
  await phone.seesNo(STALE);

  await ping(along(1000));
  phone.link.set('up');
  await phone.clock.fastForward(10 * SECOND);
  await phone.sees(ARRIVES);
  await map.showsVehicleAt(along(1000));

  await phone.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    dispatchEvent(new Event('offline'));
  });
  await ping(along(1300));
  await map.showsVehicleAt(along(1300));
  await phone.seesNo('Offline');
});

test('with no style and then no tiles, a job is followed from upcoming through a hand-back', async ({
  carrier,
  openPhone,
}) => {
  const scheduledAt = new Date(Date.now() + 1.5 * HOUR).toISOString();
  const { customer, driver, order, ping, along } = await trackedOrder(carrier, 'assigned', { scheduledAt });
  const phone = await openPhone(customer, {
    reducedMotion: 'reduce',
    prepare: (page) => page.route('**/map/style.json', (route) => route.abort()),
  });
  const map = await openMap(phone, order);
  await phone.sees('Tracking starts when the driver sets off');
  await map.showsColourAt(along(1000), colors.ink);

  await carrier.advance(HOUR);
  await driver.call(dispatchRoutes.start, { id: order.id });
  await phone.sees(WAITING);
  await phone.look('map-waiting');
  await ping(southOfPickup(900));
  await phone.sees(/^Pickup in \d+ min$/);
  await expect(map.vehicle).toBeInViewport();
  await phone.look('map-to-pickup');

  phone.link.set('cut');
  await phone.sees('Offline');
  await driver.call(dispatchRoutes.handBack, { id: order.id, reason: 'breakdown' });
  await carrier.drive(await carrier.driver(), order, 'at_pickup');
  await phone.unrouteAll();
  await phone.context().route('**/map/tiles/**', (route) => route.abort());
  const tileFailed = phone
    .context()
    .waitForEvent('requestfailed', (sent) => sent.url().includes('/map/tiles/'));
  phone.link.set('up');
  await phone.sees(WAITING);
  await expect(map.vehicle).toHaveCount(0);

  await tileFailed;
  await expect(map.pins.last()).toBeInViewport({ ratio: 1 });
  await map.showsColourAt(along(1000), colors.ink);
});
