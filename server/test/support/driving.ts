import { dispatchRoutes, notificationRoutes, orderRoutes, supportRoutes } from '@frostlane/core';

export const A_WHOLE_JOB = [
  { status: 'at_pickup' },
  { valueC: 3 },
  { status: 'in_transit' },
  { valueC: 9 },
  { status: 'at_dropoff' },
  { valueC: 3 },
  { status: 'delivered', recipientName: 'Goods inwards', cashCollected: true, signature: [[[10, 20]]] },
];

/** The server's time, some milliseconds on. */
export const timeIn = (carrier, ms = 0) => new Date(carrier.clock.now().getTime() + ms).toISOString();

export const timeline = (order) => order.events.map(({ status }) => status);

export async function offeredIds(driver) {
  const { items } = await driver.call(dispatchRoutes.offers);
  return items.map(({ id }) => id);
}

export async function noticesOf(user, kind) {
  const { items } = await user.call(notificationRoutes.list, { limit: 100 });
  return items.filter((notice) => notice.kind === kind);
}

export const ticketsOf = async (user) => (await user.call(supportRoutes.list)).items;

/** The code of a refusal, or "ok". */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (refusal) => refusal.problem?.code ?? refusal.code,
  );

/** A new customer's order, which a new driver has taken as far as `status`. */
export async function jobAt(carrier, status, booking = {}) {
  const customer = await carrier.customer({ wallet: '500.00' });
  const driver = await carrier.driver({ vehicleType: booking.vehicleType ?? 'small_van' });
  const { id } = await carrier.drive(driver, await carrier.book(customer, booking), status);
  return {
    id,
    customer,
    driver,
    view: () => customer.call(orderRoutes.get, { id }),
    stage: (report, key) => driver.call(dispatchRoutes.stage, { id, at: timeIn(carrier), ...report }, key),
    read: (report, key) =>
      driver.call(dispatchRoutes.addReading, { id, at: timeIn(carrier), ...report }, key),
  };
}
