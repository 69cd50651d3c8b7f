import { passSeconds, setAppState, system } from './support/system';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { phoneDevice } from '../src/device';
import { SessionProvider } from '../src/features/session';
import { Stack } from '../src/routes/navigators';
import { LocationPermissionScreen } from '../src/screens/driver/location/LocationPermissionScreen';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const page = () => screen.queryByText('Share your location to go online');

async function tapOnPage(label, permission) {
  Object.assign(system, { permission, token: null });
  render(
    <SessionProvider device={phoneDevice({ apiUrl: 'https://api.frostlane.test' })}>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'LocationPermission' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
          <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SessionProvider>,
  );
  const button = await screen.findByText(label);
  expect(system.permission.granted).toBe(false);
  await act(async () => fireEvent.press(button));
}

test('the page explains before the system asks, and closes on a yes', async () => {
  await tapOnPage('Continue', { granted: false, canAskAgain: true });
  expect(system.permission.granted).toBe(true);
  expect(page()).toBeNull();
});

test('after a denial it links to settings, and closes on a return with permission', async () => {
  await tapOnPage('Open settings', { granted: false, canAskAgain: false });
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(page()).toBeOnTheScreen();

  system.permission = { granted: true };
  setAppState('active');
  await act(() => passSeconds(0));
  expect(page()).toBeNull();
});

test('Not now leaves without asking', async () => {
  await tapOnPage('Not now', { granted: false, canAskAgain: true });
  expect(system.permission.granted).toBe(false);
  expect(page()).toBeNull();
});
