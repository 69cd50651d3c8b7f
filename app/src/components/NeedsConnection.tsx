import type { ReactNode } from 'react';
import { useOnline } from '../features/connection';
import { t } from '../i18n';
import { Text } from './Text';

/** Goes beside a control that is disabled offline, and says why. */
export function NeedsConnection(): ReactNode {
  return useOnline() ? null : (
    <Text variant="detail" color="muted" className="text-center">
      {t('common.needsConnection')}
    </Text>
  );
}
