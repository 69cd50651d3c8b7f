import { App } from '@frostlane/app/src/App';
import { phoneDevice } from '@frostlane/app/src/device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { localPush } from './src/local-push';

// The dev server runs on the computer that this bundle came from.
const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

const device = phoneDevice({
  apiUrl: `http://${computer}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});
device.push = localPush();

registerRootComponent(() => createElement(App, { device }));
