import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { phoneDevice } from './src/device';
import { secureApiUrl } from './src/device/settings';

const device = phoneDevice({
  apiUrl: secureApiUrl(process.env.EXPO_PUBLIC_API_URL),
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

registerRootComponent(() => createElement(App, { device }));
