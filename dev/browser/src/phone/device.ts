import { reportFixes } from '@frostlane/app/src/features/location-sharing';
import type { Device } from '@frostlane/app/src/services/device';
import { DateInput } from './DateInput';
<<<<<<< Updated upstream
import { browserMap } from './map';
=======
import { simulatedLocator } from './gps/locator';
>>>>>>> Stashed changes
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
<<<<<<< Updated upstream
    map: browserMap(apiUrl),
=======
    location: simulatedLocator(phone, apiUrl),
>>>>>>> Stashed changes
    onNetworkChange(listener) {
      addEventListener('online', listener);
      return () => removeEventListener('online', listener);
    },
    DatePicker: DateInput,
  };
  reportFixes(device);
  return device;
}
