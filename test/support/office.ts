import { collectErrors } from './errors';
import { expect, test as base } from './fixtures';
import { look } from './look';

export { expect };

const NARROWEST = { width: 1024, height: 768 };
const DESK_SIZES = [{ width: 1440, height: 900 }, NARROWEST];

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
    async look(name) {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      const overflow = await page.locator('html').evaluate((html) => html.scrollWidth - html.clientWidth);
      expect.soft(overflow, `sideways scrolling on ${name}`).toBe(0);
      await look(page, `office-${name}`, DESK_SIZES);
    },
  });
  return desk;
}

export const test = base.extend({
  /** Opens the back office in a browser context of its own, signed in if a user is given. */
  openOffice: async ({ browser, carrier }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (user, { path = '/', viewport = NARROWEST } = {}) => {
      const localStorage = user ? [{ name: 'frostlane-office-token', value: user.token }] : [];
      const storageState = { cookies: [], origins: [{ origin: carrier.url, localStorage }] };
      // Not the operator's zone, which is the one that staff must see.
      contexts.push(
        await browser.newContext({ baseURL: carrier.url, viewport, storageState, timezoneId: 'Asia/Tokyo' }),
      );
      const page = await contexts.at(-1).newPage();
      collectErrors(page, errors);
      await page.goto(path);
      return asDesk(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors in the back office’s console').toEqual([]);
  },
});
