import { notificationRoutes, staffTicketRoutes, supportRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { test } from './support/fixtures';

const question = { subject: 'A dented box', message: 'One box came dented.' };

test('a ticket is answered, closed and reopened, live for both sides', async ({ carrier }) => {
  const { admin } = carrier;
  const customer = await carrier.customer();
  const sockets = [await carrier.listen(customer), await carrier.listen(admin)];
  const { id, status } = await customer.call(supportRoutes.open, question);

  const answer = "O'Brien & Sons <b>\nمطعم النور";
  const steps = [
    await admin.call(staffTicketRoutes.reply, { id, message: answer }),
    await admin.call(staffTicketRoutes.close, { id }),
    await customer.call(supportRoutes.reply, { id, message: 'One more thing' }),
  ];
  expect([status, ...steps.map((step) => step.status)]).toEqual(['open', 'answered', 'closed', 'open']);

  const thread = await customer.call(supportRoutes.get, { id });
  expect(thread.messages).toMatchObject([
    { fromStaff: false, body: question.message },
    { fromStaff: true, body: answer },
    { fromStaff: false, body: 'One more thing' },
  ]);
  expect(await admin.call(staffTicketRoutes.get, { id })).toMatchObject(thread);
  for (const socket of sockets) {
    await expect.poll(() => socket.heard('changed').filter((change) => change.id === id)).toHaveLength(4);
  }
  expect(sockets[0].heard('notification')).toMatchObject([{ kind: 'support_reply', ticketId: id }]);
});

test("the list is paged, with each ticket's order and the start of its last message", async ({ carrier }) => {
  const customer = await carrier.customer();
  const order = await carrier.book(customer);
  const { id } = await customer.call(supportRoutes.open, { ...question, orderId: order.id });
  await customer.call(supportRoutes.open, question);
  await carrier.admin.call(staffTicketRoutes.reply, { id, message: `Sorry.\n\n${'🧊'.repeat(200)}` });

  const first = await customer.call(supportRoutes.list, { limit: 1 });
  expect(first.items).toMatchObject([{ orderNumber: null, lastMessage: { preview: question.message } }]);
  expect(await customer.call(supportRoutes.list, { limit: 1, cursor: first.next })).toMatchObject({
    items: [
      { orderNumber: order.number, lastMessage: { preview: `Sorry. ${'🧊'.repeat(133)}…`, fromStaff: true } },
    ],
    next: null,
  });
});

test("someone else's ticket or order does not exist", async ({ carrier }) => {
  const [customer, stranger] = [await carrier.customer(), await carrier.driver()];
  const order = await carrier.book(customer);
  const { id } = await customer.call(supportRoutes.open, question);
  const closed = await carrier.admin.call(staffTicketRoutes.close, { id });

  for (const [route, args] of [
    [supportRoutes.get, { id }],
    [supportRoutes.reply, { id, message: 'Hello' }],
    [supportRoutes.open, { ...question, orderId: order.id }],
  ]) {
    await expect(stranger.call(route, args)).rejects.toMatchObject({ status: 404 });
  }
  expect((await stranger.call(supportRoutes.list)).items).toEqual([]);
  expect(closed).toMatchObject(await customer.call(supportRoutes.get, { id }));
});

test('a reply sent twice with its key is stored and notified once', async ({ carrier }) => {
  const customer = await carrier.customer();
  const { id } = await customer.call(supportRoutes.open, question);
  await Promise.all(
    [1, 2].map(() => carrier.admin.call(staffTicketRoutes.reply, { id, message: 'Sorry' }, 'key')),
  );
  expect((await customer.call(supportRoutes.get, { id })).messages).toHaveLength(2);
  expect(await customer.call(notificationRoutes.unread)).toEqual({ unread: 1 });
});

test('a full ticket asks for a new one', async ({ carrier }) => {
  const customer = await carrier.customer();
  const { id } = await customer.call(supportRoutes.open, question);
  const filler = { ticketId: id, fromStaff: false, body: 'Again', at: carrier.clock.now() };
  await carrier.db.insertInto('ticketMessages').values(Array(198).fill(filler)).execute();

  const reply = () => customer.call(supportRoutes.reply, { id, message: 'Last' });
  expect((await reply()).messages).toHaveLength(200);
  await expect(reply()).rejects.toMatchObject({ status: 409, code: 'ticket_full' });
});
