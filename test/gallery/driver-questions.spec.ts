import { HOUR, staffDriverRoutes } from '@frostlane/core';
import { moveAsStaff } from '../../server/test/support/back-office';
import { jobAt, timeIn } from '../../server/test/support/driving';
import { PARKED, tapEach } from '../support/driver-job';
import { expect, test } from '../support/fixtures';
import { tour } from '../support/gallery';

test('a job that starts early and goes wrong', async ({ carrier, openPhone }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const order = await carrier.book(customer, { scheduledAt: timeIn(carrier, 5 * HOUR) });
  await carrier.drive(driver, order, 'assigned');
  await carrier.book(customer);
  const phone = await openPhone(driver, { gps: { paused: true } });

  await tour(phone, [['jobs-start-early', 'Start']]);
  await phone.tap('Start now');
  await phone.sees('Sharing your location');
  await phone.setViewportSize({ width: 320, height: 640 });
  await expect(phone.text('Dock office')).not.toBeInViewport();
  await tour(phone, [['job-to-pickup'], ['job-details-open', 'Show the job’s details']]);
  await expect(phone.text('Dock office')).toBeInViewport();
  await tour(phone, [['jobs-under-way', 'Jobs']]);

  await carrier.drive(driver, order, 'in_transit');
  await tapEach(phone, 'Active job', 'Problem', 'The cooling isn’t working', 'Send to the office');
  await phone.sees('The office has your report');
  await phone.look('job-problem-sent');
  await phone.tap('Done');

  phone.link.set('cut');
  await phone.gps({ position: { lat: -34.885, lng: -56.185 } });
  await phone.sees('Off the route');
  await phone.look('job-off-route');
  phone.link.set('up');

  await moveAsStaff(carrier, order, { to: 'delivered', note: 'Confirmed by phone' });
  await phone.sees('The office closed this job');
  await tour(phone, [['job-closed'], ['support-driver', 'I understand', 'Account', /^Support/]]);
  await tour(phone, [['date-picker', 'Back', /^Earnings/, 'Pick dates', /^To:/]]);
});

test('a suspended driver, whose saved taps can’t be read', async ({ carrier, openPhone }) => {
  const driver = await carrier.driver();
  await carrier.admin.call(staffDriverRoutes.suspend, { id: driver.id, reason: 'The cooling unit failed' });
  const phone = await openPhone(driver, {
    prepare: (page) =>
      page.addInitScript((key) => localStorage.setItem(key, '{'), `test/stage-queue/${driver.id}`),
  });
  await phone.sees('Saved taps couldn’t be read');
  await tour(phone, [['job-taps-unreadable'], ['jobs-suspended', 'I understand']]);
});

test('a tap that the server refuses', async ({ carrier, openPhone }) => {
  const { driver } = await jobAt(carrier, 'assigned');
  const json = { code: 'not_started', message: 'Start this job first' };
  const phone = await openPhone(driver, { gps: PARKED });
  await phone.route('**/orders/*/stage', (route) => route.fulfill({ status: 409, json }));
  await tapEach(phone, 'Active job', 'Arrived at pickup');
  await phone.sees('A tap wasn’t accepted');
  await phone.look('job-tap-refused');
});
