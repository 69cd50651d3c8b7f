import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,office,dev/server,dev/stand-ins}/test/**/*.test.ts', 'test/release/*.test.ts'],
    setupFiles: ['core/test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
