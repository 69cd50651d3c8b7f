import { MINUTE } from '@frostlane/core';
import { expect, test } from 'vitest';
import { runDrill } from '../../bench/src/drill/drill';

test('a short drill loses nothing and doubles nothing', { timeout: 5 * MINUTE }, async () => {
  const { delivered, findings } = await runDrill({ deliveries: 12, seed: 2027 });
  expect(Object.values(findings).flat()).toEqual([]);
  expect(delivered).toBe(12);
});
