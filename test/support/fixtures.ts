import { openLink } from '@frostlane/dev-server';
import { BUNDLED_REGION, loadRegion } from '@frostlane/server';
import { gpsEntries } from '@frostlane/stand-ins/gps-controls';
import { test as base, expect } from '@playwright/test';
import { runningClock, startCarrier } from '../../server/test/support/carrier';
import { collectErrors } from './errors';
import { asPhone } from './phone';
import { startWithStorage } from './storage';

export { expect };

/** For journeys that only pass by maps. With no graphics card, drawing streets takes much of their time. */
export const BARE_MAPS = { streets: Boolean(process.env.SCREENS), reducedMotion: 'reduce' };

const withoutStreets = (region) => Object.assign(Object.create(region), { tile: () => undefined });

export const test = base.extend({
  region: [({ geoFile }, provide) => loadRegion(geoFile).then(provide), { scope: 'worker' }],
  geoFile: [BUNDLED_REGION, { scope: 'worker', option: true }],
  streets: [true, { option: true }],

  carrier: async ({ region, streets }, provide) => {
    const geo = streets ? region : withoutStreets(region);
    const carrier = await startCarrier({ clock: runningClock(), geo });
    await provide(carrier);
    await carrier.close();
  },

  /** Opens the app in a browser context of its own, signed in if a user is given. */
  openPhone: async ({ browser, carrier }, provide) => {
    const opened = [];
    const errors = [];
    await provide(async (user, { prepare, gps = {}, ...contextOptions } = {}) => {
      const link = await openLink(carrier.url);
      const address = new URL(`?phone=test&api=${link.url}`, process.env.APP_URL);
      const stored = gpsEntries('test', gps);
      if (user) stored.push({ name: 'test/token', value: user.token });
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        timezoneId: 'America/Montevideo',
        ...contextOptions,
      });
      opened.push(context, link);
      await startWithStorage(context, address.origin, stored);
      const page = await context.newPage();
      collectErrors(page, errors);
      await prepare?.(page);
      await page.goto(address.href);
      return asPhone(page, link);
    });
    for (const each of opened) await each.close();
    expect(errors, 'errors in the console').toEqual([]);
  },
});
