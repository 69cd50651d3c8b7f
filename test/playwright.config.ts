import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

/** A page lives for seconds, which repays neither an imitated graphics card nor an optimising compiler. */
const SHORT_VISITS = [
  '--disable-gpu-rasterization',
  '--disable-gpu-compositing',
  '--v8-cache-options=none',
  // Under a debugger, V8 would parse each function again for its source positions.
  '--js-flags=--no-turbofan --no-maglev --no-enable-lazy-source-positions',
];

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
  use: {
    launchOptions: launchOptions(SHORT_VISITS),
    actionTimeout: 30_000,
    // The layout is the same, and a quarter of the pixels are drawn.
    deviceScaleFactor: 0.5,
  },
});
