import { EventEmitter } from 'node:events';
import { metresBetween, MINUTE, placeOnRoute, pointAlong, SECOND, toLatLng } from '@frostlane/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { Provider } from 'react-redux';
import { LiveMap } from '../src/components/map/LiveMap';
import { NavigationMap } from '../src/components/map/NavigationMap';
import { followOrders } from '../src/features/live-orders';
import { ordersApi } from '../src/store/endpoints/orders';
import { createStore } from '../src/store/store';

let mockSession;
jest.mock('../src/features/session/SessionProvider', () => ({
  useSession: () => mockSession,
  useDevice: () => mockSession.device,
}));

const START = '2047-03-05T12:00:00.000Z';
/** North for 1,112 m, then east. */
const line = [
  [-56.2, -34.9],
  [-56.2, -34.89],
  [-56.16, -34.89],
];
const route = { line, turns: [], distanceKm: 4.8, durationMin: 10 };
const stops = { pickup: toLatLng(line[0]), dropoff: toLatLng(line[2]) };
const order = {
  id: 'one',
  status: 'in_transit',
  startedAt: START,
  lastPing: null,
  leg: null,
  route,
  ...stops,
};

let drawn;
const recording = (part) => (props) => {
  drawn.push({ part: props.onTop ? 'vehicle' : (props.id ?? part), ...props });
  return props.children ?? null;
};
const drawingsOf = (wanted) => drawn.filter(({ part }) => part === wanted);
const metresFrom = (alongM) => metresBetween(drawingsOf('vehicle').at(-1).at, pointAlong(route, alongM));

function ping(alongM, age = 0) {
  const at = new Date(Date.now() - age).toISOString();
  act(() => mockSession.socket.emit('ping', { orderId: order.id, ...pointAlong(route, alongM), at }));
}

function pass(ms, step = 100) {
  for (let passed = 0; passed < ms; passed += step) act(() => jest.advanceTimersByTime(step));
}

async function show(map) {
  render(map, { wrapper: ({ children }) => <Provider store={mockSession.store}>{children}</Provider> });
  const measured = screen.UNSAFE_getAllByType(View).find(({ props }) => props.onLayout);
  await act(async () =>
    fireEvent(measured, 'layout', { nativeEvent: { layout: { width: 390, height: 370 } } }),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(START) + SECOND });
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  drawn = [];
  mockSession = {
    device: { map: { Canvas: recording('canvas'), Line: recording('line'), Marker: recording('pin') } },
    socket: new EventEmitter(),
    store: createStore(async () => ({ data: order }), {}),
    clock: { now: () => new Date() },
  };
  followOrders(mockSession);
});

test('a ping redraws only the marker and the cut line, and the marker takes the corner', async () => {
  await show(<LiveMap order={order} />);
  ping(1000);
  pass(10 * SECOND, SECOND);
  drawn = [];

  ping(1250);
  pass(100);
  expect(metresFrom(1000)).toBeGreaterThan(10);
  pass(3 * SECOND);
  expect(metresFrom(1250)).toBeLessThan(1);
  expect(screen.getByLabelText('Vehicle, heading east')).toBeTruthy();
  for (const { at } of drawingsOf('vehicle'))
    expect(metresBetween(at, placeOnRoute(route, at).point)).toBeLessThan(1);
  expect(new Set(drawn.map(({ part }) => part))).toEqual(
    new Set(['vehicle', 'route-travelled', 'route-ahead']),
  );
});

test('with reduced motion the marker and the camera go straight there, and never to an older ping', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await show(<LiveMap order={order} />);
  ping(1000);
  pass(10 * SECOND, SECOND);
  ping(1250);
  ping(1100, 5 * SECOND);
  expect(metresFrom(1250)).toBeLessThan(1);
  expect(drawingsOf('canvas').at(-1).moveMs).toBe(0);
});

test('a driver whose clock is a little slow is followed from the first ping', async () => {
  await mockSession.store.dispatch(ordersApi.endpoints.order.initiate({ id: order.id }));
  await show(<LiveMap order={order} />);
  ping(100, 25 * SECOND);
  expect(metresFrom(100)).toBeLessThan(1);
});

test('a van that waits at a dock stays live, and goes stale only past a minute of silence', async () => {
  await show(<LiveMap order={{ ...order, status: 'at_pickup' }} />);
  for (let waited = 0; waited < 20 * MINUTE; waited += MINUTE) {
    ping(0);
    pass(MINUTE, MINUTE);
    expect(screen.getByText('Live · At pickup')).toBeTruthy();
  }
  pass(SECOND);
  expect(screen.getByText('Location last updated 1 min ago')).toBeTruthy();
  pass(2 * MINUTE, MINUTE);
  expect(screen.getByText('Location last updated 3 min ago')).toBeTruthy();
  ping(0);
  expect(screen.getByText('Live · At pickup')).toBeTruthy();
});

test('a position that aged while the phone was not listening is stale only once the server has no newer', async () => {
  await show(<LiveMap order={order} />);
  ping(0);
  act(() => mockSession.socket.emit('disconnect'));
  pass(2 * MINUTE, MINUTE);
  expect(screen.getByText('Updating')).toBeTruthy();
  await act(() => mockSession.store.dispatch(ordersApi.endpoints.order.initiate({ id: order.id })));
  pass(100);
  expect(screen.getByText('Location last updated 2 min ago')).toBeTruthy();
});

/** The focus is drawn 8 points above the centre, clear of the map's credit. */
function metresOffCentre(focus) {
  const { center, zoom } = drawingsOf('canvas').at(-1).camera;
  const degreesAPoint = (360 / 512 / 2 ** zoom) * Math.cos((center.lat * Math.PI) / 180);
  return metresBetween(focus, { ...center, lat: center.lat + 8 * degreesAPoint });
}

test('the driver’s camera keeps to the road just ahead', async () => {
  const mapAt = (alongM) => (
    <NavigationMap {...stops} to="dropoff" route={route} position={pointAlong(route, alongM)} />
  );
  await show(mapAt(0));
  screen.rerender(mapAt(2000));
  pass(SECOND + 100);
  expect(metresFrom(2000)).toBeLessThan(1);
  expect(metresOffCentre(pointAlong(route, 2100))).toBeLessThan(1);
});

test('off the route, the driver’s camera also holds the line to rejoin', async () => {
  const { lat, lng } = pointAlong(route, 500);
  await show(<NavigationMap {...stops} to="dropoff" route={route} position={{ lat, lng: lng - 0.002 }} />);
  expect(metresOffCentre({ lat, lng: lng - 0.001 })).toBeLessThan(1);
});
