import type { Notification } from '@frostlane/core';
import type { ReactNode } from 'react';
import { type IconName } from '../../../components/Icon';
import { RowIcon } from '../../../components/RowIcon';

const ICONS: Record<Notification['kind'], IconName> = {
  status: 'truck-outline',
  temp_alert: 'thermometer-alert',
  support_reply: 'lifebuoy',
  offer: 'clipboard-list-outline',
  reminder: 'clock-outline',
  account: 'account-outline',
};

export function KindIcon({ kind, read }: Pick<Notification, 'kind' | 'read'>): ReactNode {
  const calm = read ? 'tile' : 'brand';
  return <RowIcon name={ICONS[kind]} tone={kind === 'temp_alert' ? 'danger' : calm} />;
}
