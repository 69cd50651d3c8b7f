import { randomUUID } from 'node:crypto';
import {
  authRoutes,
  DAY,
  deletionRoutes,
  dispatchRoutes,
  notificationRoutes,
  orderRoutes,
  placeRoutes,
  staffCustomerRoutes,
  staffDriverRoutes,
  staffOrderRoutes,
  staffTicketRoutes,
  supportRoutes,
  trackingRoutes,
} from '@frostlane/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from './support/fixtures';

// Each text of the customer's holds "Qcust", and each of the driver's "Qdriv".
const stop = (end, lat, lng, contactPhone) => ({
  ...Object.fromEntries(
    ['label', 'detail', 'contactName', 'note'].map((field) => [field, `Qcust ${end} ${field}`]),
  ),
  ...{ lat, lng, contactPhone },
});
const TRIP = {
  pickup: stop('pickup', -34.871234, -56.171234, '+59891700002'),
  dropoff: stop('dropoff', -34.885678, -56.155678, '+59891700003'),
  description: 'Qcust cargo',
  reference: 'Qcust reference',
  paymentMethod: 'wallet',
};
const DELIVERY = { status: 'delivered', recipientName: 'Qcust recipient', signature: [[[543, 217]]] };
const DETAILS = {
  customer: ['Qcust', '+5989170000', '34.871234', '56.155678', '543,217'],
  driver: ['Qdriv', '+59892800001', 'QDR 7777', '2061-07-19', '34.860987'],
};

/** Every write carries a key, so that its answer is stored too. */
const keyed = (user) => ({ ...user, call: (route, args) => user.call(route, args, randomUUID()) });

/** A customer and a driver who fill every field, and meet on orders that end in every way. */
async function liveTwoLives(carrier) {
  const at = carrier.clock.now().toISOString();
  const admin = keyed(carrier.admin);
  const customer = keyed(
    await carrier.customer({ name: 'Qcust name', phone: '+59891700001', businessName: 'Qcust Ltd' }),
  );
  const driver = keyed(
    await carrier.driver({
      name: 'Qdriv name',
      phone: '+59892800001',
      businessName: 'Qdriv Ltd',
      plate: 'QDR 7777',
      licenceExpiry: '2061-07-19',
    }),
  );
  await admin.call(staffCustomerRoutes.credit, { id: customer.id, amount: '500', reference: 'Qcust bank' });
  await customer.call(placeRoutes.save, { ...TRIP.pickup, name: 'Qcust home' });

  async function setOff() {
    const order = await carrier.drive(driver, await carrier.book(customer, TRIP), 'assigned');
    await driver.call(trackingRoutes.ping, { orderId: order.id, lat: -34.860987, lng: -56.18, at });
    for (const table of ['locationPings', 'orderLegs']) {
      await expect
        .poll(() => carrier.db.selectFrom(table).where('orderId', '=', order.id).execute())
        .toHaveLength(1);
    }
    return order;
  }

  const handedBack = await setOff();
  await driver.call(dispatchRoutes.handBack, { id: handedBack.id, reason: 'Qdriv is ill' });
  await carrier.drive(keyed(await carrier.driver()), handedBack);

  const cancelled = await carrier.drive(driver, await setOff(), 'at_dropoff');
  await admin.call(staffOrderRoutes.cancel, { id: cancelled.id, reason: 'Qcust could not reach Qdriv' });
  await expect(driver.call(dispatchRoutes.stage, { id: cancelled.id, at, ...DELIVERY })).rejects.toThrow(
    'cancelled',
  );

  const { id: orderId } = await carrier.drive(driver, await setOff(), 'at_dropoff');
  await driver.call(dispatchRoutes.addReading, { id: orderId, valueC: 9, at });
  await driver.call(dispatchRoutes.stage, { id: orderId, at, ...DELIVERY });
  await admin.call(staffOrderRoutes.refund, { id: orderId, reason: 'Qdriv let Qcust down' });
  await admin.call(staffOrderRoutes.handleAlert, { id: orderId, note: 'Rang Qdriv and Qcust' });
  await admin.call(staffOrderRoutes.finish, { id: (await setOff()).id, ...DELIVERY, note: 'Qdriv rang' });
  await admin.call(staffCustomerRoutes.debit, { id: customer.id, amount: '1', reason: 'Paid to Qcust' });
  await admin.call(staffDriverRoutes.setLicence, { id: driver.id, licenceExpiry: '2061-07-19' });
  await admin.call(staffDriverRoutes.suspend, { id: driver.id, reason: 'Qdriv was rude' });

  for (const [user, own, aboutOther] of [
    [customer, 'Qcust', 'Qdriv name (QDR 7777, +59892800001), or just Qdriv'],
    [driver, 'Qdriv', 'Qcust recipient at Qcust dropoff label (+59891700003), or just Qcust'],
  ]) {
    await user.call(notificationRoutes.registerDevice, { token: `${own}-token`, platform: 'android' });
    const { id } = await user.call(supportRoutes.open, {
      subject: aboutOther,
      message: `${own} words`,
      orderId,
    });
    await admin.call(staffTicketRoutes.reply, { id, message: `We rang ${aboutOther}` });
    await carrier.call(authRoutes.start, { email: user.email });
    user.ticketId = id;
  }
  return { customer, driver, orderId };
}

