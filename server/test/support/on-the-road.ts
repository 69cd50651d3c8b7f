import { METRES_A_DEGREE, orderRoutes, PING_INTERVAL_MS } from '@frostlane/core';
import { COLD_STORE } from './carrier';

export const southOfPickup = (metres) => ({
  lat: COLD_STORE.lat - metres / METRES_A_DEGREE,
  lng: COLD_STORE.lng,
});

/** Once this resolves, a socket has heard everything that its server had sent it. */
export const caughtUp = (socket) => socket.emitWithAck('ping', null);

/** An active job, with the driver's phone and the customer's map connected. */
export async function jobUnderWay(carrier, { status = 'assigned', mapUrl = carrier.url } = {}) {
  const [customer, driver] = await Promise.all([carrier.customer(), carrier.driver()]);
  const { id } = await carrier.drive(driver, await carrier.book(customer), status);
  const [map, phone] = await Promise.all([carrier.listen(customer, mapUrl), carrier.listen(driver)]);
  const time = (shift = 0) => new Date(carrier.clock.now().getTime() + shift).toISOString();

  /** Ten seconds pass, and the phone has a fix that is `age` old, by a clock that is `wrong`. */
  function nextFix(metresToPickup, { age = 0, wrong = 0, ...changes } = {}) {
    carrier.clock.skip(PING_INTERVAL_MS);
    const times = { at: time(wrong - age), sentAt: time(wrong) };
    return { orderId: id, ...southOfPickup(metresToPickup), heading: 0, ...times, ...changes };
  }
  const send = async (ping, socket = phone) => (await socket.emitWithAck('ping', ping)).outcome;

  return {
    id,
    customer,
    driver,
    map,
    phone,
    time,
    nextFix,
    send,
    ping: (metresToPickup, changes) => send(nextFix(metresToPickup, changes)),
    order: () => customer.call(orderRoutes.get, { id }),
    stored: () =>
      carrier.db.selectFrom('locationPings').selectAll().where('orderId', '=', id).orderBy('at').execute(),
    async seen(socket = map) {
      await caughtUp(socket);
      return socket.heard('ping');
    },
  };
}
