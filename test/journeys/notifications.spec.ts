import { dispatchRoutes, orderRoutes } from '@frostlane/core';
import { jobAt, timeIn } from '../../server/test/support/driving';
import { PARKED } from '../support/driver-job';
import { BARE_MAPS, expect, test } from '../support/fixtures';
import { openOrder } from '../support/orders';

test.use(BARE_MAPS);

const ASSIGNED = 'Your driver is on the way';
const TOO_WARM = 'Your load is too warm: 9.0 °C';

/** Banners and the phone's notifications soon go, so a journey reads them from a log. */
async function openListeningPhone(openPhone, user, { allow = true } = {}) {
  const log = { banners: [], notified: [] };
  async function prepare(page) {
    page.on('dialog', (question) => (allow ? question.accept() : question.dismiss()));
    await page.exposeFunction('logShown', (list, text) => log[list].push(text));
    await page.addInitScript(() => {
      const seen = new WeakSet();
      new MutationObserver(() => {
        for (const shown of document.querySelectorAll('output, [aria-label^="Open notification"]')) {
          const [, title] = /: (.*?)(\. |$)/.exec(shown.ariaLabel ?? shown.textContent) ?? [];
          if (title && !seen.has(shown)) window.logShown(shown.ariaLabel ? 'banners' : 'notified', title);
          seen.add(shown);
        }
      }).observe(document, { childList: true, subtree: true });
    });
  }
  return Object.assign(await openPhone(user, { prepare }), log);
}

async function answerSystemQuestion(phone) {
  await phone.tap(/^Notifications/);
  await phone.tap('Continue');
  await phone.tap('Back');
}

const seesUnread = (phone, count) => expect(phone.control(`Notifications, ${count} unread`)).toBeVisible();
const tokenOwners = async ({ db }) =>
  (await db.selectFrom('deviceTokens').select('userId').execute()).map(({ userId }) => userId);

test('acceptance check 5: the driver taps Accept, and the customer sees who and is notified', async ({
  carrier,
  openPhone,
}) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const order = await carrier.book(customer);
  const cab = await openPhone(driver, { gps: PARKED });
  const phone = await openListeningPhone(openPhone, customer);
  await seesUnread(phone, 1);
  await openOrder(phone, order);
  await phone.sees('Requested');

  await cab.tap('Accept');
  await phone.sees('Driver assigned');
  await phone.sees('Sample Driver');
  await expect.poll(() => phone.banners).toEqual([ASSIGNED]);
});

for (const allow of [true, false]) {
  test(`the customer hears of a driver and a warm load, with permission ${allow ? 'granted' : 'denied'}`, async ({
    carrier,
    openPhone,
  }) => {
    const [customer, driver] = [await carrier.customer(), await carrier.driver()];
    const { id } = await carrier.book(customer);
    const phone = await openListeningPhone(openPhone, customer, { allow });
    await phone.tap('Notifications, 1 unread');
    await phone.sees('Hear about it when it happens');
    if (allow) await phone.look('push-permission');
    await phone.tap('Continue');
    await phone.tap(/^We’re finding you a driver/);
    await phone.sees('Requested');

    await driver.call(dispatchRoutes.accept, { id });
    await phone.sees('Sample Driver');
    await expect.poll(() => phone.banners).toEqual([ASSIGNED]);
    await carrier.drive(driver, { id }, 'at_pickup');
    await driver.call(dispatchRoutes.addReading, { id, valueC: 9, at: timeIn(carrier) });
    await phone.sees('Cargo too warm: 9.0 °C');
    await expect.poll(() => phone.banners.at(-1)).toBe(TOO_WARM);
    if (!allow) await phone.look('banner-alert');

    await phone.tap('Back');
    await expect(phone.control(new RegExp(`^${TOO_WARM}`))).toContainText('New');
    if (!allow) await phone.look('inbox');
    expect(phone.notified).toEqual(allow ? [ASSIGNED, 'Your driver is at the pickup', TOO_WARM] : []);
    await expect.poll(() => tokenOwners(carrier)).toEqual(allow ? [customer.id] : []);

    await phone.tap('Mark all as read');
    await phone.seesNo('New');
    await phone.tap('Back');
    await expect(phone.control('Notifications')).toBeVisible();
    await phone.tap('Account');
    await expect(phone.control('Settings')).toHaveCount(allow ? 0 : 1);
  });
}

