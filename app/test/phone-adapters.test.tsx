import { DOCK, passSeconds, setAppState, system } from './support/system';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { phoneDevice } from '../src/device';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const device = phoneDevice({ apiUrl: 'https://api.frostlane.test' });
const android = Platform.OS === 'android';

test('the splash stays until the first screen is drawn', async () => {
  Object.assign(system, { token: null, locked: true });
  render(<App device={device} />);
  await act(() => passSeconds(1));
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  system.locked = false;
  await screen.findByText('Welcome', {}, { timeout: 5000 });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a token that can’t be read is kept in the background, and given up once the user is waiting', async () => {
  system.locked = true;
  setAppState('background');
  render(<App device={device} />);
  for (let second = 0; second < 15; second++) await act(() => passSeconds(1));
  expect(system.token).toBe('token');

  setAppState('active');
  for (let second = 0; second < 11; second++) await act(() => passSeconds(1));
  expect(system.token).toBeNull();
});

test('the token can be read on a locked screen, and stays on this phone', async () => {
  await device.tokenStore.write('new');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'after first unlock' });
  expect(await device.tokenStore.read()).toBe('new');
  await device.tokenStore.clear();
  expect(await device.tokenStore.read()).toBeNull();
});

test('NetInfo checks our own server, and only a real change is passed on', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.frostlane.test/health');
  const listener = jest.fn();
  device.onNetworkChange(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ type: 'wifi', isConnected: true, isInternetReachable: null });
  report({ type: 'wifi', isConnected: true, isInternetReachable: true, details: { strength: 40 } });
  expect(listener).not.toHaveBeenCalled();
  report({ type: 'wifi', isConnected: true, isInternetReachable: false });
  report({ type: 'cellular', isConnected: true, isInternetReachable: true });
  expect(listener).toHaveBeenCalledTimes(2);
});

describe('location', () => {
  test.each([
    ['granted', true, { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
    ['unasked', true, { granted: false, canAskAgain: true }],
    ['denied', true, { granted: false, canAskAgain: false }],
    ['gps_off', false, { granted: false, canAskAgain: false }],
  ])('is %s with the switch %s and the permission %j', async (access, gpsOn, permission) => {
    Object.assign(system, { gpsOn, permission });
    expect(await device.location.access()).toBe(access);
  });

  test('a parked phone has no heading', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: DOCK, timestamp: 5 });
    const position = { lat: DOCK.latitude, lng: DOCK.longitude, heading: null, at: 5 };
    expect(await device.location.current()).toEqual(position);
  });

  test('a watch that is stopped before it has started leaves the receiver off', async () => {
    device.location.watch(jest.fn())();
    await passSeconds(1);
    expect(system.watchers.size).toBe(0);
  });

  test('its switch is one link away on Android, and iOS allows only the app’s own settings', async () => {
    await device.location.openGpsSettings();
    expect(android ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
  });
});

describe('the date picker', () => {
  const at = (day, hour) => new Date(2047, 2, day, hour);
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  function open(mode) {
    DateTimePickerAndroid.open.mockClear();
    const calls = { onPick: jest.fn(), onDismiss: jest.fn() };
    const picker = () => (
      <device.DatePicker
        title="Pickup"
        mode={mode}
        value={at(5, 12)}
        min={at(5, 9)}
        max={at(19, 9)}
        {...calls}
      />
    );
    // A screen that draws again must not reset what is being picked.
    render(picker()).rerender(picker());
    return calls;
  }

  function pick(...steps) {
    if (android) return steps.forEach((date) => act(() => dialog().onValueChange({}, date)));
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, steps.at(-1));
    fireEvent.press(screen.getByText('Done'));
  }

  // The next sheet waits for this one to fade.
  afterEach(() => {
    screen.unmount();
    jest.runOnlyPendingTimers();
  });

  test('gives a day', () => {
    const { onPick } = open('date');
    pick(at(7, 12));
    expect(onPick.mock.calls).toEqual([[at(7, 12)]]);
  });

  test('gives a day and a time, which on Android takes two dialogs', () => {
    const { onPick } = open('datetime');
    pick(at(7, 12), at(7, 6));
    expect(onPick.mock.calls).toEqual([[at(7, 6)]]);
    const opened = DateTimePickerAndroid.open.mock.calls.map(
      ([{ mode, value }]) => `${mode} ${value.getDate()}`,
    );
    expect(opened).toEqual(android ? ['date 5', 'time 7'] : []);
  });

  test('keeps a time within the limits', () => {
    const { onPick } = open('datetime');
    pick(at(19, 12), at(19, 23));
    expect(onPick).toHaveBeenCalledWith(at(19, 9));
  });

  test('can be left without a choice', () => {
    const { onPick, onDismiss } = open('datetime');
    if (android) act(() => dialog().onDismiss());
    else fireEvent.press(screen.getByLabelText('Close'));
    expect([onPick.mock.calls.length, onDismiss.mock.calls.length]).toEqual([0, 1]);
  });
});
