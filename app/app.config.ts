// Lets this file import the TypeScript below.
import 'tsx/cjs';
import { relative } from 'node:path';
import { colors } from '@frostlane/core/theme';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';
import { secureApiUrl } from './src/device/settings';

const APP_ID = 'com.frostlane.app';

const WHY_LOCATION =
  'Drivers share their location with the customer during a job, also with the screen off. ' +
  'Customers can use it to fill in an address.';

/** From the folder that Expo runs in, so that other entry points can use these settings. */
const icon = (name: string): string => relative('.', `${__dirname}/src/assets/icons/${name}.png`);

/** expo-task-manager also declares background fetch, which the app never uses. */
const withOnlyLocationInBackground: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ['location'];
    return plist;
  });

/** The app is in English. A phone set to Arabic or Hebrew would mirror it, keypad and code boxes included. */
const withoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$['android:supportsRtl'] = 'false';
    return manifest;
  });

/** What every build for a phone has in common. */
export function phoneConfig(): ExpoConfig {
  const config: ExpoConfig = {
    name: 'Frostlane',
    slug: 'frostlane',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: icon('icon'),
    primaryColor: colors.brand,
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: APP_ID,
      // A backup would carry one phone's waiting stages and its customers' contacts to another.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: icon('adaptive'),
        monochromeImage: icon('monochrome'),
        backgroundColor: colors.brand,
      },
      // expo-task-manager hands over each fix as a persisted job, which Android allows only with this.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // Expo's template and libraries would add these.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      '@rnmapbox/maps',
      // Android keeps to userInterfaceStyle only with this.
      'expo-system-ui',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-splash-screen', { image: icon('splash'), imageWidth: 140, backgroundColor: colors.brand }],
      [
        // Android's dialogs would otherwise be its stock teal.
        '@react-native-community/datetimepicker',
        {
          android: {
            datePicker: { colorAccent: { light: colors.ink } },
            timePicker: {
              headerBackground: { light: colors.ink },
              numbersSelectorColor: { light: colors.ink },
            },
          },
        },
      ],
      [
        'expo-location',
        {
          // Updates that start on screen go on in the background with the "while using" permission alone.
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
          androidForegroundServiceIcon: icon('notification'),
          locationWhenInUsePermission: WHY_LOCATION,
          locationAlwaysAndWhenInUsePermission: WHY_LOCATION,
          locationAlwaysPermission: false,
          // Never shown. The library links this API, and the App Store refuses an upload with no text for it.
          motionUsagePermission: 'Frostlane does not read your motion or fitness activity.',
        },
      ],
    ],
  };
  return withoutMirroring(withOnlyLocationInBackground(config));
}

export default function releaseConfig(): ExpoConfig {
  // A wrong address stops the build, instead of the app on a user's phone.
  secureApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return phoneConfig();
}
