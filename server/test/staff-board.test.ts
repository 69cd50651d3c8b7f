import {
  DAY,
  dispatchRoutes,
  HOUR,
  MINUTE,
  needsAttention,
  staffBoardRoutes,
  staffOrderRoutes,
  staffTicketRoutes,
  supportRoutes,
  trackingRoutes,
} from '@frostlane/core';
import { expect } from 'vitest';
import { jobAt, timeIn } from './support/driving';
import { test } from './support/fixtures';
import { southOfPickup } from './support/on-the-road';
import { allPages } from './support/pages';

const board = ({ admin }) => admin.call(staffBoardRoutes.get);
const concerns = async (carrier) => needsAttention(await board(carrier), carrier.clock.now());

test('"Needs attention" holds each kind of problem, worst first, until it is dealt with', async ({
  carrier,
}) => {
  const { admin } = carrier;
  const job = await jobAt(carrier, 'in_transit');
  const ping = (metres) =>
    job.driver.call(trackingRoutes.ping, { orderId: job.id, ...southOfPickup(metres), at: timeIn(carrier) });
  const later = await carrier.book(job.customer, { scheduledAt: timeIn(carrier, HOUR + 10 * MINUTE) });
  await carrier.drive(await carrier.driver(), later, 'assigned');
  const unwanted = await carrier.book(job.customer);
  await ping(0);
  await carrier.advance(3 * MINUTE);
  expect(await concerns(carrier)).toEqual([]);

  await carrier.advance(12 * MINUTE);
  const ticket = await job.driver.call(dispatchRoutes.reportProblem, { id: job.id, message: 'Flat tyre' });
  await job.customer.call(supportRoutes.open, { subject: 'Not urgent', message: 'A question' });
  await job.read({ valueC: 9 });
  await job.read({ valueC: 3 });
  expect(await concerns(carrier)).toMatchObject([
    { kind: 'temperature', about: { id: job.id, valueC: 9, driverPhone: '+59898111222' } },
    { kind: 'ticket', about: { id: ticket.id } },
    { kind: 'silent', about: { id: job.id }, minutes: 15 },
    { kind: 'unassigned', about: { id: unwanted.id } },
    { kind: 'not_started', about: { id: later.id } },
  ]);
  expect(await board(carrier)).toMatchObject({ vehicles: [{ id: job.id }], waitingForDriver: 1 });

  await ping(200);
  await admin.call(staffOrderRoutes.handleAlert, { id: job.id });
  await admin.call(staffTicketRoutes.reply, { id: ticket.id, message: 'Help is coming' });
  await admin.call(staffOrderRoutes.assign, { id: unwanted.id, driverId: (await carrier.driver()).id });
  await admin.call(staffOrderRoutes.cancel, { id: later.id, reason: 'Booked twice' });
  expect(await concerns(carrier)).toEqual([]);
  expect(await job.view()).toMatchObject({ flagged: true });
  await expect
    .poll(async () => (await admin.call(staffOrderRoutes.track, { id: job.id })).lines)
    .toEqual([[0, 200].map(southOfPickup).map(({ lng, lat }) => [lng, lat])]);

  await job.read({ valueC: 11 });
  await carrier.advance(4 * MINUTE);
  await ping(400);
  expect(await concerns(carrier)).toMatchObject([
    { kind: 'temperature', about: { valueC: 11 } },
    { kind: 'silent', about: { id: unwanted.id, lastPing: null } },
  ]);
});

test("today's figures count only today, and only measured loads as in range", async ({ carrier }) => {
  for (const valueC of [2, 9, 4, null]) {
    const job = await jobAt(carrier, 'in_transit');
    if (valueC) await job.read({ valueC });
    await carrier.drive(job.driver, job);
  }
  expect(await board(carrier)).toMatchObject({
    deliveredToday: 4,
    inRangePercent: 66.7,
    alerts: [{ valueC: 9 }],
  });
  await carrier.advance(DAY);
  expect(await board(carrier)).toMatchObject({ deliveredToday: 0, inRangePercent: null });
});

test('the ticket queue puts urgent ones first, then those that have waited longest', async ({ carrier }) => {
  const { admin } = carrier;
  const job = await jobAt(carrier, 'in_transit');
  const opened = [];
  for (const subject of ['First', 'Second', 'Third']) {
    opened.push(await job.customer.call(supportRoutes.open, { subject, message: 'Hello' }));
  }
  await carrier.advance(MINUTE);
  const urgent = await job.driver.call(dispatchRoutes.reportProblem, { id: job.id, message: 'Flat tyre' });
  await carrier.driver({ approved: false });
  const subjects = async (filter) =>
    (await allPages(admin, staffTicketRoutes.list, filter)).map(({ subject }) => subject);

  expect(await subjects({ status: 'open' })).toEqual([urgent.subject, 'First', 'Second', 'Third']);
  await carrier.advance(MINUTE);
  await admin.call(staffTicketRoutes.reply, { id: opened[0].id, message: 'Hello' });
  expect(await subjects({ status: 'answered' })).toEqual(['First']);
  expect(await subjects({ userId: job.customer.id })).toEqual(['First', 'Third', 'Second']);
  expect(await subjects({ orderId: job.id })).toEqual([urgent.subject]);
  expect(await admin.call(staffBoardRoutes.badges)).toEqual({ driversToApprove: 1, openTickets: 3 });
});
