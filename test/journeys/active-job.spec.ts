import { HOUR, MINUTE } from '@frostlane/core';
import { moveAsStaff } from '../../server/test/support/back-office';
import { MARKET } from '../../server/test/support/carrier';
import { jobAt, noticesOf, ticketsOf, timeIn } from '../../server/test/support/driving';
import { PARKED, ROUND_THE_CORNER, tapEach, viewAs } from '../support/driver-job';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

const A_TURN = /^(Turn|Bear|Continue|Make).* onto /;

test('acceptance check 9: 9 °C on a chilled load flags the order and alerts the customer', async ({
  carrier,
  openPhone,
}) => {
  const job = await jobAt(carrier, 'in_transit');
  const customerSocket = await carrier.listen(job.customer);
  const phone = await openPhone(job.driver, { gps: PARKED });
  await tapEach(phone, 'Log now', 'Save reading');
  await phone.sees('Enter the temperature in °C, like −18.5');
  await tapEach(phone, '3', 'Decimal point', '2');
  await phone.sees('In range · chilled is 0 to 5 °C');
  await phone.look('job-pad');
  await phone.tap('Save reading');
  await phone.sees('Last reading 3.2 °C, just now');
  await phone.seesNo('Waiting to send');

  await carrier.advance(31 * MINUTE);
  await phone.reload();
  await phone.sees('Time for another reading');
  await tapEach(phone, 'Log °C', '9');
  await phone.sees('Too warm · chilled is 0 to 5 °C');
  await phone.control('Save reading').dblclick();
  await phone.sees('The customer has been alerted. Check the cooling and the doors.');
  await phone.look('job-too-warm');
  expect(await job.view()).toMatchObject({ flagged: true, readings: [{ valueC: 3.2 }, { valueC: 9 }] });
  expect(await noticesOf(job.customer, 'temp_alert')).toHaveLength(1);
  await expect.poll(() => customerSocket.heard('temp_alert')).toMatchObject([{ valueC: 9 }]);

  await tapEach(phone, 'Problem', 'The cooling isn’t working');
  await phone.enter('Details (optional)', 'The fan has stopped');
  await tapEach(phone, 'Send to the office', 'Done');
  await phone.sees('Arrived at drop-off');
  expect(await ticketsOf(job.driver)).toMatchObject([{ orderId: job.id, urgent: true }]);
});

test('a driver is guided to the stop, and asked before arriving far from it', async ({
  carrier,
  openPhone,
}) => {
  const job = await jobAt(carrier, 'in_transit', {
    dropoff: { ...MARKET, note: 'Back door, ring the bell' },
  });
  await job.read({ valueC: 3.2 });
  const { lat, lng } = ROUND_THE_CORNER;
  const phone = await openPhone(job.driver, { gps: { paused: true, position: { lat, lng } } });
  await phone.tap('Active job');
  await phone.sees('Goods inwards · Back door, ring the bell');
  await phone.tap('Call');
  await phone.sees(`The phone opens tel:${MARKET.contactPhone}`);
  await phone.tap('Navigate');
  await phone.sees(new RegExp(`^The phone opens geo:${MARKET.lat},${MARKET.lng}`));

  await phone.sees(A_TURN);
  await phone.sees(/^Drop-off · [\d.]+ km · \d+ min$/);
  const { leg, route } = await job.view();
  expect(leg.route.line[0], 'a new route from where the vehicle is').not.toEqual(route.line[0]);
  await phone.look('job-driving');

  await expect(phone.locator('body')).toHaveAttribute('data-awake');
  await phone.tap('Account');
  await expect(phone.locator('body')).not.toHaveAttribute('data-awake');

  await tapEach(phone, 'Active job', 'Arrived at drop-off');
  await phone.sees('Are you at Mercado Modelo?');
  expect((await job.view()).status).toBe('in_transit');
  await phone.tap('Yes, I’m here');
  await phone.sees('Unload 500 kg · 1 pallet');
  await expect(phone.locator('body')).toHaveAttribute('data-haptic', 'success');
});

test('a delivery takes another name, a signature and "Cash not received"', async ({ carrier, openPhone }) => {
  const job = await jobAt(carrier, 'at_dropoff');
  const phone = await openPhone(job.driver, { gps: PARKED });
  await tapEach(phone, 'Active job', 'Delivered');
  await phone.enter('Received by', ' ');
  await phone.tap('Confirm delivery');
  await phone.sees('Enter the name of who received the load');
  await phone.sees('Say whether you received the cash');

  await phone.enter('Received by', "O'Brien & Sons <b>");
  await tapEach(phone, 'Cash not received', 'Add a signature');
  const pad = phone.getByRole('img', { name: 'Signature pad' });
  await pad.dragTo(pad, { sourcePosition: { x: 35, y: 140 }, targetPosition: { x: 175, y: 35 } });
  await phone.look('job-signature');
  await tapEach(phone, 'Done', 'Back', 'Keep editing');
  await phone.look('job-delivery');
  await phone.tap('Confirm delivery');
  await phone.sees('The customer has been told');

  expect(await job.view()).toMatchObject({ paymentStatus: 'unpaid', recipientName: "O'Brien & Sons <b>" });
  const [{ strokes }] = await carrier.db.selectFrom('signatures').select('strokes').execute();
  expect([strokes[0][0], strokes[0].at(-1)]).toEqual([
    [60, 240],
    [300, 60],
  ]);
});

test('a lost job is told on any screen and after a restart, but not one that was handed back', async ({
  carrier,
  openPhone,
}) => {
  const { customer, driver, ...first } = await jobAt(carrier, 'assigned');
  const take = async (status, booking) =>
    carrier.drive(driver, await carrier.book(customer, booking), status);
  const phone = await openPhone(driver, { gps: PARKED });
  await tapEach(phone, 'Active job', 'Hand back', 'The vehicle broke down');
  await phone.look('job-hand-back');
  await phone.tap('Hand back job');
  await phone.tap('Active job');
  await phone.sees('No job under way');
  await phone.look('job-none');
  expect((await viewAs(customer, first)).events.at(-1)).toMatchObject({
    status: 'requested',
    note: 'The vehicle broke down',
  });

  const loaded = await take('at_dropoff');
  await tapEach(phone, 'Delivered', 'Add a signature');
  await phone.sees('Sign here');
  await moveAsStaff(carrier, loaded, { to: 'cancelled', note: 'The market is closed today' });
  await phone.sees('Job cancelled');
  await phone.seesNo('Sign here');
  await phone.reload();
  await phone.sees('Keep the load cold, and ask the office where to take it.');
  await phone.sees('Reason: The market is closed today');
  await phone.look('job-cancelled');
  await tapEach(phone, 'I understand', 'Active job');

  const upcoming = await take('assigned', { scheduledAt: timeIn(carrier, 5 * HOUR) });
  const active = await take('assigned');
  await phone.sees('Arrived at pickup');
  const address = phone.url();
  await phone.goto('about:blank');
  await moveAsStaff(carrier, active, { to: 'requested' });
  await phone.goto(address);
  await phone.sees('This job is no longer yours');
  await phone.look('job-reassigned');
  await tapEach(phone, 'I understand', 'Account');
  await moveAsStaff(carrier, upcoming, { to: 'cancelled' });
  await phone.sees('Job cancelled');
  await phone.sees(upcoming.number);
  await phone.tap('I understand');
  await expect(phone.control('Account')).toHaveAttribute('aria-selected', 'true');
});
