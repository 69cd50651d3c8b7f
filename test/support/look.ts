import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const PHONE_SIZES = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];

const settle = (page) =>
  page.evaluate(() => {
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    return Promise.allSettled(ending.map(({ finished }) => finished));
  });

/** Checks a screen with axe. Where SCREENS names a folder, it also saves a picture at each size. */
export async function look(page, name, sizes = PHONE_SIZES) {
  await settle(page);
  if (process.env.SCREENS) {
    const original = page.viewportSize();
    for (const size of sizes) {
      await page.setViewportSize(size);
      // Only for the picture's sake: maps and lists redraw for a moment after a resize.
      await page.waitForTimeout(600);
      await page.screenshot({ path: join(process.env.SCREENS, `${name}-${size.width}.png`) });
    }
    await page.setViewportSize(original);
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const findings = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
