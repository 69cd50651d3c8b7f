import { reportFixes } from '@frostlane/app/src/features/location-sharing';
import type { Device } from '@frostlane/app/src/services/device';
import { DateInput } from './DateInput';
import { simulatedLocator } from './gps/locator';
import { browserMap } from './map';
import { browserPush } from './push';
import { browserSharing } from './sharing';
import { phoneStorage, phoneTokenStore } from './storage';
import { showSystemNote } from './system-note';

export function browserDevice(phone: string, apiUrl: string): Device {
  const device: Device = {
    apiUrl,
    tokenStore: phoneTokenStore(phone),
    storage: phoneStorage(phone),
    links: {
      open: async (url) => showSystemNote(`The phone opens ${url}`),
      openSettings: async () => showSystemNote('The phone opens its settings'),
    },
    location: simulatedLocator(phone, apiUrl),
    map: browserMap(apiUrl),
    push: browserPush(phone),
    sharing: browserSharing,
    playHaptic: (haptic) => document.body.setAttribute('data-haptic', haptic),
    keepAwake() {
      document.body.setAttribute('data-awake', '');
      return () => document.body.removeAttribute('data-awake');
    },
    onNetworkChange(listener) {
      addEventListener('online', listener);
      return () => removeEventListener('online', listener);
    },
    DatePicker: DateInput,
  };
  reportFixes(device);
  return device;
}
