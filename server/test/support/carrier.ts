import {
  dispatchRoutes,
  orderRoutes,
  staffCustomerRoutes,
  staffDriverRoutes,
  STAGES,
  userRoutes,
  vehicleRoutes,
} from '@frostlane/core';
import {
  apiClient,
  createThrowawayCopy,
  createThrowawayDatabase,
  openMailbox,
  startLocalServer,
} from '@frostlane/dev-server';
import { FIXED_PLACES, fixedGeo } from '@frostlane/stand-ins/fixed-geo';
import { io } from 'socket.io-client';

const ADMIN = 'admin@frostlane.test';

const stopAt = ({ approximate, ...place }, contactName, contactPhone) => ({
  ...place,
  contactName,
  contactPhone,
});
export const COLD_STORE = stopAt(FIXED_PLACES[0], 'Dock office', '+59899123456');
export const MARKET = stopAt(FIXED_PLACES[1], 'Goods inwards', '+59894555010');

/** Stands still unless moved. It starts later than PostgreSQL's clock, so no job falls due by itself. */
export function stoppedClock(start = '2047-03-05T12:00:00Z') {
  let time = Date.parse(start);
  return { now: () => new Date(time), skip: (ms) => void (time += ms) };
}

export function runningClock() {
  let skipped = 0;
  return { now: () => new Date(Date.now() + skipped), skip: (ms) => void (skipped += ms) };
}

/** The real server on a throw-away database, and shortcuts that go through its API. */
export async function startCarrier({
  clock = stoppedClock(),
  geo = fixedGeo,
  settings = {},
  makeAdmin = undefined,
} = {}) {
  const [database, mailbox] = await Promise.all([
    // An operator makes the first administrator on an empty database.
    makeAdmin ? createThrowawayDatabase() : createThrowawayCopy(process.env.MIGRATED_DATABASE),
    openMailbox(),
  ]);
  const servers = [];
  const sockets = [];
  let people = 0;

  async function addServer() {
    servers.push(await startLocalServer({ databaseUrl: database.url, mailbox, clock, geo, settings }));
    return servers.at(-1);
  }
  await makeAdmin?.(ADMIN, database.url);
  const server = await addServer();
  const admin = await (makeAdmin ? server.signIn(ADMIN) : server.signInStaff(ADMIN));

  const carrier = {
    server,
    addServer,
    url: server.url,
    db: server.services.db,
    databaseUrl: database.url,
    mailbox,
    clock,
    admin,
    /** Calls with no token. */
    call: apiClient(server.url),

    /** Moves the clock, and runs the jobs that fall due. */
    async advance(ms) {
      clock.skip(ms);
      await server.jobs.runDue();
    },

    async customer({ wallet = '', ...profile } = {}) {
      const customer = await server.signIn(`customer${++people}@frostlane.test`);
      await customer.call(userRoutes.saveProfile, {
        role: 'customer',
        name: 'Sample Customer',
        phone: '+59894555010',
        businessName: 'Sample Bistro',
        businessType: 'restaurant_cafe',
        ...profile,
      });
      if (wallet) await carrier.credit(customer, wallet);
      return customer;
    },

    credit: ({ id }, amount) =>
      admin.call(staffCustomerRoutes.credit, { id, amount, reference: `T-${++people}` }),

    async driver({ approved = true, online = approved, ...profile } = {}) {
      const number = ++people;
      const driver = await server.signIn(`driver${number}@frostlane.test`);
      await driver.call(userRoutes.saveProfile, {
        role: 'driver',
        name: 'Sample Driver',
        phone: '+59898111222',
        plate: `STP ${4000 + number}`,
        vehicleType: 'small_van',
        licenceExpiry: '2060-01-01',
        ...profile,
      });
      if (approved) await admin.call(staffDriverRoutes.approve, { id: driver.id });
      if (online) await driver.call(dispatchRoutes.setOnline, { online: true });
      return driver;
    },

    /** A booking at today's price, ready to post. */
    async booking(customer, changes = {}) {
      const booking = {
        pickup: COLD_STORE,
        dropoff: MARKET,
        tempClass: 'chilled',
        weightKg: 500,
        pallets: 1,
        description: 'Cheese and yoghurt',
        paymentMethod: 'cash',
        ...changes,
      };
      const { items } = await customer.call(vehicleRoutes.quote, booking);
      const { vehicleType, price } =
        items.find((item) => item.vehicleType === booking.vehicleType) ?? items[0];
      return { vehicleType, priceQuote: price, ...booking };
    },

    book: async (customer, changes) =>
      customer.call(orderRoutes.book, await carrier.booking(customer, changes)),

    /** Accepts the order if need be, and reports each stage up to `target`. */
    async drive(driver, { id }, target = 'delivered') {
      let order = await driver.call(dispatchRoutes.accept, { id });
      for (const status of STAGES.slice(STAGES.indexOf(order.status) + 1, STAGES.indexOf(target) + 1)) {
        const delivery = status === 'delivered' && { recipientName: 'Goods inwards', cashCollected: true };
        order = await driver.call(dispatchRoutes.stage, {
          id,
          status,
          at: clock.now().toISOString(),
          ...delivery,
        });
      }
      return order;
    },

    /** A connected socket. `heard(name)` lists the messages of that name so far. */
    async listen({ token }, url = server.url) {
      const extraHeaders = { authorization: `Bearer ${token}` };
      const socket = io(url, {
        transports: ['websocket'],
        extraHeaders,
        forceNew: true,
        reconnection: false,
      });
      sockets.push(socket);
      const log = [];
      socket.onAny((name, message) => log.push({ name, message }));
      await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
      const heard = (wanted) => log.filter(({ name }) => name === wanted).map(({ message }) => message);
      return Object.assign(socket, { heard });
    },

    async close() {
      sockets.forEach((socket) => socket.close());
      await Promise.all([mailbox.close(), ...servers.map((each) => each.close())]);
      await database.drop();
    },
  };
  return carrier;
}
