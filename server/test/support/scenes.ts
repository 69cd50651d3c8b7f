import * as core from '@frostlane/core';
import { startSession } from '../../src/auth/sessions';
import { contextOf } from '../../src/services';
import { findOrCreateUser } from '../../src/users/users';
import { COLD_STORE, MARKET } from './carrier';
import { timeIn } from './driving';

const USUAL = {
  ...COLD_STORE,
  tokenHash: '0'.repeat(64),
  ...{
    q: 'Cheese',
    limit: 5,
    rating: 4,
    online: true,
    valueC: 9,
    heading: 90,
    signature: [[[1, 2]]],
    cashCollected: true,
  },
  ...{
    subject: 'Late',
    message: 'Where is it?',
    reason: 'Ill',
    reference: 'T-1',
    recipientName: 'Goods inwards',
  },
  ...{
    amount: 5,
    creditLimit: 99_999,
    month: '2047-03',
    licenceExpiry: '2060-01-01',
    token: 'push',
    platform: 'ios',
  },
  ...{ maxWeightKg: 800, maxPallets: 2, minTempC: 0, base: 18, perKm: 1.4, vehicleType: 'small_van' },
  ...{ driverSharePercent: 80, defaultCreditLimit: 200, topUpInstructions: 'By transfer', z: 0, x: 0, y: 0 },
};

/** How far an order must have got for each action on it. Any other takes a delivered one. */
const STATUS_FOR = {
  requested: /\/(accept|decline|assign|cancel|pay|drivers)$/,
  assigned: /\/(start|hand-back|pings)$/,
  at_dropoff: /\/(stage|readings|problem|finish|handle-alert)$/,
};

/**
 * Gives, for a route's name, a caller and values with which it succeeds. Where a success may use them up,
 * `spent` is true, and the next try needs new ones.
 */
export async function scenesOn(carrier) {
  const { admin } = carrier;
  const [customer, driver, otherCustomer, otherDriver] = await Promise.all(
    [1, 2].flatMap(() => [carrier.customer({ wallet: '999999' }), carrier.driver()]),
  );
  await admin.call(core.staffCustomerRoutes.setCreditLimit, { id: customer.id, creditLimit: 999_999 });
  const booking = await carrier.booking(customer, { paymentMethod: 'invoice' });
  let count = 0;
  let lastJob;

  async function order(name) {
    const status = Object.keys(STATUS_FOR).find((each) => STATUS_FOR[each].test(name));
    const { id } = await customer.call(core.orderRoutes.book, booking);
    if (name.endsWith('/retry')) await carrier.advance(core.OFFER_LASTS_MS);
    else if (status !== 'requested') {
      if (lastJob)
        await admin.call(core.staffOrderRoutes.cancel, { id: lastJob, reason: 'Next' }).catch(() => {});
      await carrier.drive(driver, { id }, status);
      lastJob = id;
    }
    if (name.endsWith('/refund')) await customer.call(core.paymentRoutes.pay, { id });
    if (name.endsWith('/handle-alert'))
      await driver.call(core.dispatchRoutes.addReading, { id, valueC: 9, at: timeIn(carrier) });
    const spent = /^POST (?!.*\/(pings|readings|problem|rating|start|decline)$)/.test(name);
    return { id, orderId: id, driverId: driver.id, status: 'delivered', paymentMethod: 'wallet', spent };
  }

  async function newcomer() {
    const context = contextOf(carrier.server.services);
    const id = await findOrCreateUser(context, `new${++count}@frostlane.test`);
    return { token: await startSession(context, id) };
  }

  async function particulars(name) {
    const email = `someone${++count}@frostlane.test`;
    if (/\/orders\/:id|\/pings/.test(name)) {
      const scene = await order(name);
      if (!/\/(accept|assign)$/.test(name)) return scene;
      await admin.call(core.staffOrderRoutes.cancel, { id: lastJob, reason: 'Next' }).catch(() => {});
      lastJob = scene.id;
      return scene;
    }
    if (name.endsWith('/auth/start')) return { email, spent: true };
    if (name.endsWith('/auth/verify')) {
      await carrier.call(core.authRoutes.start, { email });
      return { email, code: carrier.mailbox.codeFor(email), spent: true };
    }
    if (/sign-out|POST \/me\/deletion|PUT \/me$/.test(name)) {
      return {
        caller: await newcomer(),
        role: 'driver',
        phone: '094555010',
        plate: `NEW ${count}`,
        spent: true,
      };
    }
    if (name.includes('/staff/members')) {
      const member = { email, role: 'staff' };
      const added = name.includes(':id') && (await admin.call(core.staffMemberRoutes.add, member));
      return { ...member, ...added, spent: true };
    }
    if (name.includes('/places/:id')) {
      return {
        ...(await otherCustomer.call(core.placeRoutes.save, { ...COLD_STORE, name: email })),
        caller: otherCustomer,
        spent: name.startsWith('DELETE'),
      };
    }
    if (name.includes('/tickets/:id')) return customer.call(core.supportRoutes.open, USUAL);
    if (name.includes('/notifications/:id'))
      return (await customer.call(core.notificationRoutes.list)).items[0];
    if (name.includes('/geo/')) {
      const [from, to] = [COLD_STORE, MARKET].map(({ lat, lng }) => `${lat},${lng}`);
      return { at: from, from, to };
    }
    // Whatever could keep the next order from being booked or driven happens to others.
    if (name === 'PUT /me/online') return { caller: await carrier.driver() };
    if (name === 'POST /tickets') return { caller: otherCustomer };
    if (name === 'POST /orders') return { paymentMethod: 'wallet' };
    const [aDriver, aCustomer] = name.startsWith('GET') ? [driver, customer] : [otherDriver, otherCustomer];
    return { id: (name.includes('/drivers/') ? aDriver : aCustomer).id };
  }

  let lastName = '';
  return async (name, access) => {
    if (lastName.includes('/tariffs/')) await admin.call(core.staffTariffRoutes.saveType, USUAL);
    lastName = name;
    const caller = Array.isArray(access) ? { customer, driver, staff: admin, admin }[access[0]] : customer;
    const own = await particulars(name);
    return { ...USUAL, ...booking, at: timeIn(carrier), name: `Name ${count}`, caller, ...own };
  };
}
