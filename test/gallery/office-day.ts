import {
  DAY,
  deletionRoutes,
  dispatchRoutes,
  HOUR,
  MINUTE,
  OFFER_LASTS_MS,
  staffCustomerRoutes,
  staffDriverRoutes,
  staffMemberRoutes,
  staffOrderRoutes,
  staffTicketRoutes,
  supportRoutes,
  trackingRoutes,
} from '@frostlane/core';
import { timeIn } from '../../server/test/support/driving';

/** Puts a vehicle this share of the way along its order's route. */
export function pingAlong(carrier, driver, { id, route: { line } }, share) {
  const [lng, lat] = line[Math.floor(share * line.length)];
  return driver.call(trackingRoutes.ping, { orderId: id, lat, lng, at: timeIn(carrier) });
}

/** A working day with one of each kind of order, driver and problem. `name`, `text` and `trip` replace the plain words. */
export async function busyDay(carrier, { name = undefined, text = undefined, trip = {} } = {}) {
  const { admin } = carrier;
  const named = name && { name, businessName: name };
  const hire = (profile) => carrier.driver({ vehicleType: 'large_truck', ...named, ...profile });
  const customer = await carrier.customer({ wallet: '1250.00', ...named });
  await admin.call(staffCustomerRoutes.setCreditLimit, { id: customer.id, creditLimit: '5000' });
  const book = (paymentMethod, changes) =>
    carrier.book(customer, { vehicleType: 'large_truck', paymentMethod, ...trip, ...changes });
  const dayIn = (days) => timeIn(carrier, days * DAY).slice(0, 10);

  const driver = await hire({ licenceExpiry: dayIn(12) });
  const read = ({ id }, valueC) =>
    driver.call(dispatchRoutes.addReading, { id, at: timeIn(carrier), valueC });
  const paid = await carrier.drive(driver, await book('wallet'), 'in_transit');
  for (const valueC of [2.8, 3.4]) {
    await read(paid, valueC);
    carrier.clock.skip(5 * MINUTE);
  }
  await carrier.drive(driver, paid);
  const invoiced = await carrier.drive(driver, await book('invoice'));
  const cancelled = await carrier.drive(driver, await book('cash'), 'at_dropoff');
  await admin.call(staffOrderRoutes.cancel, { id: cancelled.id, reason: text ?? 'The shop is closed' });
  const delivery = { status: 'delivered', recipientName: name ?? 'Night porter', cashCollected: true };
  // Refused, and kept as a late report.
  await driver
    .call(dispatchRoutes.stage, { id: cancelled.id, at: timeIn(carrier), ...delivery })
    .catch(() => {});

  const upcoming = await book('wallet', { scheduledAt: timeIn(carrier, 1.1 * HOUR) });
  await carrier.drive(await hire(), upcoming, 'assigned');
  const silentDriver = await hire();
  const silent = await carrier.drive(silentDriver, await book('wallet'), 'assigned');
  await pingAlong(carrier, silentDriver, silent, 0.2);
  const unassigned = await book('cash');
  await carrier.advance(OFFER_LASTS_MS);

  const warm = await carrier.drive(driver, await book('cash'), 'in_transit');
  for (const valueC of [3.2, 9]) await read(warm, valueC);
  const ticket = await customer.call(supportRoutes.open, {
    orderId: warm.id,
    subject: text ?? 'A warm reading on the way',
    message: text ?? 'How long was the load that warm?',
  });
  await admin.call(staffTicketRoutes.reply, {
    id: ticket.id,
    message: text ?? 'We are ringing the driver now.',
  });
  await customer.call(supportRoutes.reply, { id: ticket.id, message: text ?? 'Thank you' });

  const uncovered = await carrier.book(await carrier.customer({ businessName: 'Sample Grocer', ...named }), {
    paymentMethod: 'wallet',
    ...trip,
  });
  const leaver = await carrier.customer({ wallet: '42.00', businessName: 'Sample Bakery', ...named });
  await leaver.call(deletionRoutes.request);
  await hire({ online: false });
  const applicant = await hire({ approved: false, vehicleType: 'medium_truck' });
  const suspended = await hire({ vehicleType: 'small_van' });
  await admin.call(staffDriverRoutes.suspend, {
    id: suspended.id,
    reason: text ?? 'The cooling unit failed its check',
  });
  await admin.call(staffDriverRoutes.setLicence, { id: suspended.id, licenceExpiry: dayIn(-3) });
  const desk = name ? 'the-night-desk-of-the-northern-cold-store' : 'night-desk';
  await admin.call(staffMemberRoutes.add, { email: `${desk}@frostlane.test`, role: 'staff' });

  return {
    orders: { paid, invoiced, cancelled, upcoming, silent, unassigned, warm, uncovered },
    people: { customer, leaver, driver, applicant, suspended },
    member: await carrier.server.signIn(`${desk}@frostlane.test`),
    ticket,
    ping: () => pingAlong(carrier, driver, warm, 0.6),
  };
}
