import { DAY, MINUTE, paymentRoutes, userRoutes } from '@frostlane/core';
import { chooseSavedPlaces, customerWithPlaces, openedOrder, ordersOf } from '../support/booking';
import { tapEach } from '../support/driver-job';
import { BARE_MAPS, expect, test } from '../support/fixtures';

test.use(BARE_MAPS);

const setVanBase = (carrier, base) =>
  carrier.db.updateTable('vehicleTariffs').set({ base }).where('vehicleType', '=', 'small_van').execute();

test('acceptance check 2: 12 km on a small van costs base + 12 × per km, in 9 taps, and in 2 again', async ({
  carrier,
  openPhone,
}) => {
  const customer = await customerWithPlaces(carrier, { wallet: '412.50' });
  const phone = await openPhone(customer);
  await phone.sees('Where to?');
  await phone.look('booking-start');
  await phone.tap(/^Pickup:/);
  await phone.tap(/^Central cold store Rivadavia/);
  await phone.sees('Drop-off address');
  await phone.tap(/^Carrasco branch Avenida/);
  await phone.tap('Next');
  await phone.tap(/^Chilled/);
  await phone.enter('Weight', '500');
  await phone.tap('Dairy');
  await phone.look('booking-cargo');
  await phone.tap('Next');
  await expect(phone.control(/^Small van.*\$34\.80/)).toBeChecked();
  await phone.look('booking-vehicle');
  await phone.tap('Next');
  for (const line of ['$18.00', '12.0 km × $1.40', '$16.80', '$412.50 available']) await phone.sees(line);
  await phone.look('booking-confirm');
  await phone.tap('Confirm · $34.80');

  const trip = {
    status: 'requested',
    distanceKm: 12,
    vehicleType: 'small_van',
    tempClass: 'chilled',
    weightKg: 500,
    description: 'Dairy',
    paymentStatus: 'authorized',
    pickup: {
      label: 'Central cold store',
      detail: 'Rivadavia 2165, La Comercial',
      note: 'Dock 3, ring the bell',
    },
    dropoff: { label: 'Carrasco branch', contactName: 'Kitchen' },
  };
  expect(await openedOrder(phone, customer, 1)).toMatchObject({ ...trip, priceQuote: '34.80' });
  expect(phone.taps).toBe(9);

  await phone.tap('Back');
  await phone.sees('Where do we collect it?');
  await setVanBase(carrier, '19.00');
  phone.taps = 0;
  await phone.tap(/^Book again: Central cold store/);
  await phone.tap('Confirm · $35.80');
  expect(await openedOrder(phone, customer, 2)).toMatchObject({ ...trip, priceQuote: '35.80' });
  expect(phone.taps).toBe(2);

  await test.step('a price that changes on the last step is asked again', async () => {
    await phone.tap('Back');
    await phone.tap(/^Book again: Central cold store/);
    await phone.sees('Confirm · $35.80');
    await setVanBase(carrier, '20.00');
    await phone.tap('Confirm · $35.80');
    await phone.sees('The price has changed');
    await phone.look('booking-price-changed');
    expect(await ordersOf(customer)).toHaveLength(2);
    await phone.getByRole('dialog').getByRole('button', { name: 'Confirm · $36.80' }).click();
    expect(await openedOrder(phone, customer, 3)).toMatchObject({ priceQuote: '36.80' });
  });
});

test('acceptance check 3: weight above the chosen vehicle’s limit blocks Next', async ({
  carrier,
  openPhone,
}) => {
  const phone = await openPhone(await customerWithPlaces(carrier));
  await chooseSavedPlaces(phone);
  await phone.tap('Next');
  await phone.sees('Choose frozen or chilled');
  await phone.sees('Say what the cargo is');
  await phone.tap(/^Chilled/);
  await phone.tap('Meat');

  async function tryWeight(typed, result) {
    await phone.enter('Weight', typed);
    await phone.tap('Next');
    await phone.sees(result);
  }
  for (const typed of ['', '1e3', 'abc']) await tryWeight(typed, 'Enter the weight in kg, like 500');
  for (const typed of ['0', '-5']) await tryWeight(typed, /^Enter a weight above 0/);
  for (const typed of ['1,200', '1.200']) await tryWeight(typed, /^Do you mean 1200 or 1\.2\?/);
  await tryWeight('12001', 'A large truck carries up to 12,000 kg. Split the load into several orders');
  await tryWeight(' 500 kg', '500 kg');
  await expect(phone.control(/^Small van/)).toBeChecked();
  await phone.tap('Back');

  await tryWeight('1 200', 'A small van carries up to 800 kg');
  await phone.sees('Step 2 of 4');
  await phone.look('booking-too-heavy');
  await phone.tap('Switch to Medium truck');
  await phone.sees('1,200 kg');
  await expect(phone.control(/^Medium truck/)).toBeChecked();

  await phone.tap('Back');
  await tryWeight('500,5', '500.5 kg');
  await expect(phone.control(/^Small van.*Best fit/)).not.toBeChecked();
  await expect(phone.control(/^Medium truck/)).toBeChecked();
});

test('acceptance check 4: frozen cargo lists only vehicles that cool to −18 °C', async ({
  carrier,
  openPhone,
}) => {
  const phone = await openPhone(await customerWithPlaces(carrier, { businessType: 'individual' }));
  await chooseSavedPlaces(phone);
  await phone.enter('Weight', '500.5');
  await tapEach(phone, /^Frozen/, 'Meat', 'One pallet more', 'Next');
  await phone.sees('500.5 kg · 1 pallet');
  await expect(phone.getByRole('radio')).toHaveText([/Medium truck.*−20 °C/, /Large truck.*−25 °C/]);
  await phone.tap('Next');
  await phone.sees('Frozen surcharge, 15 %');
  await expect(phone.getByRole('radio')).toHaveText([/Wallet/, /Cash/]);
  await expect(phone.control(/^Cash/)).toBeChecked();
  await phone.tap(/^Wallet/);
  await phone.sees(/^Your wallet is \$65\.78 short/);
  await phone.look('booking-wallet-short');
});

