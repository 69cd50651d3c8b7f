import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'journeys',
  globalSetup: [
    '../server/test/support/migrate-once.ts',
    './support/build-release.ts',
    './support/serve-app.ts',
  ],
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 30_000 },
});
