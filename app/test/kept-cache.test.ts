import AsyncStorage from '@react-native-async-storage/async-storage';
import { ordersApi } from '../src/store/endpoints/orders';
import { keepCacheStored, loadCache } from '../src/store/kept-cache';
import { createStore } from '../src/store/store';

jest.useFakeTimers();

test('the stored copy keeps the newest answers with their tags, and no trace of the rest', async () => {
  const http = async ({ url }) => ({ data: { url } });
  const store = createStore(http, {});
  keepCacheStored(store, AsyncStorage);
  for (let count = 10; count < 40; count++) {
    await store.dispatch(ordersApi.endpoints.order.initiate({ id: `order-${count}` }));
    await jest.advanceTimersByTimeAsync(200);
  }

  const cache = await loadCache(AsyncStorage);
  expect(JSON.stringify(cache)).not.toMatch(/order-1\d/);
  const restored = createStore(http, cache).getState();
  expect(ordersApi.util.selectInvalidatedBy(restored, ['order'])).toHaveLength(20);
});
