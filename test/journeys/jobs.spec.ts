import { DAY, dayIn, dispatchRoutes, HOUR, orderRoutes, staffDriverRoutes } from '@frostlane/core';
import { COLD_STORE, MARKET } from '../../server/test/support/carrier';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

const cardOf = (phone, order) => phone.getByRole('group', { name: order.number });
const buttonOn = (phone, order, name) => cardOf(phone, order).getByRole('button', { name });

test('a new driver waits for approval, is asked for location, and goes online', async ({
  carrier,
  openPhone,
}) => {
  const licenceExpiry = dayIn('America/Montevideo', new Date(Date.now() + 10 * DAY));
  const driver = await carrier.driver({ approved: false, licenceExpiry });
  const phone = await openPhone(driver, { gps: { access: 'denied' } });
  await phone.sees('We’re checking your vehicle');
  await phone.sees(/^Licence ends/);
  await expect(phone.control('Online')).toBeDisabled();
  await phone.look('jobs-unapproved');

  await carrier.admin.call(staffDriverRoutes.approve, { id: driver.id });
  await phone.sees('Ready to drive?');
  await phone.look('jobs-not-online');
  await phone.tap('Online');
  await phone.tap('Not now');
  await expect(phone.control('Online')).not.toBeChecked();

  await phone.tap('Go online');
  await phone.tap('Open settings');
  await phone.sees('The phone opens its settings');
  await phone.gps({ access: 'granted' });
  await phone.sees('No offers right now');
  await expect(phone.control('Online')).toBeChecked();
});

test('offers come and go live, and a lost race is told plainly', async ({ carrier, openPhone }) => {
  const [customer, driver, rival] = await Promise.all([
    carrier.customer(),
    carrier.driver(),
    carrier.driver(),
  ]);
  const phone = await openPhone(driver);
  await phone.sees('No offers right now');
  await phone.look('jobs-empty');

  const label = "مطعم النور · Пекарня O'Brien & Sons <b>, the long way round the back of the market";
  const scheduledAt = new Date(Date.now() + 3 * DAY).toISOString();
  const later = await carrier.book(customer, {
    scheduledAt,
    pickup: { ...MARKET, label },
    dropoff: COLD_STORE,
  });
  const now = await carrier.book(customer);
  await expect(cardOf(phone, now)).toContainText(/Pickup now · \d\.\d km away/);
  await expect(cardOf(phone, later)).toContainText(label);
  await expect(buttonOn(phone, now, 'Accept')).toBeEnabled();
  await phone.look('jobs-offers');

  phone.link.set('cut');
  await expect(buttonOn(phone, now, 'Accept')).toBeDisabled();
  await phone.look('jobs-offline');
  phone.link.set('up');

  await buttonOn(phone, later, 'Decline').click();
  await expect(cardOf(phone, later)).toHaveCount(0);

  await phone.route('**/accept', async (route) => {
    await rival.call(dispatchRoutes.accept, { id: now.id });
    await route.continue();
  });
  await phone.tap('Accept');
  await phone.sees('Another driver took this job');
  await phone.look('jobs-race-lost');
  await phone.tap('OK');
  await phone.sees('No offers right now');
});

test('a job accepted for later waits under Upcoming until it is started', async ({ carrier, openPhone }) => {
  const [customer, driver] = await Promise.all([carrier.customer(), carrier.driver()]);
  const { id } = await carrier.book(customer, { scheduledAt: new Date(Date.now() + 5 * HOUR).toISOString() });
  const phone = await openPhone(driver);
  await phone.tap('Accept');
  await phone.sees('Upcoming');
  await phone.sees('No offers right now');
  await phone.look('jobs-upcoming');
  expect(await customer.call(orderRoutes.get, { id })).toMatchObject({ status: 'assigned', lastPing: null });

  await phone.tap('Start');
  await phone.tap('Start now');
  await expect(phone.control('Arrived at pickup')).toBeVisible();
  await expect.poll(async () => (await customer.call(orderRoutes.get, { id })).lastPing).not.toBeNull();
  await phone.tap('Jobs');
  await phone.sees('You stay online until your job is done');
  await expect(phone.control('Online')).toBeDisabled();
});

test('a driver reads their earnings, cash and rating', async ({ carrier, openPhone }) => {
  const [customer, driver] = await Promise.all([carrier.customer({ wallet: '100' }), carrier.driver()]);
  const cash = await carrier.drive(driver, await carrier.book(customer));
  await carrier.drive(driver, await carrier.book(customer, { paymentMethod: 'wallet' }));
  await customer.call(orderRoutes.rate, { id: cash.id, rating: 4 });
  const fees = `$${(cash.driverFee * 2).toFixed(2)}`;

  const phone = await openPhone(driver);
  await phone.text(`Today: 2 jobs · ${fees} earned`).click();
  const totals = phone.getByRole('group', { name: 'Earned' });
  for (const figure of [fees, `$${cash.priceQuote}`, '4.0 from 1 rating'])
    await expect(totals).toContainText(figure);
  await phone.tap('This week');
  await phone.sees(new RegExp(cash.number));
  await phone.look('earnings');

  await phone.tap('Pick dates');
  await phone.tap(/^To:/);
  await phone.enter('Date', '2020-01-31');
  await phone.tap('Done');
  await phone.sees('No jobs in these days');
  await expect(totals).toContainText('$0.00');
  await phone.look('earnings-empty');
});
