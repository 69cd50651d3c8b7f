import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../features/connection';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Text } from './Text';

/** Goes beside a control that is disabled offline, and says why. */
export function NeedsConnection(): ReactNode {
  return useOnline() ? null : (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="cloud-off-outline" size={16} color="muted" />
      <Text variant="detail" color="muted" className="shrink">
        {t('common.needsConnection')}
      </Text>
    </View>
  );
}
