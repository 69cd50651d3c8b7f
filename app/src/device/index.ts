import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { reportFixes } from '../features/location-sharing';
import type { Device } from '../services/device';
import { DatePicker } from './DatePicker';
import { playHaptic } from './haptics';
import { keepAwake } from './keep-awake';
import { locator } from './locator';
import { mapboxMap } from './mapbox';
import { networkChanges } from './network';
import { sharing } from './sharing';
import { tokenStore } from './token-store';

interface PhoneSettings {
  apiUrl: string;
  mapboxToken: string | undefined;
}

/** Call it at the top level of an entry point, because it also defines the background task. */
export function phoneDevice({ apiUrl, mapboxToken }: PhoneSettings): Device {
  const device: Device = {
    apiUrl,
    tokenStore,
    storage: AsyncStorage,
    links: { open: Linking.openURL, openSettings: Linking.openSettings },
    onNetworkChange: networkChanges(apiUrl),
    location: locator,
    map: mapboxMap(mapboxToken),
    sharing,
    playHaptic,
    keepAwake,
    DatePicker,
  };
  reportFixes(device);
  return device;
}
