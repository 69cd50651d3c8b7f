import { HOUR } from '@frostlane/core';
import { expect } from 'vitest';
import { createJobRunner } from '../src/jobs/runner';
import { test } from './support/fixtures';

test('a recurring job runs once a period however many processes know it, and again while it has more', async ({
  carrier,
}) => {
  const answers = [];
  let runs = 0;
  const runners = [1, 2].map(() => createJobRunner(carrier.server.services));
  for (const runner of runners) {
    runner.repeat({ name: 'count', everyMs: HOUR }, async () => (runs++, answers.pop()));
    await runner.scheduleRecurring();
  }
  async function runsAfter(ms) {
    carrier.clock.skip(ms);
    for (const runner of runners) await runner.runDue();
    return runs;
  }

  expect(await runsAfter(HOUR - 1)).toBe(0);
  expect(await runsAfter(1)).toBe(1);
  expect(await runsAfter(50 * HOUR)).toBe(2);
  answers.push('more');
  expect(await runsAfter(HOUR)).toBe(4);
  expect(await runsAfter(HOUR)).toBe(5);
  for (const runner of runners) await runner.stop();
});
