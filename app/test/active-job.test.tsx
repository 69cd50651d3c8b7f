import { DOCK, passSeconds, setAppState, system } from './support/system';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { phoneDevice } from '../src/device';
import { SessionProvider, useSession } from '../src/features/session';
import { Routes } from '../src/routes/Routes';
import { accountApi } from '../src/store/endpoints/account';
import { orderReceived } from '../src/store/endpoints/orders';
import { spoken } from './support/speech';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.reject(new Error('No app for that'))) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('../src/features/connection/stay-connected', () => ({ stayConnected: () => () => {} }));

const DRIVER = {
  id: 'driver',
  role: 'driver',
  name: 'Sample Driver',
  driver: { vehicleType: 'small_van', plate: 'STP 4821' },
};
const STOP = {
  label: 'Cold store',
  lat: DOCK.latitude,
  lng: DOCK.longitude,
  contactName: 'Dock office',
  contactPhone: '+59899123456',
};
const JOB = {
  id: '7d1c2a40-52b3-4f0e-8a77-91c4e5d6b302',
  number: 'FL-10482',
  status: 'in_transit',
  scheduledAt: '2047-01-01T00:00:00Z',
  startedAt: '2047-01-01T00:00:00Z',
  pickup: STOP,
  dropoff: STOP,
  tempClass: 'chilled',
  weightKg: 500,
  distanceKm: 4.9,
  driverFee: '19.89',
  currency: 'USD',
  events: [],
  readings: [],
};

async function tap(label) {
  await act(() => passSeconds(1));
  await act(async () => fireEvent.press(screen.getByText(label)));
}

test('a job runs on the phone’s own adapters, with no network', async () => {
  const app = {};
  function WholeApp() {
    app.store = useSession().store;
    return <Routes />;
  }
  render(
    <SessionProvider device={phoneDevice({ apiUrl: 'https://api.frostlane.test' })}>
      <WholeApp />
    </SessionProvider>,
  );
  await act(() => passSeconds(1));
  const me = accountApi.util.upsertQueryEntries([{ endpointName: 'me', value: DRIVER }]);
  await act(async () => app.store.dispatch(me));
  await act(() => passSeconds(1));
  // As after a sign-in, the phone has nothing stored, and opens the job when the server tells of it.
  await act(async () => app.store.dispatch(orderReceived(JOB)));
  await act(() => passSeconds(1));
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  await tap('Navigate');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-34.8753,-56.1761&dirflg=d',
      android: 'geo:-34.8753,-56.1761?q=-34.8753,-56.1761',
    }),
  );
  await tap('Call');
  expect(screen.getByText(/can’t make calls. The number is \+598 99 123 456/)).toBeOnTheScreen();

  system.permission = { granted: false, canAskAgain: false };
  setAppState('active');
  await act(() => passSeconds(1));
  expect(screen.getByText('Location is off')).toBeOnTheScreen();

  for (const label of ['Arrived at drop-off', 'Delivered', 'Confirm delivery']) await tap(label);
  expect(screen.getByText('$19.89')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(spoken()).toContain('Order FL-10482: At drop-off');
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['success']]);
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
