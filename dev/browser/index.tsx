import './src/phone/inputs.css';
import { App } from '@frostlane/app/src/App';
import { FigureBinder } from '@frostlane/app/src/components/figures';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { bindFigures } from './src/phone/bind-figures';
import { browserDevice } from './src/phone/device';
import { Workbench } from './src/workbench/Workbench';

const address = new URLSearchParams(location.search);
const phone = address.get('phone');

if (phone) {
  // As on a phone, a tab that is out of sight is then not laid out.
  enableScreens();
  const device = browserDevice(phone, address.get('api') ?? '');
  registerRootComponent(() => (
    <FigureBinder value={bindFigures}>
      <App device={device} />
    </FigureBinder>
  ));
} else {
  const deskUrl = address.get('desk') ?? process.env.EXPO_PUBLIC_DESK_URL ?? '';
  registerRootComponent(() => <Workbench deskUrl={deskUrl} />);
}
