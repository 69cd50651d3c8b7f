import { collectErrors } from './errors';
import { expect, test as base } from './fixtures';
import { look } from './look';
import { startWithStorage } from './storage';

export { expect };

const WIDE = { width: 1440, height: 900 };
const LAPTOP = { width: 1024, height: 768 };
/** Half of a wide screen, or the whole of it zoomed to 200 %. */
const NARROW = { width: 720, height: 768 };

/** Each size is made as tall as the page, so that a picture shows all of it. */
async function sizesOf(page, name, oneSize) {
  const isDialog = await page.getByRole('dialog').count();
  const pictured = isDialog ? [NARROW] : [WIDE, LAPTOP, NARROW];
  const original = page.viewportSize();
  const sizes = [];
  for (const size of process.env.SCREENS && !oneSize ? pictured : [original]) {
    await page.setViewportSize(size);
    const [overflow, height] = await page
      .locator('html')
      .evaluate((html) => [html.scrollWidth - html.clientWidth, html.scrollHeight]);
    expect.soft(overflow, `sideways scrolling on ${name} at ${size.width} px`).toBe(0);
    sizes.push(isDialog ? size : { ...size, height });
  }
  await page.setViewportSize(original);
  return sizes;
}

/** A page, with the few things that staff do at a desk. */
function asDesk(page) {
  const control = (name, within = page) =>
    within.getByRole('button', { name, exact: true }).or(within.getByRole('link', { name, exact: true }));
  const dialog = page.getByRole('dialog');

  const desk = Object.assign(page, {
    control,
    dialog,
    field: (label) => page.getByLabel(label, { exact: true }),
    sees: (text) =>
      expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible(),
    rows: (table) => page.getByRole('table', { name: table, exact: true }).locator('tbody tr'),
    section: (name) => page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click(),

    /** Opens an action's dialog, and fills it in. */
    async begin(action, fields = {}) {
      await control(action).click();
      for (const [label, text] of Object.entries(fields)) await desk.field(label).fill(text);
    },
    async confirm(label) {
      await control(label, dialog).click();
      await expect(dialog).toBeHidden();
    },
    async look(name, { loading = false, oneSize = false } = {}) {
      await expect(page.getByRole('progressbar').first()).toBeVisible({ visible: loading });
      await look(page, `office-${name}`, await sizesOf(page, name, oneSize));
    },
  });
  return desk;
}

export const test = base.extend({
  /** What a test causes in the console on purpose. */
  expectedErrors: [null, { option: true }],

  /** Opens the back office in a browser context of its own, signed in if a user is given. */
  openOffice: async ({ browser, carrier, expectedErrors }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (user, { path = '/', viewport = LAPTOP } = {}) => {
      // Not the operator's zone, which is the one that staff must see.
      const context = await browser.newContext({ baseURL: carrier.url, viewport, timezoneId: 'Asia/Tokyo' });
      contexts.push(context);
      if (user)
        await startWithStorage(context, carrier.url, [{ name: 'frostlane-office-token', value: user.token }]);
      const page = await context.newPage();
      collectErrors(page, errors);
      await page.goto(path);
      return asDesk(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    const unexpected = errors.filter((error) => !expectedErrors?.test(error));
    expect(unexpected, 'errors in the back office’s console').toEqual([]);
  },
});
