import { staffMemberRoutes, staffOrderRoutes, staffTariffRoutes, userRoutes } from '@frostlane/core';
import Fastify from 'fastify';
import { expect } from 'vitest';
import { createApi } from '../src/http/api';
import { outcome } from './support/driving';
import { test } from './support/fixtures';
import { allPages } from './support/pages';

const { add, setRole, remove, list, log } = staffMemberRoutes;

test('a removed member is out at once, and the log still names them', async ({ carrier }) => {
  const { admin, server } = carrier;
  const customer = await carrier.customer();
  await expect(admin.call(add, { email: customer.email, role: 'staff' })).rejects.toThrow('one of their own');
  const { id } = await admin.call(add, { email: ' Desk@Frostlane.TEST ', role: 'staff' });
  const desk = await server.signIn('desk@frostlane.test');
  const socket = await carrier.listen(desk);
  await desk.call(staffOrderRoutes.cancel, { id: (await carrier.book(customer)).id, reason: 'Booked twice' });

  expect(await outcome(admin.call(remove, { id: customer.id }))).toBe('not_found');
  await admin.call(remove, { id });
  expect(await outcome(desk.call(list))).toBe('signed_out');
  await expect.poll(() => socket.connected).toBe(false);
  expect(await (await server.signIn(desk.email)).call(userRoutes.me)).toMatchObject({ role: null });
  expect(await allPages(admin, log)).toMatchObject([
    { action: 'Removed staff access', by: admin.email, user: { name: desk.email } },
    { action: 'Cancelled an order', by: desk.email },
    { action: 'Added a member of staff', user: { id }, details: { role: 'staff' } },
  ]);
  expect(await allPages(admin, log, { staffId: id })).toHaveLength(1);
});

test('adding a member again leaves their role alone, and only a member has one to change', async ({
  carrier,
}) => {
  const { admin } = carrier;
  const other = await carrier.server.signInStaff('other@frostlane.test');
  await expect(admin.call(add, { email: ' Other@frostlane.test', role: 'staff' })).rejects.toThrow(
    'on the staff already',
  );
  expect(await other.call(userRoutes.me)).toMatchObject({ role: 'admin' });

  await admin.call(setRole, { id: other.id, role: 'staff' });
  expect(await outcome(other.call(setRole, { id: other.id, role: 'admin' }))).toBe('forbidden');
  expect(await allPages(admin, log)).toMatchObject([
    { action: 'Changed a staff role', user: { id: other.id }, details: { role: 'staff' } },
  ]);

  const customer = await carrier.customer();
  expect(await outcome(admin.call(setRole, { id: customer.id, role: 'admin' }))).toBe('not_found');
  expect(await customer.call(userRoutes.me)).toMatchObject({ role: 'customer' });
});

test('the last administrator stays, also when two remove each other at once', async ({ carrier }) => {
  const { admin } = carrier;
  expect(await outcome(admin.call(remove, { id: admin.id }))).toBe('last_admin');
  expect(await outcome(admin.call(setRole, { id: admin.id, role: 'staff' }))).toBe('last_admin');

  const other = await carrier.server.signInStaff('other@frostlane.test');
  const outcomes = await Promise.all([
    outcome(admin.call(remove, { id: other.id })),
    outcome(other.call(remove, { id: admin.id })),
  ]);
  expect(outcomes.filter((each) => each === 'ok')).toHaveLength(1);
  const winner = outcomes[0] === 'ok' ? admin : other;
  expect((await winner.call(list)).items).toMatchObject([{ id: winner.id, role: 'admin' }]);
});

test('a tariff change prices new orders, and leaves booked ones alone', async ({ carrier }) => {
  const { admin } = carrier;
  const customer = await carrier.customer();
  const before = await carrier.book(customer);
  const limits = { maxWeightKg: '1 000 kg', maxPallets: '3', minTempC: '−2' };
  await admin.call(staffTariffRoutes.saveType, {
    vehicleType: 'small_van',
    base: '20,00',
    perKm: '0',
    ...limits,
  });
  const terms = { driverSharePercent: '72,5 %', defaultCreditLimit: '300', topUpInstructions: 'Bank 1' };
  await admin.call(staffTariffRoutes.saveTerms, terms);

  const seen = ({ id }) => admin.call(staffOrderRoutes.get, { id });
  const after = await carrier.book(customer, { weightKg: 1000 });
  expect(await seen(after)).toMatchObject({
    vehicleType: 'small_van',
    priceQuote: '20.00',
    driverFee: '14.50',
  });
  expect(await seen(before)).toMatchObject({ priceQuote: before.priceQuote });
  expect(
    await outcome(admin.call(staffTariffRoutes.saveTerms, { ...terms, driverSharePercent: '101' })),
  ).toBe('invalid');
});

test('a staff write that would go unlogged cannot be served', () => {
  const api = createApi(Fastify(), { settings: { REQUESTS_PER_USER_MINUTE: 1 } }, {});
  expect(() => api.write({ ...remove, logged: undefined }, () => ({}))).toThrow('must say how it is logged');
  expect(() => api.answer(remove, () => ({}))).toThrow('must be served as a write');
});
