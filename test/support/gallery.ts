import { COLD_STORE, MARKET } from '../../server/test/support/carrier';
import { expect } from './fixtures';

export const LONG_NAME = 'Παράδειγμαμεγάλουονόματος Sample With A Very Long Name Indeed';
export const LONG_TEXT =
  'مطعم النور · Пекарня · 冷凍食品: the dock behind the blue gate. Ring twice, and keep the ramp free.';

export const LONG_TRIP = {
  pickup: { ...COLD_STORE, label: 'Хладокомбинат номер один, the second gate on the left' },
  dropoff: {
    ...MARKET,
    label: 'مطعم النور للمأكولات البحرية wholesale fish and seafood',
    contactName: LONG_NAME,
    note: LONG_TEXT,
  },
  description: LONG_TEXT,
  tempClass: 'frozen',
  weightKg: 11_500,
  pallets: 16,
};

const FAULT = { code: 'server_error', message: 'Something went wrong on our side. Try again' };

/** Keeps the answers at these paths waiting, so that each screen can be seen loading, failed and loaded. */
export function slowAnswers(paths) {
  const held = new Map(paths.map((path) => [path, []]));
  let failing;
  const fail = (route) => route.fulfill({ status: 500, json: FAULT });

  return {
    async prepare(page) {
      // However long the pictures take, no request times out.
      await page.addInitScript(() =>
        Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
      );
      for (const path of paths) {
        await page.route(
          ({ pathname }) => pathname.endsWith(path) && held.has(path),
          (route) => (path === failing ? fail(route) : held.get(path).push(route)),
        );
      }
    },

    async lookWhileLoading(phone, name, path) {
      const spinner = phone.getByRole('progressbar', { name: 'Loading' });
      await expect(spinner.first()).toBeVisible();
      await phone.look(`${name}-loading`);
      failing = path;
      await Promise.all(held.get(path).map(fail));
      await expect(phone.control('Retry')).toBeVisible();
      await phone.look(`${name}-error`);
      held.delete(path);
      await phone.tap('Retry');
      await expect(spinner.or(phone.control('Retry'))).toHaveCount(0);
    },
  };
}

/** Each stop is a picture's name, and the taps that lead to it from the one before. */
export async function tour(phone, stops) {
  for (const [name, ...taps] of stops) {
    for (const tap of taps) await phone.tap(tap);
    await phone.look(name);
  }
}
