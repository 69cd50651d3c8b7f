import { DAY, orderRoutes, SECOND } from '@frostlane/core';
import { MARKET } from '../../server/test/support/carrier';
import { BARE_MAPS, expect, test } from '../support/fixtures';
import { openOrder, rowOf } from '../support/orders';
import { installPageClock } from '../support/page-clock';

test.use(BARE_MAPS);

test('acceptance check 1: Orders starts empty, and then follows each order by itself', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  const phone = await openPhone(customer);
  await phone.tap('Orders');
  await phone.sees('No orders yet');
  await phone.tap('New order', 'button');
  await phone.sees('Where to?');
  await phone.tap('Orders');

  const scheduledAt = new Date(carrier.clock.now().getTime() + 3 * DAY);
  scheduledAt.setUTCHours(9, 30);
  const order = await carrier.book(customer, { scheduledAt: scheduledAt.toISOString() });
  await expect(rowOf(phone, order)).toContainText(/Requested.*Pickup \w{3} 06:30/);
  await phone.tap('0 Past');
  await phone.sees('No past orders');

  await customer.call(orderRoutes.cancel, { id: order.id });
  await expect(rowOf(phone, order)).toContainText('Cancelled');
  await phone.tap('0 Current');
  await phone.sees('No current orders');
});

test('a dispatcher pages and searches their orders, and what they typed stays text', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  const typed = {
    label: "O'Brien & Sons <b> wholesale fish and seafood, the second gate on the left",
    contactName: 'مطعم النور',
    note: '<img src=x onerror=alert(1)>',
  };
  const description = 'Пекарня 100%_\n=1+1';
  const reference = '{{reference}} $t(orders.title) $&';
  const oldest = await carrier.book(customer, { dropoff: { ...MARKET, ...typed }, description, reference });
  const booking = await carrier.booking(customer);
  await Promise.all(Array.from({ length: 30 }, () => customer.call(orderRoutes.book, booking)));

  const phone = await openPhone(customer);
  const rows = phone.control(/^FL-/, ['button']);
  await phone.tap('Orders');
  await phone.tap('31 Current');
  await expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    expect(await rowOf(phone, oldest).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await phone.tap('Search orders');
  await phone.enter('Search orders', '<b>penguins');
  await phone.sees(/^Nothing was found for “<b>penguins”/);
  await phone.look('orders-no-match');
  for (const words of ['#fl 10001', 'ПЕКАРНЯ %']) {
    await phone.enter('Search orders', '');
    await expect(phone.control('31 Current')).toBeVisible();
    await phone.enter('Search orders', words);
    await expect(rows).toHaveText([new RegExp(oldest.number)]);
  }
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('"q":"<b>penguins"');

  await rowOf(phone, oldest).click();
  for (const text of [...Object.values(typed), description, `Your reference: ${reference}`]) {
    await phone.sees(text);
  }
  await phone.text(description).scrollIntoViewIfNeeded();
  await phone.look('order-long-text');
});

test('a slow answer gives way to Retry, and offline the saved orders show and writes are blocked', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer();
  const past = await carrier.drive(await carrier.driver(), await carrier.book(customer));
  const order = await carrier.book(customer, { paymentMethod: 'wallet' });
  const phone = await openPhone(customer, { prepare: installPageClock });

  let slow = true;
  await phone.route(`**/orders/${order.id}`, (route) => slow || route.continue());
  const asked = phone.waitForRequest(`**/orders/${order.id}`);
  await openOrder(phone, order);
  await asked;
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await phone.clock.fastForward(15 * SECOND);
  await phone.sees('Frostlane is taking too long to answer. Try again.');
  await phone.look('order-timed-out');
  slow = false;
  await phone.tap('Retry');
  await phone.sees('Wallet payment refused');
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).toContain('priceLines');

  phone.link.set('cut');
  await phone.reload();
  await openOrder(phone, past, 'Past');
  await phone.sees('We couldn’t load this');
  await phone.tap('Back');
  await phone.sees('Showing the saved copy');

  await openOrder(phone, order);
  await phone.sees('Showing the saved copy');
  await phone.sees('Cheese and yoghurt');
  for (const write of ['Retry', 'Change method', 'Cancel order']) {
    await expect(phone.control(write)).toBeDisabled();
  }
  await phone.sees('Needs a connection');
  await phone.look('order-offline');

  await customer.call(orderRoutes.cancel, { id: order.id });
  phone.link.set('up');
  await phone.clock.fastForward(15 * SECOND);
  await phone.sees('Nothing charged');
  await phone.seesNo('Offline');
});
