import type { PushChannel } from '@frostlane/app/src/services/push';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'updates';
const TOKEN_KEY = 'local-push-token';

async function isAllowed(): Promise<boolean> {
  // Android asks only once the app has a channel.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Orders, jobs and support',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const known = await Notifications.getPermissionsAsync();
  return (known.status === 'undetermined' ? await Notifications.requestPermissionsAsync() : known).granted;
}

/** Notifications that the phone shows by itself. With no vendor, its token only names this installation. */
export function localPush(): PushChannel {
  // This is asked only while the app is on screen, where it shows a banner of its own.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      if (!(await isAllowed())) throw new Error('Notifications are not allowed');
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage(handler) {
      const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) => {
        const { title, body } = notification.request.content;
        handler({ title: title ?? '', body: body ?? '' });
      });
      return () => {
        subscription.remove();
        Notifications.dismissAllNotificationsAsync().catch(console.warn);
      };
    },
    async show(title, body) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
