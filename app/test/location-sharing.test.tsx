import { passSeconds, setAppState, system } from './support/system';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { phoneDevice } from '../src/device';
import { shareLocation, SharingLine, SharingWarning, useOwnPosition } from '../src/features/location-sharing';
import { SessionProvider, useSession } from '../src/features/session';
import { EMPTY_RECORD } from '../src/features/stage-queue/record';
import { recordShown } from '../src/features/stage-queue/slice';
import { Stack } from '../src/routes/navigators';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
// The socket then stays closed unless a test opens it.
jest.mock('../src/features/connection/stay-connected', () => ({ stayConnected: () => () => {} }));

const JOB = { id: 'job', status: 'assigned', startedAt: '2047-01-01T00:00:00Z', events: [] };
const pass = (seconds, fix) => act(() => passSeconds(seconds, fix));

async function openApp(job) {
  const app = {};
  function Driver() {
    Object.assign(app, { session: useSession(), position: useOwnPosition() });
    return (
      <>
        <SharingWarning />
        <SharingLine />
      </>
    );
  }
  const { unmount } = render(
    <SessionProvider device={phoneDevice({ apiUrl: 'https://api.frostlane.test' })}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Tabs" component={Driver} />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionProvider>,
  );
  while (!app.session) await act(() => jest.advanceTimersByTimeAsync(system.locked ? 1000 : 1));
  const stop = await act(async () => shareLocation(app.session, 'driver'));
  app.hold = (job, waiting = []) =>
    act(async () => app.session.store.dispatch(recordShown({ ...EMPTY_RECORD, job, waiting })));
  app.close = () => [stop(), unmount()];
  if (job !== undefined) await app.hold(job);
  return app;
}

function openSocket({ socket }, answer) {
  socket.connected = true;
  socket.disconnect = jest.fn();
  const sent = [];
  socket.emitWithAck = (name, ping) => sent.push({ name, ...ping, ...socket.flags }) && answer();
  return sent;
}

test('nothing is shared with no job or an upcoming one, and it starts when the driver sets off', async () => {
  const app = await openApp(null);
  await pass(15);
  await app.hold({ ...JOB, startedAt: null });
  await pass(15);
  expect(system).toMatchObject({ updates: null, posted: [] });

  await app.hold(JOB);
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  for (const status of ['assigned', 'at_pickup', 'in_transit', 'at_dropoff']) {
    await app.hold({ ...JOB, status });
    await pass(10);
  }
  expect(system.posted).toHaveLength(4);
  expect(screen.getByText('Sharing your location')).toBeOnTheScreen();
});

test('sharing stops at the tap on Delivered, even while that waits to be sent', async () => {
  const job = { ...JOB, status: 'at_dropoff' };
  const app = await openApp(job);
  await pass(1);
  await app.hold(job, [{ orderId: job.id, report: { status: 'delivered' } }]);
  await pass(20);
  expect(system.updates).toBeNull();
  expect(system.posted).toHaveLength(1);
});

test('an open socket carries the pings unbuffered, and HTTP those that it leaves unanswered', async () => {
  const { session } = await openApp(JOB);
  const sent = openSocket(session, async () => ({ outcome: 'taken' }));
  await pass(10);
  expect(sent).toMatchObject([{ name: 'ping', orderId: JOB.id, volatile: true }]);
  expect(system.posted).toEqual([]);

  openSocket(session, () => Promise.reject(new Error('operation has timed out')));
  await pass(10);
  expect(system.posted).toHaveLength(1);
});

test('pings go on behind a navigation app, after a swipe away, and while the app opens again', async () => {
  const app = await openApp(JOB);
  await pass(0);
  setAppState('background');
  await pass(20);
  app.close();
  await pass(20);
  await openApp(undefined);
  await pass(20);
  expect(system.posted).toHaveLength(6);
});

test('updates that the system ended start again on return, and those of an ended job stop', async () => {
  const app = await openApp(JOB);
  await pass(1);
  setAppState('background');
  system.updates = null;
  await pass(10);
  setAppState('active');
  await pass(1);
  expect(system.posted).toHaveLength(2);

  app.close();
  await openApp(null);
  await pass(0);
  expect(system.updates).toBeNull();
});

test('signing out stops the updates at once', async () => {
  const app = await openApp(JOB);
  await pass(1);
  await act(async () => app.session.signOut());
  app.close();
  await pass(0);
  expect(system.updates).toBeNull();
});

test('an app that opens on a locked phone waits for the token', async () => {
  system.locked = true;
  setTimeout(() => (system.locked = false), 5000);
  expect((await openApp(JOB)).session.signedIn).toBe(true);
});

test.each([
  ['permission is off', { permission: { granted: false, canAskAgain: false } }],
  ['precise location is off', { permission: { granted: true, ios: { accuracy: 'reduced' } } }],
  ['GPS is off', { gpsOn: false }],
  ['this phone blocks it', { refusesUpdates: true }],
])('mid-job the driver reads “%s”, can open settings, and sharing then resumes', async (cause, change) => {
  jest.clearAllMocks();
  await openApp(JOB);
  await pass(10);
  Object.assign(system, change, { updates: null });
  setAppState('active');
  await pass(40);
  expect(screen.getByText(`Location not shared: ${cause}`)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Settings'));
  expect([...Linking.openSettings.mock.calls, ...Linking.sendIntent.mock.calls]).toHaveLength(1);

  Object.assign(system, { permission: { granted: true }, gpsOn: true, refusesUpdates: false });
  await pass(4);
  expect(screen.getByText('Sharing your location')).toBeOnTheScreen();
});

test('a permission that has run out is asked for in place', async () => {
  system.permission = { granted: false, canAskAgain: true };
  const app = await openApp(JOB);
  await pass(5);
  expect(app.position).toBeNull();
  fireEvent.press(screen.getByText('Allow'));
  await pass(2);
  await pass(2);
  expect(screen.getByText('Sharing your location')).toBeOnTheScreen();
  expect(app.position).toMatchObject({ at: Date.now() });
});

test('the driver is told of a lost GPS signal and of a failing server before the map goes stale', async () => {
  const app = await openApp(JOB);
  await pass(1);
  await pass(26, { latitude: 0, longitude: 0 });
  expect(screen.getByText(/no GPS signal$/)).toBeOnTheScreen();
  expect(app.position.lat).toBeLessThan(-34);

  system.answer = null;
  await pass(10);
  expect(screen.getByText(/can’t reach Frostlane$/)).toBeOnTheScreen();
});
