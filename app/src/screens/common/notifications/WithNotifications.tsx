import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import {
  followNotifications,
  keepPushRegistered,
  useArrivals,
  useRecentArrivals,
} from '../../../features/notifications';
import { useDevice, useFeature } from '../../../features/session';
import { useRootNavigation } from '../../../routes/root-navigation';
import type { PushMessage } from '../../../services/push';
import { Banner } from './Banner';
import { useOpenNotification } from './use-open-notification';

function useOpenedPush(): void {
  const { push } = useDevice();
  const recent = useRecentArrivals();
  const open = useOpenNotification();
  const { openScreen } = useRootNavigation();
  const onMessage = useEffectEvent(({ title, body }: PushMessage) => {
    const notification = recent.findLast((each) => each.title === title && each.body === body);
    if (notification) open(notification);
    else openScreen('Inbox');
  });
  useEffect(() => push?.onMessage((message) => onMessage(message)), [push]);
}

/** Goes around a role's screens, and brings notifications to whichever is in front. */
export function WithNotifications({ children }: { children: ReactNode }): ReactNode {
  useFeature(keepPushRegistered);
  useFeature(followNotifications);
  useOpenedPush();
  const arrivals = useArrivals();
  // Later news must not push a cargo alert out of sight.
  const lead = arrivals.findLast(({ kind }) => kind === 'temp_alert') ?? arrivals.at(-1);
  return (
    <View className="flex-1">
      {children}
      {lead && <Banner key={lead.id} notification={lead} others={arrivals.length - 1} />}
    </View>
  );
}
