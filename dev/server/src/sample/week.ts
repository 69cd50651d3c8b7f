import {
  type Clock,
  DAY,
  dispatchRoutes,
  MINUTE,
  notificationRoutes,
  type Order,
  orderRoutes,
  placeRoutes,
  staffCustomerRoutes,
  staffDriverRoutes,
  staffTicketRoutes,
  supportRoutes,
  userRoutes,
  VEHICLE_TYPES,
  vehicleRoutes,
} from '@frostlane/core';
import { type LocalParts, type LocalServer, type SignedIn, startLocalServer } from '../local-server';
import { STAFF_LOGIN, TEST_LOGINS } from './logins';
import { TWELVE_KM_TRIP } from './places';
import { type SampleTrip, STOPS, WEEK } from './trips';

type Cast = Record<keyof typeof TEST_LOGINS | 'staff', SignedIn>;

/** A clock that starts on the morning of the week's first day, and moves when told. */
function pastClock(): Clock & { after(minutes: number): string; nextMorning(): void } {
  let morning = new Date().setUTCHours(10, 5, 0, 0) - WEEK.length * DAY;
  let time = morning;
  return {
    now: () => new Date(time),
    after: (minutes) => new Date((time += minutes * MINUTE)).toISOString(),
    nextMorning: () => void (time = morning += DAY),
  };
}
type PastClock = ReturnType<typeof pastClock>;

async function signUp(server: LocalServer): Promise<Cast> {
  const people = Object.entries(TEST_LOGINS).map(async ([key, { email, profile }]) => {
    const person = await server.signIn(email);
    await person.call(userRoutes.saveProfile, profile);
    return [key, person];
  });
  const cast: Cast = {
    ...Object.fromEntries(await Promise.all(people)),
    staff: await server.signInStaff(STAFF_LOGIN),
  };

  for (const type of VEHICLE_TYPES) {
    await cast.staff.call(staffDriverRoutes.approve, { id: cast[type].id });
    await cast[type].call(dispatchRoutes.setOnline, { online: true });
  }
  await cast.staff.call(staffCustomerRoutes.credit, {
    id: cast.business.id,
    amount: '600.00',
    reference: 'Transfer 88412',
  });
  const regularStops = [STOPS.coldStore, STOPS.market].map((stop) => ({ ...stop, name: stop.label }));
  for (const place of [...regularStops, ...Object.values(TWELVE_KM_TRIP)]) {
    await cast.business.call(placeRoutes.save, place);
  }
  return cast;
}

async function makeTrip(cast: Cast, clock: PastClock, trip: SampleTrip): Promise<Order> {
  const customer = cast.business;
  const [cheapest] = (await customer.call(vehicleRoutes.quote, trip)).items;
  if (!cheapest) throw new Error(`No vehicle fits the sample load of ${trip.description}`);
  const { vehicleType, price } = cheapest;
  const { id, durationMin } = await customer.call(orderRoutes.book, {
    ...trip,
    vehicleType,
    priceQuote: price,
  });
  clock.after(2);
  if (trip.readings.length === 0) return customer.call(orderRoutes.cancel, { id });

  const { call } = cast[vehicleType];
  await call(dispatchRoutes.accept, { id });
  await call(dispatchRoutes.stage, { id, status: 'at_pickup', at: clock.after(11) });
  await call(dispatchRoutes.stage, { id, status: 'in_transit', at: clock.after(9) });
  for (const valueC of trip.readings) {
    await call(dispatchRoutes.addReading, {
      id,
      valueC,
      at: clock.after(durationMin / trip.readings.length),
    });
  }
  await call(dispatchRoutes.stage, { id, status: 'at_dropoff', at: clock.after(1) });
  const delivery = { recipientName: trip.dropoff.contactName, cashCollected: true };
  await call(dispatchRoutes.stage, { id, status: 'delivered', at: clock.after(7), ...delivery });
  return customer.call(orderRoutes.get, { id });
}

async function followUp({ business, staff }: Cast, clock: PastClock, order: Order): Promise<void> {
  if (order.status === 'delivered')
    await business.call(orderRoutes.rate, { id: order.id, rating: order.flagged ? 3 : 5 });
  if (!order.flagged) return;
  const { id } = await business.call(supportRoutes.open, {
    orderId: order.id,
    subject: 'A warm reading on the way',
    message: 'One reading was above −18 °C. How long was the load that warm?',
  });
  clock.after(12);
  await staff.call(staffTicketRoutes.reply, {
    id,
    message: 'The door was opened to refit a strap. The next reading, minutes later, was back in range.',
  });
}

/** Makes the test logins and their past week, through the API like any other client. Only once. */
export async function addSampleWeek(parts: Omit<LocalParts, 'clock'>): Promise<void> {
  const clock = pastClock();
  const server = await startLocalServer({ ...parts, clock });
  try {
    const known = server.services.db
      .selectFrom('users')
      .select('id')
      .where('authSubject', '=', TEST_LOGINS.business.email);
    if (await known.executeTakeFirst()) return;

    const cast = await signUp(server);
    for (const trips of WEEK) {
      for (const trip of trips) {
        await followUp(cast, clock, await makeTrip(cast, clock, trip));
        clock.after(97);
      }
      clock.nextMorning();
    }
    await cast.business.call(notificationRoutes.markAllRead, undefined);
    parts.mailbox.letters.length = 0;
  } finally {
    await server.close();
  }
}