test('what was missed while away arrives on return, once, and the toggle only silences', async ({
  carrier,
  openPhone,
}) => {
  const job = await jobAt(carrier, 'at_pickup');
  const phone = await openListeningPhone(openPhone, job.customer);
  await seesUnread(phone, 4);
  await answerSystemQuestion(phone);

  const app = phone.url();
  await phone.goto('about:blank');
  await job.read({ valueC: 9 });
  await job.stage({ status: 'in_transit' });
  await phone.goto(app);
  await expect.poll(() => phone.banners).toEqual([TOO_WARM]);

  await phone.reload();
  await seesUnread(phone, 6);
  phone.link.set('cut');
  await phone.sees('Offline');
  await job.stage({ status: 'at_dropoff' });
  phone.link.set('up');
  await seesUnread(phone, 7);

  await phone.tap('Account');
  const saved = phone.waitForResponse(/preferences/);
  await phone.tap('Notifications', 'switch');
  await (await saved).finished();
  await phone.tap('New order', 'tab');
  await job.stage({ status: 'delivered', recipientName: 'Goods inwards', cashCollected: true });
  await seesUnread(phone, 8);
  await expect(phone.control(/^Open notification/)).toHaveCount(0);
  await phone.look('bell');
  expect(phone.banners).toEqual([TOO_WARM, 'Your load has arrived']);
  expect(phone.notified).toEqual([TOO_WARM, 'Your load is on its way', 'Your load has arrived']);
});

test('a second person on the same phone gets nothing of the first', async ({ carrier, openPhone }) => {
  const job = await jobAt(carrier, 'at_pickup');
  const second = await carrier.customer({ name: 'Second Customer' });
  const phone = await openListeningPhone(openPhone, job.customer);
  await answerSystemQuestion(phone);
  await phone.tap('Account');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');

  await phone.enter('Phone or e-mail', second.email);
  await phone.tap('Send code');
  await phone.sees('Enter your code');
  await phone.enter('Six-digit code', carrier.mailbox.codeFor(second.email));
  await phone.tap('Notifications');
  await phone.tap('Continue');
  await phone.sees('Nothing new');
  await phone.look('inbox-empty');

  await job.read({ valueC: 9 });
  await carrier.credit(second, '10.00');
  await phone.tap(/^\$10\.00/);
  await phone.sees('Wallet');
  expect(phone.notified).toEqual([expect.stringContaining('$10.00')]);
  expect(phone.banners).toEqual(phone.notified);
  await expect.poll(() => tokenOwners(carrier)).toEqual([second.id]);
});

test('an offer leads a driver to Jobs, and leaves the inbox when it ends', async ({ carrier, openPhone }) => {
  const [customer, driver] = [await carrier.customer(), await carrier.driver()];
  const phone = await openListeningPhone(openPhone, driver);
  await phone.tap('Notifications, 1 unread');
  await phone.tap('Not now');
  await phone.sees('New');
  const { id } = await carrier.book(customer);
  await carrier.advance(0);
  await phone.tap(/^New job for/);
  await expect(phone.control(/^Accept/)).toBeVisible();

  await phone.tap(/^Notifications/);
  await expect(phone.control(/^New job for/)).toBeVisible();
  await customer.call(orderRoutes.cancel, { id });
  await expect(phone.control(/^New job for/)).toHaveCount(0);
  expect(phone.notified).toEqual([]);
});
