import { PARKED, tapEach } from '../support/driver-job';
import { test } from '../support/fixtures';
import { LONG_NAME, LONG_TRIP, slowAnswers, tour } from '../support/gallery';

const PROFILE = { name: LONG_NAME, vehicleType: 'large_truck' };

test('jobs and earnings, when slow, failed, wordy and offline', async ({ carrier, openPhone }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver(PROFILE)];
  await carrier.drive(driver, await carrier.book(customer, LONG_TRIP));
  await carrier.book(customer, LONG_TRIP);
  const { prepare, lookWhileLoading } = slowAnswers(['/offers', '/orders', '/me/earnings/jobs']);
  const phone = await openPhone(driver, { prepare, gps: { access: 'denied' } });

  await lookWhileLoading(phone, 'jobs', '/offers');
  await tour(phone, [['jobs-no-location'], ['location-permission', 'Turn on']]);
  await phone.gps({ access: 'granted' });
  await phone.sees('Accept');
  await phone.look('jobs-long');
  await phone.tap('Active job');
  await lookWhileLoading(phone, 'job', '/orders');
  await tapEach(phone, 'Account', /^Earnings/);
  await lookWhileLoading(phone, 'earnings', '/me/earnings/jobs');
  phone.link.set('cut');
  await phone.sees('Offline');
  await phone.look('earnings-long-offline');
});

test('a wordy job, from the pickup to its delivery', async ({ carrier, openPhone }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver(PROFILE)];
  await carrier.drive(driver, await carrier.book(customer, LONG_TRIP), 'at_pickup');
  const phone = await openPhone(driver, { gps: PARKED });

  await phone.sees('Loaded');
  await tour(phone, [
    ['job-long-at-pickup'],
    ['job-pad-too-warm', 'Log °C', '9'],
    ['job-long-driving', 'Close', 'Loaded'],
  ]);
  phone.link.set('cut');
  await phone.sees('Offline');
  await tour(phone, [
    ['job-long-offline'],
    ['job-problem-offline', 'Problem'],
    ['job-far-from-stop', 'Back', 'Arrived at drop-off'],
    ['job-long-delivery', 'Yes, I’m here', 'Delivered', /^I received/],
    ['job-long-delivered', 'Confirm delivery'],
  ]);
});
