import { LONG_NAME, LONG_TEXT, LONG_TRIP } from '../support/gallery';
import { expect, test } from '../support/office';
import { busyDay, pingAlong } from './office-day';

const SECTIONS = {
  board: '',
  orders: 'orders',
  drivers: 'drivers',
  customers: 'customers',
  tickets: 'tickets',
  money: 'money',
  tariffs: 'tariffs',
  staff: 'staff',
};
const MONEY_TABS = { 'money-wallets': 'money?tab=wallets', 'money-deletions': 'money?tab=deletions' };

const recordPages = ({ orders, people, ticket }) => ({
  order: `orders/${orders.warm.id}`,
  record: `orders/${orders.paid.id}/record`,
  driver: `drivers/${people.driver.id}`,
  customer: `customers/${people.customer.id}`,
  statement: `customers/${people.customer.id}/statement`,
  ticket: `tickets/${ticket.id}`,
});

/** Each page's address, and the buttons on it that open a dialog. */
const dialogs = ({ orders, people, ticket }) => ({
  [`orders/${orders.warm.id}`]: ['Cancel order', 'Finish delivery', 'Mark handled'],
  [`orders/${orders.unassigned.id}`]: ['Assign driver'],
  [`orders/${orders.silent.id}`]: ['Reassign'],
  [`orders/${orders.paid.id}`]: ['Refund'],
  [`orders/${orders.invoiced.id}`]: ['Mark paid'],
  [`drivers/${people.applicant.id}`]: ['Approve', 'Suspend', 'Change licence date'],
  [`drivers/${people.suspended.id}`]: ['Reinstate', 'Change limits'],
  [`customers/${people.customer.id}`]: ['Credit wallet', 'Debit wallet', 'Change limit', 'Use the default'],
  [`tickets/${ticket.id}`]: ['Close ticket'],
  tariffs: ['Edit large truck', 'Edit terms'],
  staff: ['Add staff', 'Change role', 'Remove'],
});

async function visit(desk, pages, state) {
  for (const [name, path] of Object.entries(pages)) {
    await desk.goto(`/office/${path}`, { waitUntil: 'networkidle' });
    await desk.look(state ? `${name}-${state}` : name);
  }
}

async function followTrip(desk, day, name) {
  await day.ping();
  await desk.control(new RegExp(`^${day.orders.warm.number}`)).click();
  await expect(desk.getByRole('img', { name: 'Drop-off' })).toBeVisible();
  await desk.look(name);
}

async function openEach(desk, buttonsByPath, prefix) {
  for (const [path, buttons] of Object.entries(buttonsByPath)) {
    await desk.goto(`/office/${path}`);
    for (const button of buttons) {
      await desk.control(button).last().click();
      await expect(desk.dialog).toBeVisible();
      await desk.look(`${prefix}-${button.toLowerCase().replaceAll(' ', '-')}`);
      await desk.confirm('Not now');
    }
  }
}

/** Keeps the answers at these addresses waiting, and then fails them. */
async function loadSlowly(desk, name, path, addresses, action = undefined) {
  const held = [];
  let answer = (route) => held.push(route);
  await desk.route(addresses, (route) => answer(route));
  await desk.goto(`/office/${path}`);
  if (action) await desk.begin(action);
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await desk.look(`${name}-loading`, { loading: true, oneSize: true });
  answer = (route) => route.abort();
  await Promise.all(held.map(answer));
  await desk.sees('That didn’t load');
  await desk.look(`${name}-error`, { oneSize: true });
  await desk.unrouteAll();
}

// Axe tries to run in a printed page's frame, which allows no script.
test.use({ expectedErrors: /^Blocked script execution/ });

test('signing in, empty pages and wrong addresses', async ({ carrier, openOffice }) => {
  const { email } = carrier.admin;
  const desk = await openOffice(null);
  await desk.sees('Back office');
  await desk.look('sign-in-empty');
  await desk.field('Work e-mail').fill(email);
  await desk.keyboard.press('Enter');
  await desk.field('Six-digit code').fill('123');
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('alert')).toBeVisible();
  await desk.look('sign-in-code-error');
  await desk.field('Six-digit code').fill(carrier.mailbox.codeFor(email));
  await desk.sees('All clear');

  const { tariffs, board, ...lists } = SECTIONS;
  await visit(desk, { ...lists, ...MONEY_TABS }, 'empty');
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  await visit(desk, {
    'board-quiet': '',
    'customer-empty': `customers/${customer.id}`,
    'statement-empty': `customers/${customer.id}/statement`,
    'driver-empty': `drivers/${driver.id}`,
    'orders-no-match': 'orders?q=herring',
    'orders-bad-search': 'orders?q=a',
    'no-such-order': `orders/${customer.id}`,
    'no-such-page': 'odrers',
  });
  const { id } = await carrier.book(customer, { vehicleType: 'large_truck' });
  await openEach(desk, { [`orders/${id}`]: ['Assign driver'] }, 'dialog-empty');
});

