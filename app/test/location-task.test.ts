import { DOCK, passSeconds, runTask, system } from './support/system';
import { DAY, judgeFix, MINUTE, pingInput, toFix } from '@frostlane/core';
import { phoneDevice } from '../src/device';
import { reportFixes } from '../src/features/location-sharing';

const JOB = '5b0c7a0e-3d0f-4f0b-9a56-0c1f6f6f2a11';
const NEXT_JOB = '6c1d8b1f-4e1a-4a1c-8b67-1d2a7a7a3b22';
const API = 'https://api.frostlane.test';

/** A new process, in which nothing is ever rendered. */
const launch = () => reportFixes(phoneDevice({ apiUrl: API }));
const gapsOf = (pings) => pings.slice(1).map(({ at }, index) => Date.parse(at) - Date.parse(pings[index].at));

beforeEach(async () => {
  await launch().start(JOB);
  launch();
});

test('the release entry defines the task as it loads, and pings with no screen', async () => {
  system.tasks.clear();
  process.env.EXPO_PUBLIC_API_URL = `${API}/release/`;
  jest.requireActual('../index');
  await passSeconds(1, { heading: 84, speed: 9 });

  const now = new Date().toISOString();
  const ping = { orderId: JOB, lat: DOCK.latitude, lng: DOCK.longitude, heading: 84, at: now, sentAt: now };
  expect(system.posted).toEqual([{ ...ping, to: `${API}/release`, authorization: 'Bearer token' }]);
  expect(pingInput.safeParse(ping).success).toBe(true);
});

test('a van that waits 20 minutes at a dock pings every 10 s', async () => {
  expect(system.updates).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Sharing your location' },
  });
  await passSeconds(20 * 60);
  expect(gapsOf(system.posted)).toEqual(Array(119).fill(10_000));
});

test('fixes that come unevenly still make six pings a minute', async () => {
  for (let elapsed = 0; elapsed < 10 * MINUTE - 2300; elapsed += 2300) {
    await jest.advanceTimersByTimeAsync(1300);
    await passSeconds(1);
  }
  expect(system.posted).toHaveLength(60);
});

test('of a batch only the newest fix is sent, and a heading of -1 is none', async () => {
  const fixAt = (ageMs) => ({ coords: { ...DOCK, heading: -1, speed: -1 }, timestamp: Date.now() - ageMs });
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  await runTask({ data: { locations: [fixAt(30_000), fixAt(20_000)] } });
  expect(system.posted).toMatchObject([{ heading: null, at: new Date(Date.now() - 20_000).toISOString() }]);
});

test.each([
  ['a 10-minute-old cached fix', { ageMs: 10 * MINUTE }],
  ['a fix at 0,0', { latitude: 0, longitude: 0 }],
  ['a fix 40 km away', { latitude: -34.515 }],
])('%s is not sent, and does not use up the turn of a true one', async (_, fault) => {
  await passSeconds(10);
  await passSeconds(1, fault);
  await passSeconds(1);
  expect(system.posted.map(({ lat }) => lat)).toEqual([DOCK.latitude, DOCK.latitude]);
  expect(gapsOf(system.posted)).toEqual([11_000]);
});

test('a receiver that repeats its last fix does not keep the driver looking live', async () => {
  await passSeconds(90, { timestamp: Date.now() });
  expect(system.posted).toHaveLength(1);
});

test.each([10 * MINUTE, -10 * MINUTE, DAY, -DAY])(
  'with the phone %d ms off and fixes on satellite time, the server takes each ping as fresh',
  async (errorMs) => {
    await passSeconds(30, { ageMs: errorMs });
    expect(system.posted).toHaveLength(3);
    for (const ping of system.posted) {
      const serverNow = new Date(Date.parse(ping.sentAt) - errorMs);
      expect(judgeFix({}, toFix(ping, serverNow), serverNow).trail.trusted.fix.at).toBe(+serverNow);
    }
  },
);

test('pings go on when the phone’s clock is set back', async () => {
  await passSeconds(5);
  jest.setSystemTime(Date.now() - DAY);
  await passSeconds(20);
  expect(system.posted).toHaveLength(3);
});

test('pings are never queued', async () => {
  const { answer } = system;
  system.answer = null;
  await passSeconds(60);
  system.answer = answer;
  await passSeconds(1);
  expect(system.posted).toMatchObject([{ at: new Date().toISOString() }]);
});

test('a token that can’t be read signs nobody out, and is tried again', async () => {
  system.locked = true;
  await passSeconds(30);
  expect(system.posted).toEqual([]);
  system.locked = false;
  await passSeconds(10);
  expect(system.posted).toMatchObject([{ authorization: 'Bearer token' }]);
});

test.each([
  ['the job ends or is cancelled', { answer: { data: { outcome: 'job_over' } } }],
  ['the session has ended', { answer: { status: 401, data: { code: 'signed_out', message: 'Sign in' } } }],
  ['a customer has signed in', { answer: { status: 403, data: { code: 'forbidden', message: 'No' } } }],
  ['nobody is signed in', { token: null }],
])('updates stop in the background when %s', async (_, change) => {
  Object.assign(system, change);
  await passSeconds(1);
  expect(system.updates).toBeNull();
});

test.each([
  ['a server error', { status: 503, data: { code: 'unavailable', message: 'Try again' } }],
  ['a Wi-Fi sign-in page', { status: 403, data: '<html>Sign in to this network</html>' }],
  ['a fix that the server drops', { data: { outcome: 'jump' } }],
])('updates go on after %s', async (_, answer) => {
  system.answer = answer;
  await passSeconds(20);
  expect(system.posted).toHaveLength(2);
});

test('a late answer about the last job does not stop the next', async () => {
  const reporter = launch();
  system.answer = new Promise((resolve) => setTimeout(resolve, 3000, { data: { outcome: 'job_over' } }));
  await passSeconds(1);
  system.answer = { data: { outcome: 'taken' } };
  await Promise.all([reporter.stop(), reporter.start(NEXT_JOB)]);
  await passSeconds(15);
  expect(system.posted.map(({ orderId }) => orderId)).toEqual([JOB, NEXT_JOB, NEXT_JOB]);
});
