import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['core/test/seed.ts'],
    // Enough to keep two cores busy, and few enough for PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['{core,server,office,dev/server,dev/stand-ins}/test/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          globalSetup: 'test/support/build-release.ts',
        },
      },
    ],
  },
});
