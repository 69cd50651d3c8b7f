import { SECOND } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { t } from '../i18n';
import type { LocationAccess, Locator, OwnPosition } from '../services/locator';

const TASK = 'share-location';

// With any distance above zero, a parked vehicle gets no fixes.
const EVERY_FIX = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };

function toPosition({ coords, timestamp }: Location.LocationObject): OwnPosition {
  // With no course to report, iOS says -1, and Android says north at no speed.
  const heading = coords.speed && coords.heading !== -1 ? coords.heading : null;
  return { lat: coords.latitude, lng: coords.longitude, heading, at: timestamp };
}

async function access(): Promise<LocationAccess> {
  // First, because iOS reports a denial while the switch is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'gps_off';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const locator: Locator = {
  access,
  ask: () => Location.requestForegroundPermissionsAsync().then(access),
  openGpsSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  current: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(toPosition),

  watch(onFix) {
    const watching = Location.watchPositionAsync(
      { ...EVERY_FIX, timeInterval: SECOND, mayShowUserSettingsDialog: false },
      (location) => onFix(toPosition(location)),
    ).catch(console.warn);
    return () => void watching.then((subscription) => subscription?.remove());
  },

  onBackgroundFix(handler) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
      const newest = data?.locations?.at(-1);
      if (newest) await handler(toPosition(newest));
    });
  },

  startBackground: () =>
    Location.startLocationUpdatesAsync(TASK, {
      ...EVERY_FIX,
      timeInterval: 2 * SECOND,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('location.service.title'),
        notificationBody: t('location.service.body'),
        notificationColor: colors.brand,
      },
    }),

  async stopBackground() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
