import {
  DAY,
  dispatchRoutes,
  HOUR,
  MINUTE,
  notificationRoutes,
  orderRoutes,
  staffTicketRoutes,
  supportRoutes,
} from '@frostlane/core';
import { expect } from 'vitest';
import { assignDriver } from '../src/dispatch/assign';
import { finishDelivery } from '../src/dispatch/delivery';
import { asStaff, moveAsStaff } from './support/back-office';
import { test } from './support/fixtures';

const TRIP = 'FL-10001 to Mercado Modelo.';

const inboxOf = async ({ call }) => (await call(notificationRoutes.list)).items.toReversed();

const newsOf = async (user) =>
  (await inboxOf(user))
    .filter(({ kind }) => kind === 'status')
    .map(({ title, body }) => body.replace(TRIP, `${title}.`));

const mailTo = ({ mailbox }, { email }) =>
  mailbox.letters
    .filter(({ to, subject }) => to === email && subject !== 'Your Frostlane code')
    .map(({ subject }) => subject);

test.for([
  ['up', []],
  ['down', ['Temperature alert: FL-10001', 'Support has replied']],
])(
  'a delivery with a bad reading and a reply notifies once for each, with the socket %s',
  async ([link, mail], { carrier }) => {
    const [customer, driver] = [await carrier.customer(), await carrier.driver({ plate: 'STP 4821' })];
    const socket = link === 'up' && (await carrier.listen(customer));
    const order = await carrier.drive(driver, await carrier.book(customer), 'in_transit');
    const at = carrier.clock.now().toISOString();
    for (const valueC of [3, 9, 9])
      await driver.call(dispatchRoutes.addReading, { id: order.id, valueC, at });
    await carrier.advance(MINUTE);
    const ticket = await customer.call(supportRoutes.open, { subject: 'Too warm?', message: 'Is it safe?' });
    await carrier.admin.call(staffTicketRoutes.reply, { id: ticket.id, message: 'The door was open.' });
    await carrier.drive(driver, order);
    await carrier.advance(MINUTE);

    const status = (title, body = TRIP) => ({ kind: 'status', title, body, orderId: order.id });
    const inbox = await inboxOf(customer);
    expect(inbox).toMatchObject([
      status('We’re finding you a driver'),
      status('Your driver is on the way', `${TRIP} Sample Driver (STP 4821) will collect your load.`),
      status('Your driver is at the pickup'),
      status('Your load is on its way'),
      { kind: 'temp_alert', title: expect.stringContaining('9.0 °C'), orderId: order.id },
      { kind: 'support_reply', body: 'The door was open.', ticketId: ticket.id },
      status('Your load has arrived'),
      status('Your load was delivered', `${TRIP} Received by Goods inwards.`),
    ]);
    expect(mailTo(carrier, customer)).toEqual(mail);
    expect(await newsOf(driver)).toEqual([]);
    if (socket) await expect.poll(() => socket.heard('notification')).toEqual(inbox);
  },
);

test('a refused wallet is not said to be finding a driver', async ({ carrier }) => {
  const customer = await carrier.customer();
  await carrier.book(customer, { paymentMethod: 'wallet' });
  await carrier.advance(HOUR);
  expect(await newsOf(customer)).toEqual([
    'Your wallet doesn’t cover this order. Top up and retry, or change how you pay. Then we’ll look for a driver.',
    expect.stringMatching(/^We cancelled your order\. Reason: /),
  ]);
});

test('a hand-back, a search that fails and a retry are each told for what they are', async ({ carrier }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const { id } = await carrier.drive(driver, await carrier.book(customer), 'assigned');
  await driver.call(dispatchRoutes.handBack, { id, reason: 'Flat tyre!' });
  await carrier.advance(15 * MINUTE);
  await customer.call(dispatchRoutes.retry, { id });
  await carrier.advance(0);

  expect((await newsOf(customer)).slice(2)).toEqual([
    'Your driver handed the job back. Reason: Flat tyre! We’re finding you another driver.',
    'We couldn’t find a driver. You can retry, or cancel at no charge.',
    'We’re looking for a driver again.',
  ]);
  expect(mailTo(carrier, customer)).toEqual(['Order update: FL-10001']);
  expect(await newsOf(driver)).toEqual([]);
});

