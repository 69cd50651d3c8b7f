import { App } from '@frostlane/app/src/App';
import { registerRootComponent } from 'expo';
import { browserDevice } from './src/phone/device';

const address = new URLSearchParams(location.search);
const device = browserDevice(address.get('phone') ?? '', address.get('api') ?? '');

registerRootComponent(() => <App device={device} />);
