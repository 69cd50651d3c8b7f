import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import journeys from './playwright.config';

const FOLDER = fileURLToPath(new URL('screens', import.meta.url));
process.env.SCREENS ??= FOLDER;

export default defineConfig(journeys, {
  // Playwright empties this before a run, so no picture outlives its state.
  outputDir: FOLDER,
  timeout: 900_000,
  use: { deviceScaleFactor: 1 },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'gallery', testDir: 'gallery' },
  ],
});