test('a busy day', async ({ carrier, openOffice }) => {
  const day = await busyDay(carrier);
  const { warm, ...orders } = day.orders;
  const { applicant, suspended, leaver } = day.people;
  const desk = await openOffice(carrier.admin);
  await followTrip(desk, day, 'board-trip');
  await visit(desk, SECTIONS, 'busy');
  await day.ping();
  await visit(desk, { ...recordPages(day), ...MONEY_TABS }, 'busy');
  await visit(desk, {
    ...Object.fromEntries(Object.entries(orders).map(([kind, { id }]) => [`order-${kind}`, `orders/${id}`])),
    'driver-to-approve': `drivers/${applicant.id}`,
    'driver-suspended': `drivers/${suspended.id}?tab=log`,
    'customer-deleted': `customers/${leaver.id}`,
  });
  await visit(await openOffice(day.member), { staff: 'staff', tariffs: 'tariffs' }, 'read-only');
});

test('every dialog', async ({ carrier, openOffice }) => {
  const day = await busyDay(carrier);
  const desk = await openOffice(carrier.admin);
  await openEach(desk, dialogs(day), 'dialog');

  await desk.section('Tariffs');
  await desk.begin('Edit small van', { 'Base fare': 'free', 'Carries, kg': '1,200', 'Cools to, °C': '-180' });
  await desk.control('Save').click();
  await desk.sees(/^That looks like a typing slip/);
  await desk.look('dialog-bad-input');
});

test('long and non-Latin text', async ({ carrier, openOffice }) => {
  const day = await busyDay(carrier, { name: LONG_NAME, text: LONG_TEXT, trip: LONG_TRIP });
  const { orders, people } = day;
  const desk = await openOffice(carrier.admin);
  await followTrip(desk, day, 'board-long');

  const { board, tariffs, ...lists } = SECTIONS;
  const cancelled = `orders/${orders.cancelled.id}`;
  await visit(desk, { ...lists, ...MONEY_TABS, ...recordPages(day), order: cancelled }, 'long');
  const naming = {
    [`orders/${orders.unassigned.id}`]: ['Assign driver'],
    [`customers/${people.customer.id}`]: ['Credit wallet'],
    staff: ['Remove'],
  };
  await openEach(desk, naming, 'dialog-long');
});

test('every page, when slow and when failed', async ({ carrier, openOffice }) => {
  const day = await busyDay(carrier);
  const desk = await openOffice(carrier.admin);
  // However long the pictures take, no request times out.
  await desk.addInitScript(() => {
    const { fetch } = window;
    window.fetch = (request, options) => fetch(request, { ...options, signal: null });
  });

  await loadSlowly(desk, 'start', '', '**/me');
  const reads = ({ pathname }) => /\/(staff|orders)\//.test(pathname) && !pathname.startsWith('/office/');
  for (const [name, path] of Object.entries({ ...SECTIONS, ...recordPages(day) })) {
    await loadSlowly(desk, name, path, reads);
  }
  const { id } = day.orders.unassigned;
  await loadSlowly(desk, 'dialog', `orders/${id}`, `**/${id}/drivers`, 'Assign driver');
});

test('offline, out of date and with no map', async ({ carrier, openOffice }) => {
  const { people } = await busyDay(carrier);
  const desk = await openOffice(carrier.admin, {
    path: `/office/customers/${people.customer.id}`,
  });
  await desk.begin('Credit wallet', { Amount: '80', 'Transfer reference': 'Bank 4471' });
  await desk.context().setOffline(true);
  await desk.control('Credit').click();
  await desk.sees(/^We can’t reach Frostlane/);
  await desk.look('dialog-offline');
  await desk.context().setOffline(false);
  await desk.route('**/movements?*', (route) => route.abort());
  await desk.confirm('Credit');
  await desk.sees('This page couldn’t refresh.');
  await desk.look('customer-out-of-date');

  await desk.route('**/maplibre-gl*.js', (route) => route.abort());
  await desk.goto('/office/');
  await desk.sees('The map can’t be drawn');
  await desk.look('board-no-map');
  await desk.unrouteAll();

  await desk.routeWebSocket(/socket\.io/, (socket) => socket.close());
  for (const name of ['board', 'orders']) {
    await desk.goto(`/office/${SECTIONS[name]}`);
    await desk.sees('Offline.');
    await desk.look(`${name}-offline`);
  }
});

test.describe(() => {
  test.use({ expectedErrors: /TypeError|RangeError/ });

  test('a crash, of one page and of all', async ({ carrier, openOffice }) => {
    const desk = await openOffice(carrier.admin);
    for (const [name, address] of Object.entries({ page: '**/staff/tariffs', all: '**/operator' })) {
      await desk.route(address, (route) => route.fulfill({ json: { timeZone: 'Nowhere' } }));
      await desk.goto('/office/tariffs');
      await desk.sees('Something went wrong');
      await desk.look(`crashed-${name}`);
    }
  });
});

test('a crowded map', async ({ carrier, openOffice }) => {
  const customer = await carrier.customer();
  const vehicles = 32;
  for (let count = 0; count < vehicles; count++) {
    const driver = await carrier.driver();
    const order = await carrier.drive(driver, await carrier.book(customer), 'assigned');
    await pingAlong(carrier, driver, order, count / vehicles);
  }
  await visit(await openOffice(carrier.admin), { board: '' }, 'crowded');
});

test('a staff account on a phone', async ({ carrier, openPhone }) => {
  const phone = await openPhone(carrier.admin);
  await phone.sees('This is a staff account');
  await phone.look('staff-account');
});
