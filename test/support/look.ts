import { join } from 'node:path';
import { expect } from '@playwright/test';
import { seriousFindings } from './axe';
import { withDoubledText } from './text-size';

const PHONE_SIZES = [
  { width: 390, height: 844, doubled: true },
  { width: 320, height: 640, doubled: true, whole: true },
  { width: 430, height: 932 },
];

const WITHOUT_SYSTEM_NOTES = 'body > output { display: none }';

const settle = (page) =>
  page.evaluate(() => {
    const ending = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    return Promise.allSettled(ending.map(({ finished }) => finished));
  });

/** How much of the screen in front is out of sight until it is scrolled. */
const hiddenHeight = (page) =>
  page
    .locator('#root div:not([aria-hidden="true"] *)')
    .evaluateAll((boxes) =>
      Math.max(
        0,
        ...boxes
          .filter((box) => getComputedStyle(box).overflowY === 'auto')
          .map((box) => box.scrollHeight - box.clientHeight),
      ),
    );

async function save(page, name) {
  // Only for the picture's sake: maps and lists redraw for a moment after a resize.
  await page.waitForTimeout(500);
  // The map of a moving vehicle may never rest.
  await expect(page.locator('[data-drawing]:visible'))
    .toHaveCount(0, { timeout: 5000 })
    .catch(() => {});
  await page.screenshot({ path: join(process.env.SCREENS, `${name}.png`), style: WITHOUT_SYSTEM_NOTES });
}

/** Unrolls a screen that scrolls, while the app still believes in the phone's own height. */
async function saveWhole(page, name, more) {
  const { width, height } = page.viewportSize();
  await page.evaluate(
    (value) => void Object.defineProperty(visualViewport, 'height', { value, configurable: true }),
    height,
  );
  await page.setViewportSize({ width, height: height + Math.min(more, 5 * height) });
  await page.waitForTimeout(500);
  await withDoubledText(page, () => save(page, name));
  await page.evaluate(() => delete visualViewport.height);
}

async function savePictures(page, name, sizes) {
  const original = page.viewportSize();
  for (const { width, height, doubled, whole } of sizes) {
    await page.setViewportSize({ width, height });
    await save(page, `${name}-${width}`);
    if (!doubled) continue;
    const more = await withDoubledText(page, async () => {
      await save(page, `${name}-${width}-large-text`);
      return whole && !(await page.getByRole('dialog').count()) && hiddenHeight(page);
    });
    if (more) await saveWhole(page, `${name}-${width}-large-text-whole`, more);
  }
  await page.setViewportSize(original);
}

/** Checks a screen with axe. Where SCREENS names a folder, it also saves a picture at each size. */
export async function look(page, name, sizes = PHONE_SIZES) {
  await settle(page);
  if (process.env.SCREENS) await savePictures(page, name, sizes);
  expect.soft(await seriousFindings(page), `accessibility of ${name}`).toEqual([]);
}
