import { dispatchRoutes, notificationRoutes, staffDriverRoutes, userRoutes } from '@frostlane/core';
import { expect } from 'vitest';
import { addStaff } from '../src/users/staff';
import { test } from './support/fixtures';

const customerProfile = { role: 'customer', name: 'Sample Customer', phone: '+59894555010' };
const driverProfile = {
  ...customerProfile,
  role: 'driver',
  plate: 'STP 4821',
  vehicleType: 'small_van',
  licenceExpiry: '2060-01-01',
};

test('a profile is stored tidied, and its role is chosen once', async ({ carrier }) => {
  const { call } = await carrier.server.signIn('new@frostlane.test');
  await expect(call(userRoutes.saveProfile, { ...customerProfile, role: 'admin' })).rejects.toMatchObject({
    status: 400,
  });
  const typed = { role: 'customer', name: " O'Brien & Sons <b> ", phone: '099 123 456', businessName: ' ' };
  expect(await call(userRoutes.saveProfile, typed)).toMatchObject({
    name: "O'Brien & Sons <b>",
    phone: '+59899123456',
    businessName: null,
    businessType: 'individual',
  });
  for (const user of [{ call }, carrier.admin]) {
    await expect(user.call(userRoutes.saveProfile, driverProfile)).rejects.toMatchObject({
      code: 'role_chosen',
    });
  }
});

test('a driver goes online once staff approve the vehicle, and is told once', async ({ carrier }) => {
  const driver = await carrier.driver({ approved: false });
  const goOnline = () => driver.call(dispatchRoutes.setOnline, { online: true });
  await expect(goOnline()).rejects.toMatchObject({ code: 'not_approved' });
  await expect(driver.call(staffDriverRoutes.approve, { id: driver.id })).rejects.toMatchObject({
    status: 403,
  });

  await carrier.admin.call(staffDriverRoutes.approve, { id: driver.id });
  await carrier.admin.call(staffDriverRoutes.approve, { id: driver.id, maxWeightKg: '650 kg' });
  expect((await goOnline()).driver).toMatchObject({
    online: true,
    maxWeightKg: 650,
    maxPallets: 2,
    minTempC: 0,
  });
  expect((await driver.call(notificationRoutes.list)).items).toMatchObject([
    { title: 'Your vehicle is approved' },
  ]);
});

test('a changed plate or type needs approval again, and nothing else does', async ({ carrier }) => {
  const driver = await carrier.driver(driverProfile);
  const save = async (changes) =>
    (await driver.call(userRoutes.saveProfile, { ...driverProfile, ...changes })).driver;
  expect(await save({ name: 'Night shift', plate: 'stp-4821' })).toMatchObject({
    approved: true,
    online: true,
  });
  expect(await save({ plate: 'STP 4822' })).toMatchObject({ approved: false, online: false });
  await carrier.admin.call(staffDriverRoutes.approve, { id: driver.id });
  expect(await save({ plate: 'STP 4822', vehicleType: 'large_truck' })).toMatchObject({ approved: false });
});

test('a vehicle cannot take a registered plate, or change during a job', async ({ carrier }) => {
  const [owner, other] = [await carrier.driver(driverProfile), await carrier.driver()];
  await expect(
    other.call(userRoutes.saveProfile, { ...driverProfile, plate: 'stp-4821' }),
  ).rejects.toMatchObject({
    fields: { plate: 'Another driver has registered this plate' },
  });
  await carrier.drive(owner, await carrier.book(await carrier.customer()), 'at_pickup');
  await expect(owner.call(userRoutes.saveProfile, { ...driverProfile, plate: 'STP 1' })).rejects.toThrow(
    'Finish or hand back your jobs',
  );
});

test('a preference changes alone, and Invoice lasts only while the profile is a business', async ({
  carrier,
}) => {
  const { call } = await carrier.customer();
  const prefer = (changes) => call(userRoutes.savePreferences, changes);
  await prefer({ preferredPayment: 'invoice' });
  await prefer({ notificationsOn: false });
  expect(await prefer({})).toMatchObject({ preferredPayment: 'invoice', notificationsOn: false });

  expect(await call(userRoutes.saveProfile, customerProfile)).toMatchObject({ preferredPayment: null });
  await expect(prefer({ preferredPayment: 'invoice' })).rejects.toThrow('Invoice is for businesses');
  await prefer({ preferredPayment: 'cash' });
  expect(await prefer({ preferredPayment: null })).toMatchObject({ preferredPayment: null });
});

test('staff are made from a new or unused address, never from a customer or a driver', async ({
  carrier,
}) => {
  const add = (email, role) => addStaff({ db: carrier.db, now: carrier.clock.now() }, email, role);
  const roleOf = async ({ call }) => (await call(userRoutes.me)).role;

  const { id } = await add('desk@frostlane.test', 'staff');
  const desk = await carrier.server.signIn('desk@frostlane.test');
  expect([desk.id, await roleOf(desk)]).toEqual([id, 'staff']);
  await add(desk.email, 'admin');
  expect(await roleOf(desk)).toBe('admin');

  const early = await carrier.server.signIn('early@frostlane.test');
  await add(early.email, 'staff');
  expect(await roleOf(early)).toBe('staff');

  for (const role of ['customer', 'driver']) {
    const user = await carrier[role]();
    expect([await add(user.email, 'admin'), await roleOf(user)]).toEqual([undefined, role]);
  }
});
