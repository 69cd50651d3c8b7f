import { test as base } from 'vitest';
import { startCarrier } from './carrier';

export const test = base.extend({
  carrierOptions: {},
  carrier: async ({ carrierOptions }, use) => {
    const carrier = await startCarrier(carrierOptions);
    await use(carrier);
    await carrier.close();
  },
});
