import { authRoutes, dispatchRoutes, orderRoutes, toRequest, userRoutes } from '@frostlane/core';
import { FIXED_PLACES } from '../src/fixed-geo';

const stopAt = (place) => ({ ...place, contactName: 'Dock office', contactPhone: '+59899123456' });

export const BOOKING = {
  pickup: stopAt(FIXED_PLACES[0]),
  dropoff: stopAt(FIXED_PLACES[1]),
  tempClass: 'chilled',
  weightKg: 500,
  pallets: 1,
  description: 'Cheese',
  vehicleType: 'small_van',
  paymentMethod: 'cash',
  // 18.00 + 2.0 km × 1.40
  priceQuote: '20.80',
};

/** Customers and drivers, on anything with the in-memory server's four methods. */
export function partiesOn(server) {
  let people = 0;

  const callWith = (token) => async (route, args) => {
    const { status, data } = await server.answer(toRequest(route, args), token);
    if (status !== 200) throw Object.assign(new Error(data.message), data, { status });
    return data;
  };

  async function signIn(email) {
    await callWith()(authRoutes.start, { email });
    const { token } = await callWith()(authRoutes.verify, { email, code: server.codeFor(email) });
    return { email, token, call: callWith(token) };
  }

  async function join(profile) {
    const person = await signIn(`person${++people}@frostlane.test`);
    const { id } = await person.call(userRoutes.saveProfile, { phone: '+59894555010', ...profile });
    return { ...person, id };
  }

  return {
    call: callWith(),
    signIn,
    async customer() {
      const customer = await join({ role: 'customer', name: 'Sample Customer' });
      return { ...customer, book: (changes) => customer.call(orderRoutes.book, { ...BOOKING, ...changes }) };
    },
    async driver() {
      const vehicle = {
        plate: `STP ${4000 + people}`,
        vehicleType: 'small_van',
        licenceExpiry: '2060-01-01',
      };
      const driver = await join({ role: 'driver', name: 'Sample Driver', ...vehicle });
      await server.approve(driver.id);
      await driver.call(dispatchRoutes.setOnline, { online: true });
      return driver;
    },
  };
}
