import { MAX_UNREAD_COUNT } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePush } from '../features/notifications';
import { t } from '../i18n';
import { useAppNavigation } from '../routes/navigators';
import { useUser } from '../store/endpoints/account';
import { useUnreadQuery } from '../store/endpoints/notifications';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export function Bell(): ReactNode {
  const navigation = useAppNavigation();
  const push = usePush();
  const { notificationsOn } = useUser();
  const unread = useUnreadQuery().data?.unread ?? 0;
  const figure = unread < MAX_UNREAD_COUNT ? String(unread) : `${MAX_UNREAD_COUNT - 1}+`;

  function open(): void {
    navigation.navigate('Inbox');
    // Asked here, and only once, the question never interrupts a booking or a job.
    if (push.access !== 'unasked' || !notificationsOn) return;
    push.postpone();
    navigation.navigate('PushPermission');
  }

  return (
    <View>
      <RoundButton
        icon="bell-outline"
        label={unread > 0 ? t('notifications.bell', { figure }) : t('notifications.title')}
        onPress={open}
      />
      {unread > 0 && (
        <View
          aria-hidden
          className="absolute -right-1 -top-1 min-w-[22px] items-center rounded-full border-2 border-white bg-ink px-1"
          style={{ pointerEvents: 'none' }}
        >
          <Text variant="tag" color="white" maxFontSizeMultiplier={1.2}>
            {figure}
          </Text>
        </View>
      )}
    </View>
  );
}
