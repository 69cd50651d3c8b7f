import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { AppState } from 'react-native';

/** The phone's operating system and its network, below Expo's modules. Import it before the app. */
const mockSystem = { tasks: new Map() };
export { mockSystem as system };

export const DOCK = { latitude: -34.8753, longitude: -56.1761, heading: 0, speed: 0 };

jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => mockSystem.tasks.set(name, run) }));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: async () => mockSystem.gpsOn,
  getForegroundPermissionsAsync: async () => mockSystem.permission,
  requestForegroundPermissionsAsync: async () => (mockSystem.permission = { granted: true }),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: async (_, listener) => {
    mockSystem.watchers.add(listener);
    return { remove: () => mockSystem.watchers.delete(listener) };
  },
  hasStartedLocationUpdatesAsync: async () => Boolean(mockSystem.updates),
  async startLocationUpdatesAsync(task, options) {
    if (mockSystem.refusesUpdates) throw new Error('Not allowed');
    mockSystem.updates = { task, ...options };
  },
  async stopLocationUpdatesAsync() {
    if (!mockSystem.updates) throw new Error('Task not found');
    mockSystem.updates = null;
  },
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  async getItemAsync() {
    if (mockSystem.locked) throw new Error('User interaction is not allowed');
    return mockSystem.token;
  },
  setItemAsync: jest.fn(async (_, token) => void (mockSystem.token = token)),
  deleteItemAsync: async () => void (mockSystem.token = null),
}));

axios.defaults.adapter = async ({ baseURL, url, headers, data }) => {
  if (url !== '/pings' || !mockSystem.answer) throw new Error('Network Error');
  mockSystem.posted.push({ ...JSON.parse(data), to: baseURL, authorization: headers.Authorization });
  return { headers: {}, status: 200, ...(await mockSystem.answer) };
};

const stateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  stateListeners.forEach((listener) => listener(state));
}

/** Wakes the location task, if its updates are running. */
export const runTask = (body) => mockSystem.tasks.get(mockSystem.updates?.task)?.(body);

/** Lets time pass with one fix a second, at the dock unless told otherwise. */
export async function passSeconds(seconds, { ageMs = 0, timestamp = undefined, ...coords } = {}) {
  for (let second = 0; second < seconds; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    const fix = { coords: { ...DOCK, ...coords }, timestamp: timestamp ?? Date.now() - ageMs };
    mockSystem.watchers.forEach((listener) => listener(fix));
    void runTask({ data: { locations: [fix] } });
  }
  await jest.advanceTimersByTimeAsync(0);
}

let day = 0;

beforeEach(async () => {
  // The reporter lives as long as the process, so each test gets a day of its own.
  jest.useFakeTimers({ now: Date.UTC(2047, 0, ++day) });
  AppState.currentState = 'active';
  await AsyncStorage.clear();
  Object.assign(mockSystem, {
    gpsOn: true,
    permission: { granted: true },
    watchers: new Set(),
    updates: null,
    refusesUpdates: false,
    token: 'token',
    locked: false,
    answer: { data: { outcome: 'taken' } },
    posted: [],
  });
});