test('an upcoming job is not said to be on the way, and both hear when it lapses', async ({ carrier }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver({ plate: 'STP 4821' })];
  const scheduledAt = new Date(carrier.clock.now().getTime() + DAY).toISOString();
  await carrier.drive(driver, await carrier.book(customer, { scheduledAt }), 'assigned');
  await carrier.advance(DAY);

  expect((await newsOf(customer)).slice(1)).toEqual([
    'A driver is booked for your pickup. Sample Driver (STP 4821) will collect your load. Tracking starts when the driver sets off.',
    'Your driver can’t make the pickup. We’re finding you another driver.',
  ]);
  expect(await newsOf(driver)).toEqual([
    'This job is no longer yours. Reason: Not started by the pickup time.',
  ]);
});

test('drivers hear of a job that is taken away, given or cancelled by someone else', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '50.00' });
  const [first, second] = [
    await carrier.driver(),
    await carrier.driver({ name: 'Relief', plate: 'STP 4821' }),
  ];
  const { id } = await carrier.drive(
    first,
    await carrier.book(customer, { paymentMethod: 'wallet' }),
    'assigned',
  );
  await asStaff(carrier, (work, staff) => assignDriver(work, id, second.id, staff));
  await customer.call(orderRoutes.cancel, { id });
  await carrier.advance(0);

  expect((await newsOf(customer)).slice(2)).toEqual([
    'We’re changing your driver.',
    expect.stringContaining('Relief (STP 4821) will collect your load.'),
    'You cancelled your order. The hold on your wallet was released.',
  ]);
  expect(await newsOf(first)).toEqual(['This job is no longer yours. Reason: Passed to another driver.']);
  expect(await newsOf(second)).toEqual([
    expect.stringContaining('The office gave you a job. Pick up at Frigorífico Kali.'),
    'The customer cancelled your job.',
  ]);
  expect([customer, first, second].map((user) => mailTo(carrier, user).length)).toEqual([0, 1, 2]);
});

test("staff's cancellation gives its reason to both, and so does turning it into a delivery", async ({
  carrier,
}) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const order = await carrier.drive(driver, await carrier.book(customer), 'in_transit');
  await moveAsStaff(carrier, order, { to: 'cancelled', note: 'The market is shut' });
  await carrier.advance(0);
  const delivery = { recipientName: 'Night porter', cashCollected: true };
  await asStaff(carrier, (work, staff) => finishDelivery(work, order.id, staff, delivery));

  expect((await newsOf(customer)).slice(4)).toEqual([
    'We cancelled your order. Reason: The market is shut.',
    'Your load was delivered after all. Received by Night porter. The cancellation reached the driver too late, so the delivery is charged.',
  ]);
  expect(await newsOf(driver)).toEqual([
    'The office cancelled your job. Reason: The market is shut. Keep the load cold, and ask Support where to take it.',
    'The office marked your job delivered.',
  ]);
  expect(mailTo(carrier, customer)).toEqual(['Order update: FL-10001']);
});

test("an offer leaves the drivers' inboxes once it is taken", async ({ carrier }) => {
  const [winner, loser] = [await carrier.driver(), await carrier.driver()];
  const offers = async () => (await inboxOf(loser)).filter(({ kind }) => kind === 'offer');
  const order = await carrier.book(await carrier.customer());
  await carrier.advance(0);
  expect(await offers()).toHaveLength(1);
  await carrier.drive(winner, order, 'assigned');
  expect(await offers()).toEqual([]);
});
