import { staffTicketRoutes, supportRoutes } from '@frostlane/core';
import { noticesOf, ticketsOf } from '../../server/test/support/driving';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

test('a customer gets help with an order, and the answer appears live', async ({ carrier, openPhone }) => {
  const customer = await carrier.customer();
  const order = await carrier.book(customer);
  const phone = await openPhone(customer);
  await phone.tap('Support');
  await phone.sees('How can we help?');
  await phone.look('support-empty');

  await phone.tap('Orders');
  await phone.tap(new RegExp(order.number));
  await phone.tap('Get help');
  await expect(phone.field('Subject')).toHaveValue(`Help with ${order.number}`);
  await phone.tap('Send');
  await phone.sees('Tell us what happened');
  await phone.look('new-ticket');
  await phone.enter('Message', 'Can the van use the <b>back</b> door?\nThe front is being painted.');
  await phone.tap('Send');
  await phone.sees(`Order ${order.number}`);

  const [{ id, orderId }] = await ticketsOf(customer);
  expect(orderId).toBe(order.id);
  await carrier.admin.call(staffTicketRoutes.reply, { id, message: 'Yes, we have told the driver.' });
  await phone.sees('Answered');
  await phone.sees('Yes, we have told the driver.');
  await expect.poll(() => noticesOf(customer, 'support_reply')).toMatchObject([{ read: true }]);
  await carrier.admin.call(staffTicketRoutes.close, { id });
  await phone.sees('Closed');

  const answer = `Thanks. The gate code is ${'4821'.repeat(12)}`;
  await phone.enter('Your message', answer);
  phone.link.set('cut');
  await expect(phone.control('Send')).toBeDisabled();
  await phone.look('ticket-offline');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  phone.link.set('up');
  await phone.tap('Send');
  await phone.sees('Open');
  await expect(phone.field('Your message')).toHaveValue('');
  await phone.sees(answer);
  await phone.look('ticket');
});

test('a driver reaches Support from Account, and picks the job that a ticket is about', async ({
  carrier,
  openPhone,
}) => {
  const driver = await carrier.driver();
  const job = await carrier.drive(driver, await carrier.book(await carrier.customer()));
  const { id } = await driver.call(supportRoutes.open, { subject: 'Payouts', message: 'Which day?' });
  await carrier.admin.call(staffTicketRoutes.reply, { id, message: 'Every Friday, by bank transfer.' });
  const phone = await openPhone(driver);
  await phone.tap('Account');
  await phone.tap('Support');
  await phone.tap('New ticket');
  await phone.enter('Subject', 'Waiting time');
  await phone.enter('Message', 'I waited 40 minutes at the dock.');
  await phone.tap(/^Order \(optional\)/);
  await phone.sees(new RegExp(job.number));
  await phone.look('ticket-order-picker');
  await phone.tap(new RegExp(job.number), 'radio');
  await phone.tap('Send');
  await phone.sees(`Order ${job.number}`);
  await phone.tap('Back');
  await phone.sees('You: I waited 40 minutes at the dock.');
  await phone.sees('Support: Every Friday, by bank transfer.');
  await phone.look('support');
});
