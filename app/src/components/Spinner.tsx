import { type ColorName, colors } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../i18n';

export function Spinner({ color = 'ink' }: { color?: ColorName }): ReactNode {
  // Unlike View, it does not understand `aria-label` on a phone.
  return <ActivityIndicator accessible accessibilityLabel={t('common.loading')} color={colors[color]} />;
}
