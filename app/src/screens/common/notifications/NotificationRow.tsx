import { MINUTE, type Notification } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { KindIcon } from './KindIcon';

interface Props {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({
  notification: { kind, title, body, read, at },
  onPress,
}: Props): ReactNode {
  const unreadTone = kind === 'temp_alert' ? 'problem' : 'active';
  return (
    <Card tone={read ? 'plain' : unreadTone} onPress={onPress} className="flex-row gap-3">
      <KindIcon kind={kind} read={read} />
      <View className="flex-1 gap-0.5">
        <Text variant={read ? 'medium' : 'strong'}>{title}</Text>
        {body !== '' && (
          <Text variant="detail" color="slate">
            {body}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-0.5">
          <Text variant="caption" color="muted">
            {formatWhen(at, useNow(MINUTE))}
          </Text>
          {!read && <Text variant="tag">{t('notifications.unread')}</Text>}
        </View>
      </View>
    </Card>
  );
}
