import {
  authRoutes,
  DAY,
  MINUTE,
  notificationRoutes,
  staffTicketRoutes,
  supportRoutes,
  userRoutes,
} from '@frostlane/core';
import { apiClient } from '@frostlane/dev-server';
import { expect } from 'vitest';
import { test } from './support/fixtures';

/** Empties the mailbox, answers a new ticket of the user's, and runs the jobs that follow. */
async function answerTicket(carrier, user, message = 'We have refunded the box.') {
  const { id } = await user.call(supportRoutes.open, { subject: message, message });
  carrier.mailbox.letters.length = 0;
  await carrier.admin.call(staffTicketRoutes.reply, { id, message });
  await carrier.advance(0);
}

const socketsOf = ({ server }, { id }) => server.services.sockets.in(id).fetchSockets();

test('a user who is away gets one e-mail, in which typed text is never a header', async ({ carrier }) => {
  const customer = await carrier.customer();
  await customer.call(userRoutes.savePreferences, { notificationsOn: false });
  await answerTicket(carrier, customer, 'Пекарня <b>\r\nBcc: other@frostlane.test');
  await carrier.advance(MINUTE);
  expect(carrier.mailbox.letters).toMatchObject([
    {
      to: customer.email,
      subject: 'Support has replied',
      text: expect.stringContaining('Пекарня <b> Bcc: other@frostlane.test'),
    },
  ]);
});

test('a user who signs in by phone gets a text at that number', async ({ carrier }) => {
  const phone = '+59899123456';
  await carrier.call(authRoutes.start, { phone });
  const { token } = await carrier.call(authRoutes.verify, { phone, code: carrier.mailbox.codeFor(phone) });
  const call = apiClient(carrier.url, token);
  await call(userRoutes.saveProfile, { role: 'customer', name: 'Sample Customer', phone: '+59894555010' });
  await answerTicket(carrier, { call });
  expect(carrier.mailbox.letters).toMatchObject([{ channel: 'sms', to: phone }]);
});

test('a user who is connected to another process gets no e-mail', async ({ carrier }) => {
  const customer = await carrier.customer();
  const socket = await carrier.listen(customer, (await carrier.addServer()).url);
  await expect.poll(() => socketsOf(carrier, customer)).toHaveLength(1);
  await answerTicket(carrier, customer);
  await carrier.advance(MINUTE);
  await expect.poll(() => socket.heard('notification')).toHaveLength(1);
  expect(carrier.mailbox.letters).toEqual([]);
});

test.for([
  ['unread', 1],
  ['read', 0],
])(
  'when a socket drops just after an alert that is %s, %d e-mails follow',
  async ([state, sent], { carrier }) => {
    const customer = await carrier.customer();
    const socket = await carrier.listen(customer);
    await answerTicket(carrier, customer);
    expect(carrier.mailbox.letters).toEqual([]);

    if (state === 'read') await customer.call(notificationRoutes.markAllRead);
    socket.close();
    await expect.poll(() => socketsOf(carrier, customer)).toHaveLength(0);
    await carrier.advance(MINUTE);
    expect(carrier.mailbox.letters).toHaveLength(sent);
  },
);

test.for([
  ['ten minutes', 1, 10 * MINUTE],
  ['a day', 0, DAY],
])('after mail was down for %s, %d e-mails follow', async ([, sent, outage], { carrier }) => {
  const customer = await carrier.customer();
  carrier.mailbox.down = true;
  await answerTicket(carrier, customer);
  carrier.mailbox.down = false;
  await carrier.advance(outage);
  await carrier.advance(outage);
  expect(carrier.mailbox.letters).toHaveLength(sent);
});
