import type { Notification } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';

const ICONS: Record<Notification['kind'], IconName> = {
  status: 'truck-outline',
  temp_alert: 'thermometer-alert',
  support_reply: 'lifebuoy',
  offer: 'clipboard-list-outline',
  reminder: 'clock-outline',
  account: 'account-outline',
};

export function KindIcon({ kind, read }: Pick<Notification, 'kind' | 'read'>): ReactNode {
  const alarming = kind === 'temp_alert';
  const calm = read ? 'bg-tile' : 'bg-brand';
  return (
    <View
      className={`size-10 items-center justify-center rounded-full ${alarming ? 'bg-danger-tint' : calm}`}
    >
      <Icon name={ICONS[kind]} size={22} color={alarming ? 'danger' : 'ink'} />
    </View>
  );
}