/** The text and JSON columns, in every schema, that hold any of these. */
async function columnsHolding({ db }, details) {
  const { rows } = await sql`
    select format('%I.%I', table_schema, table_name) as relation, column_name as name
    from information_schema.columns natural join information_schema.tables
    where table_type = 'BASE TABLE' and table_schema not in ('pg_catalog', 'information_schema')
      and data_type in ('text', 'character varying', 'json', 'jsonb', 'ARRAY')
  `.execute(db);
  const patterns = details.map((detail) => `%${detail}%`);
  const searches = rows.map(
    ({ relation, name }) => sql`
      select ${`${relation}.${name}`.replace('public.', '')} as place
      from ${sql.raw(relation)} where ${sql.id(name)}::text ilike any(${patterns})`,
  );
  return (await sql.join(searches, sql` union `).execute(db)).rows.map(({ place }) => place).sort();
}

const totals = async ({ db }) =>
  (
    await sql`
      select
        (select json_agg((status, customer_id, driver_id, price_quote, driver_fee, payment_status) order by serial) from orders) as orders,
        (select json_agg((user_id, kind, amount) order by serial) from ledger_entries) as ledger,
        (select json_agg((staff_id, action, at, details -> 'amount') order by serial) from staff_actions) as log,
        (select json_agg(wallets) from wallets) as wallets,
        (select json_agg(temp_readings) from temp_readings) as readings
    `.execute(db)
  ).rows;

test('nothing personal is left of a customer and a driver, and the totals are unchanged', async ({
  carrier,
}) => {
  const { customer, driver, orderId } = await liveTwoLives(carrier);
  const details = [...DETAILS.customer, ...DETAILS.driver, customer.email, driver.email];
  for (const detail of details) expect(await columnsHolding(carrier, [detail]), detail).not.toEqual([]);
  const before = await totals(carrier);

  for (const { call } of [customer, driver]) await call(deletionRoutes.request);
  await carrier.advance(30 * DAY);

  expect(await columnsHolding(carrier, details)).toEqual([]);
  expect(await totals(carrier)).toEqual(before);
  expect(await carrier.admin.call(orderRoutes.get, { id: orderId })).toMatchObject({
    dropoff: { label: 'Address removed', lat: -34.9, lng: -56.2 },
    driver: { name: 'Deleted account', plate: null },
    readings: [{ valueC: 9 }],
  });
});

test.for([
  ['customer', 'driver', { driver: { name: 'Qdriv name', plate: 'QDR 7777' } }],
  ['driver', 'customer', { pickup: TRIP.pickup, recipientName: DELIVERY.recipientName }],
])(
  'a %s is also erased from the records of a %s, who keeps their own',
  async ([goes, stays, kept], { carrier }) => {
    const { [goes]: leaver, [stays]: stayer, orderId } = await liveTwoLives(carrier);
    await leaver.call(deletionRoutes.request);

    // These store answers that are too new to expire before the erasure.
    await carrier.advance(28 * DAY);
    const reply = () => stayer.call(supportRoutes.reply, { id: stayer.ticketId, message: 'Any news?' });
    await reply();
    if (stays === 'customer') await stayer.call(orderRoutes.rate, { id: orderId, rating: 1 });
    await carrier.advance(2 * DAY);

    expect(await columnsHolding(carrier, [...DETAILS[goes], leaver.email])).toEqual([]);
    expect(await stayer.call(orderRoutes.get, { id: orderId })).toMatchObject(kept);
    expect((await reply()).messages.slice(0, 2)).toMatchObject([
      { body: `${DETAILS[stays][0]} words` },
      { body: expect.stringMatching(/^We rang \[removed\]/) },
    ]);
  },
);

test('what staff type about an account that is already erased goes too', async ({ carrier }) => {
  const customer = await carrier.customer({ wallet: '100' });
  const order = await carrier.drive(await carrier.driver(), await carrier.book(customer, TRIP));
  await customer.call(deletionRoutes.request);
  await carrier.advance(30 * DAY);

  for (const [route, args] of [
    [staffOrderRoutes.refund, { id: order.id }],
    [staffCustomerRoutes.debit, { id: customer.id, amount: '100' }],
  ]) {
    await keyed(carrier.admin).call(route, { ...args, reason: 'Qcust rang' });
    const before = await totals(carrier);
    await carrier.advance(0);
    expect(await columnsHolding(carrier, DETAILS.customer)).toEqual([]);
    expect(await totals(carrier)).toEqual(before);
  }
});
