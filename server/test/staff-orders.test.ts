import {
  DAY,
  dispatchRoutes,
  staffCustomerRoutes,
  staffMemberRoutes,
  staffOrderRoutes,
  toRequest,
} from '@frostlane/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { jobAt, outcome, timeIn, timeline } from './support/driving';
import { test } from './support/fixtures';
import { allPages } from './support/pages';

async function exportCsv({ url, admin }, filter) {
  const headers = { authorization: `Bearer ${admin.token}` };
  const response = await fetch(url + toRequest(staffOrderRoutes.csv, filter).url, { headers });
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  return Buffer.from(await response.arrayBuffer()).toString();
}

test('staff find orders by number, words, name, phone or plate, and by each filter', async ({ carrier }) => {
  const bakery = await carrier.customer({ name: 'Núñez', businessName: 'Пекарня', phone: '+59891000111' });
  const other = await carrier.customer();
  const driver = await carrier.driver({ name: "O'Brien", plate: 'ABC 1234' });
  const ahead = await carrier.book(bakery, {
    scheduledAt: timeIn(carrier, 2 * DAY),
    description: '100%_ rye',
  });
  const invoiced = await carrier.drive(driver, await carrier.book(other, { paymentMethod: 'invoice' }));
  const waiting = await carrier.book(other, { description: '1000 eggs' });

  for (const [filter, orders] of [
    [{}, [ahead, waiting, invoiced]],
    [{ q: `#${ahead.number.toLowerCase()}` }, [ahead]],
    [{ q: '100%_' }, [ahead]],
    [{ q: 'NUNEZ пекарня' }, [ahead]],
    [{ q: '091 000 111' }, [ahead]],
    [{ q: 'o’brien' }, [invoiced]],
    [{ q: 'abc-1234' }, [invoiced]],
    [{ q: 'nobody' }, []],
    [{ list: 'current' }, [ahead, waiting]],
    [{ list: 'unpaid' }, [invoiced]],
    [{ list: 'flagged' }, []],
    [{ status: 'requested', customerId: other.id }, [waiting]],
    [{ paymentMethod: 'invoice', driverId: driver.id }, [invoiced]],
    [{ from: '2047-03-07', to: '2047-03-07' }, [ahead]],
    [{ to: '2047-03-06' }, [waiting, invoiced]],
  ]) {
    const found = await allPages(carrier.admin, staffOrderRoutes.list, filter);
    expect
      .soft(
        found.map(({ number }) => number),
        JSON.stringify(filter),
      )
      .toEqual(orders.map(({ number }) => number));
  }
  for (const query of [{ q: 'a b' }, { q: 'nul\0' }, { cursor: 'x' }, { from: '2047-02-30' }]) {
    expect(await outcome(carrier.admin.call(staffOrderRoutes.list, query))).toBe('invalid');
  }
});

test('the CSV holds every order once, and no formula', async ({ carrier }) => {
  const customer = await carrier.customer({ name: '@SUM(A1)', businessName: 'مطعم "النور", <b>' });
  const { id } = await carrier.book(customer, { description: '=1+1\nsecond;=2+2', reference: '-5' });
  const [heading, line] = (await exportCsv(carrier, {})).split('\r\n');
  expect(heading).toMatch(/^\ufeff"Order","Status","Booked"/);
  expect(line).toContain(`"2047-03-05 09:00",,"'@SUM(A1)","مطعم ""النور"", <b>","'-5"`);
  expect(line).toContain(`"'=1+1\nsecond;=2+2"`);

  const copied = sql`customer_id, status, vehicle_type, pickup, dropoff, temp_class, weight_kg, pallets, description,
    scheduled_at, distance_km, duration_min, price_lines, price_quote, driver_fee, currency, payment_method,
    payment_status, created_at, updated_at`;
  await sql`insert into orders (${copied}) select ${copied} from orders, generate_series(1, 1100) where id = ${id}`.execute(
    carrier.db,
  );
  const numbers = (await exportCsv(carrier, { status: 'requested' })).match(/FL-\d+/g);
  expect([numbers.length, new Set(numbers).size]).toEqual([1101, 1101]);
  expect(await exportCsv(carrier, { status: 'delivered' })).toBe(`${heading}\r\n`);
  expect((await carrier.admin.call(staffMemberRoutes.log)).items[0]).toMatchObject({
    action: 'Exported orders',
  });
});

test('staff reassign, cancel in transit, finish from a late report, and refund', async ({ carrier }) => {
  const { admin } = carrier;
  const { id, customer, view } = await jobAt(carrier, 'at_pickup', { paymentMethod: 'wallet' });
  const relief = await carrier.driver({ name: 'Relief Driver', online: false });
  await carrier.driver({ vehicleType: 'large_truck' });
  const wallet = () => admin.call(staffCustomerRoutes.get, { id: customer.id });

  expect((await admin.call(staffOrderRoutes.fittingDrivers, { id })).items).toMatchObject([
    { id: relief.id },
  ]);
  await admin.call(staffOrderRoutes.assign, { id, driverId: relief.id });
  await carrier.drive(relief, { id }, 'in_transit');
  expect(await outcome(admin.call(staffOrderRoutes.cancel, { id, reason: ' ' }))).toBe('invalid');
  await admin.call(staffOrderRoutes.cancel, { id, reason: 'Shop is shut' });
  expect(await wallet()).toMatchObject({ available: '500.00', held: '0.00' });

  const report = {
    id,
    status: 'delivered',
    at: timeIn(carrier),
    recipientName: 'Porter',
    signature: [[[1, 2]]],
  };
  expect(await outcome(relief.call(dispatchRoutes.stage, report))).toBe('job_cancelled');
  await admin.call(staffOrderRoutes.finish, { id, recipientName: 'Porter' });
  expect(await admin.call(staffOrderRoutes.get, { id })).toMatchObject({
    paymentStatus: 'paid',
    signature: report.signature,
    lateReports: [{ driverName: 'Relief Driver', status: 'delivered' }],
    actors: { [admin.id]: admin.email, [relief.id]: 'Relief Driver' },
  });
  expect(timeline(await view()).slice(-3)).toEqual(['in_transit', 'cancelled', 'delivered']);

  const refund = () => outcome(admin.call(staffOrderRoutes.refund, { id, reason: 'Thawed' }));
  expect((await Promise.all([refund(), refund()])).sort()).toEqual(['nothing_to_refund', 'ok']);
  expect(await wallet()).toMatchObject({ available: '500.00' });
  expect(await allPages(admin, staffMemberRoutes.log, { orderId: id })).toMatchObject([
    { action: 'Refunded an order', by: admin.email, at: timeIn(carrier), details: { reason: 'Thawed' } },
    { action: 'Finished a delivery' },
    { action: 'Cancelled an order' },
    { action: 'Assigned a driver', user: { name: 'Relief Driver' } },
  ]);
});
