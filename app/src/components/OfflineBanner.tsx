import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../features/connection';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Text } from './Text';
import { Pinned } from './text-size';
import { useAnnouncement } from './use-announcement';

export function OfflineBanner({ detail = t('common.showingSaved') }: { detail?: string }): ReactNode {
  const online = useOnline();
  useAnnouncement(online ? undefined : t('common.offline'));
  if (online) return null;
  return (
    <Pinned>
      <View role="alert" className="min-h-touch flex-row items-center gap-2 bg-ink px-edge py-2">
        <Icon name="cloud-off-outline" size={20} color="brand" />
        <Text variant="label" color="white">
          {t('common.offline')}
        </Text>
        <Text variant="detail" color="night-muted" className="flex-1">
          {detail}
        </Text>
      </View>
    </Pinned>
  );
}
