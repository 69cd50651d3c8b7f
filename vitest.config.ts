import { defineConfig } from 'vitest/config';

const MIGRATE_ONCE = 'server/test/support/migrate-once.ts';

export default defineConfig({
  test: {
    setupFiles: ['core/test/seed.ts'],
    // Importing the server takes longer than most files' tests, and each test starts a server of its own.
    isolate: false,
    // Enough to keep two cores busy, and few enough for PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    projects: [
      { extends: true, test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,office,dev/server,dev/stand-ins}/test/**/*.test.ts'],
          globalSetup: MIGRATE_ONCE,
        },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          globalSetup: ['test/support/build-release.ts', MIGRATE_ONCE],
        },
      },
    ],
  },
});