test('Confirm that gets no answer makes one order, also after a restart or a change', async ({
  carrier,
  openPhone,
}) => {
  const customer = await carrier.customer({ wallet: '100.00' });
  const { priceQuote } = await carrier.book(customer);
  const phone = await openPhone(customer, {
    // The browser keeps a request's 15 s by its own clock, which a test cannot move.
    prepare: (page) =>
      page.addInitScript(() => {
        const { send } = XMLHttpRequest.prototype;
        globalThis.requests = [];
        XMLHttpRequest.prototype.send = function (body) {
          if (body?.includes('priceQuote')) globalThis.requests.push(this);
          send.call(this, body);
        };
      }),
  });

  async function confirmAndTimeOut() {
    const held = [];
    await phone.route(/\/orders$/, (route) => held.push(route), { times: 1 });
    await phone.tap(/^Confirm ·/);
    await expect.poll(() => held).toHaveLength(1);
    await held[0].fetch();
    await phone.evaluate(() => (globalThis.requests.at(-1).timeout = 1));
    await phone.sees('Retry is safe: it is never booked twice.');
  }

  await phone.tap(/^Book again:/);
  await phone.tap(/^Wallet/);
  await confirmAndTimeOut();
  await phone.look('booking-no-answer');
  await setVanBase(carrier, '19.00');
  await phone.reload();
  await phone.sees('No answer to your order');
  await phone.tap('Review');
  await phone.tap('Retry');
  await openedOrder(phone, customer, 2);
  expect(await customer.call(paymentRoutes.wallet)).toMatchObject({ held: priceQuote });

  await phone.tap('Back');
  await phone.tap(/^Book again:/);
  await confirmAndTimeOut();
  await phone.tap(/^Cash/);
  await phone.tap(/^Confirm ·/);
  await phone.sees('Your earlier order went through');
  await phone.look('booking-went-through');
  await phone.tap('See Orders');
  await expect(phone.control('Orders', ['tab'])).toHaveAttribute('aria-selected', 'true');
  expect(await ordersOf(customer)).toHaveLength(3);

  await test.step('the same trip booked afresh is not answered with the earlier order', async () => {
    await phone.tap('New order', 'tab');
    await phone.tap(/^Book again:/);
    await confirmAndTimeOut();
    carrier.clock.skip(MINUTE);
    await phone.tap('New order', 'tab');
    await phone.tap(/^Book again:/);
    await phone.tap(/^Confirm ·/);
    await phone.tap('Keep the draft');
    expect(await ordersOf(customer)).toHaveLength(4);
    await phone.tap(/^Confirm ·/);
    await openedOrder(phone, customer, 5);
  });
});

test('a draft scheduled past midnight in another zone survives a restart, offline, and is its owner’s alone', async ({
  carrier,
  openPhone,
}) => {
  const customer = await customerWithPlaces(carrier);
  await customer.call(userRoutes.savePreferences, { preferredPayment: 'invoice' });
  const phone = await openPhone(customer, { timezoneId: 'Asia/Tokyo' });
  const start = carrier.clock.now().getTime();
  const dayIn = (days) => new Date(start + days * DAY).toISOString().slice(0, 10);
  async function restartAs({ token }) {
    await phone.evaluate((value) => localStorage.setItem('test/token', value), token);
    await phone.reload();
  }

  await chooseSavedPlaces(phone);
  await phone.tap(/^Chilled/);
  await phone.enter('Weight', '40');
  await phone.enter('Description', "O'Brien & Sons <b> مطعم النور");
  await phone.enter('Your reference (optional)', '=1+1');
  await phone.tap('Schedule');
  await phone.enter('Date and time', `${dayIn(16)}T00:30`);
  await phone.tap('Done');
  await phone.tap('Next');
  await phone.sees('Pick a time within 14 days');
  await phone.tap(/^Pick up at/);
  await phone.enter('Date and time', `${dayIn(3)}T00:30`);
  await phone.tap('Done');
  await phone.sees(/^That is \w+,? 12:30 in Montevideo\.$/);
  await phone.look('booking-scheduled');

  await restartAs(await carrier.customer({ name: 'Second Customer' }));
  await phone.sees('Hi, Second');
  await phone.sees('Where do we collect it?');
  await restartAs(customer);
  await phone.sees(/^12\.0 km · /);
  await phone.look('booking-route');
  await phone.tap('Next');
  await expect(phone.field('Weight')).toHaveValue('40');
  await phone.tap('Next');
  await phone.sees('Best fit');
  await phone.tap('Next');
  await expect(phone.control(/^Invoice/)).toBeChecked();

  phone.link.set('cut');
  await phone.sees('Needs a connection');
  await expect(phone.control('Confirm · $34.80')).toBeDisabled();
  await phone.look('booking-offline');
  phone.link.set('up');
  await phone.tap('Confirm · $34.80');
  expect(await openedOrder(phone, customer, 1)).toMatchObject({
    scheduledAt: `${dayIn(2)}T15:30:00.000Z`,
    description: "O'Brien & Sons <b> مطعم النور",
    reference: '=1+1',
    paymentMethod: 'invoice',
  });
});
