import { randomUUID } from 'node:crypto';
import { orderRoutes } from '@frostlane/core';
import { onTestFinished } from 'vitest';
import { applyWaiting } from '../../../app/src/features/stage-queue/apply-waiting';
import { withOrder } from '../../../app/src/features/stage-queue/changes';
import { openQueue } from '../../../app/src/features/stage-queue/queue';
import { createHttp } from '../../../app/src/services/http';

export const NO_ANSWER = { error: { code: 'offline', message: 'No answer' } };
export const noSignal = async () => NO_ANSWER;
export const goodSignal = (deliver) => deliver();

function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** The app's own queue and HTTP client. `network(deliver, request)` decides each request's fate. */
export async function queuedPhone(
  carrier,
  { id, driver },
  { clockError = 0, storage = memoryStorage() } = {},
) {
  const http = createHttp(carrier.url, driver.token);
  const phoneClock = { now: () => new Date(+carrier.clock.now() + clockError) };

  const phone = {
    storage,
    network: goodSignal,
    shown: () => phone.record.job && applyWaiting(phone.record.job, phone.record.waiting),
    hear: (order) => phone.queue.note((record) => withOrder(record, order)),
    restart() {
      phone.queue?.close();
      phone.queue = openQueue({
        userId: driver.id,
        storage,
        phoneClock,
        http: (request) => phone.network(() => http(request), request),
        show: (record) => (phone.record = record),
      });
      return phone.queue.send();
    },
    add(report) {
      const at = phoneClock.now().toISOString();
      return phone.queue.add({
        key: randomUUID(),
        orderId: id,
        orderNumber: 'FL-1',
        at,
        shownAt: at,
        report,
      });
    },
    async tap(...reports) {
      for (const report of reports) await phone.add(report);
      await phone.queue.send();
    },
    reconnect() {
      phone.network = goodSignal;
      return phone.queue.send();
    },
  };
  onTestFinished(() => phone.queue.close());
  await phone.restart();
  await phone.hear(await driver.call(orderRoutes.get, { id }));
  return phone;
}
