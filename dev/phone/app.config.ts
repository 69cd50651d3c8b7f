// Lets this file import the TypeScript below.
import 'tsx/cjs';
import { phoneConfig } from '@frostlane/app/app.config';
import type { ExpoConfig } from 'expo/config';

/** An id of its own lets it sit beside the release on one phone. */
const APP_ID = 'com.frostlane.app.dev';

export default function developmentConfig(): ExpoConfig {
  const config = phoneConfig();
  const notifications = { icon: '../../app/src/assets/icons/notification.png', color: config.primaryColor };
  return {
    ...config,
    name: 'Frostlane dev',
    slug: 'frostlane-dev',
    ios: { ...config.ios, bundleIdentifier: APP_ID },
    android: { ...config.android, package: APP_ID },
    plugins: [...(config.plugins ?? []), ['expo-notifications', notifications]],
  };
}
