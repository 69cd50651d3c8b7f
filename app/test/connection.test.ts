import { EventEmitter } from 'node:events';
import { HOUR, MINUTE, SECOND } from '@frostlane/core';
import { AppState } from 'react-native';
import { selectOnline } from '../src/features/connection';
import { openSession } from '../src/features/session/session';
import { ordersApi } from '../src/store/endpoints/orders';

let mockSocket;
let mockAnswer;
jest.mock('../src/services/socket', () => ({
  ...jest.requireActual('../src/services/socket'),
  createSocket: () => mockSocket,
}));
jest.mock('../src/services/http', () => ({ createHttp: () => async (request) => mockAnswer(request) }));

let session;

/** Opens a session that shows one order, on a server that may refuse the socket. Gives the times of its tries. */
async function connect({ refusal = '', answer = () => ({ data: {} }) } = {}) {
  const tries = [];
  mockAnswer = jest.fn(answer);
  mockSocket = Object.assign(new EventEmitter(), {
    connected: false,
    off: () => mockSocket.removeAllListeners(),
    disconnect: () => Object.assign(mockSocket, { connected: false }),
    connect() {
      tries.push(Date.now());
      setTimeout(() => {
        mockSocket.connected = !refusal;
        mockSocket.emit(refusal ? 'connect_error' : 'connect', new Error(refusal));
      }, 10);
    },
  });
  session = await openSession({
    tokenStore: { read: async () => 'token' },
    storage: { getItem: async () => null, setItem: async () => undefined },
    onNetworkChange: () => () => undefined,
  });
  await session.store.dispatch(ordersApi.endpoints.order.initiate({ id: 'one' }));
  return tries;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => session.close());

test.each([
  ['the server turns the socket away', { refusal: 'server_error' }],
  ['requests fail beside a working socket', { answer: () => ({ error: { code: 'offline' } }) }],
])('when %s, it tries for ever with backoff and jitter', async (_, trouble) => {
  const tries = await connect(trouble);
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  const waits = tries.slice(1).map((at, index) => at - tries[index]);
  expect(waits[0]).toBeLessThan(SECOND);
  expect(Math.min(...waits.slice(6))).toBeGreaterThanOrEqual(5 * SECOND);
  expect(new Set(waits.slice(6)).size).toBeGreaterThan(10);
  expect(Date.now() - tries.at(-1)).toBeLessThan(11 * SECOND);
});

test('a socket that slept with the app is replaced at once, and the order is fetched again', async () => {
  const tries = await connect();
  await jest.advanceTimersByTimeAsync(SECOND);
  const [, changeTo] = AppState.addEventListener.mock.calls.at(-1);
  ['inactive', 'active'].forEach(changeTo);
  expect(tries).toHaveLength(1);

  mockAnswer.mockClear();
  ['inactive', 'background', 'inactive', 'active'].forEach(changeTo);
  expect(tries).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(mockAnswer).toHaveBeenCalledWith(expect.objectContaining({ url: '/orders/one' }));
});

test('where only WebSockets are blocked, the app is online and keeps fetching the order', async () => {
  await connect({ refusal: 'websocket error' });
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(selectOnline(session.store.getState())).toBe(true);
  expect(mockAnswer.mock.calls.filter(([{ url }]) => url === '/orders/one').length).toBeGreaterThan(6);
});

test.each([HOUR, -HOUR])(
  'a phone clock that is moved by %i ms makes it ask the server’s time',
  async (ms) => {
    await connect();
    await jest.advanceTimersByTimeAsync(MINUTE);
    const asked = () => mockAnswer.mock.calls.filter(([{ url }]) => url === '/health');
    expect(asked()).toHaveLength(0);
    jest.setSystemTime(Date.now() + ms);
    await jest.advanceTimersByTimeAsync(2 * SECOND);
    expect(asked()).toHaveLength(1);
  },
);
