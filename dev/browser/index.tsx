import { App } from '@frostlane/app/src/App';
import { registerRootComponent } from 'expo';
import { browserDevice } from './src/phone/device';
import { Workbench } from './src/workbench/Workbench';

const address = new URLSearchParams(location.search);
const phone = address.get('phone');

if (phone) {
  const device = browserDevice(phone, address.get('api') ?? '');
  registerRootComponent(() => <App device={device} />);
} else {
  const deskUrl = address.get('desk') ?? process.env.EXPO_PUBLIC_DESK_URL ?? '';
  registerRootComponent(() => <Workbench deskUrl={deskUrl} />);
}
