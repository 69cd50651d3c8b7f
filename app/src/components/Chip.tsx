import type { ColorName } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { ground: 'bg-chip', ink: 'slate' },
  brand: { ground: 'bg-brand', ink: 'ink' },
  frozen: { ground: 'bg-frozen-tint', ink: 'frozen' },
  chilled: { ground: 'bg-chilled-tint', ink: 'chilled' },
  danger: { ground: 'bg-danger-tint', ink: 'danger' },
  success: { ground: 'bg-success-tint', ink: 'success' },
} satisfies Record<string, { ground: string; ink: ColorName }>;

type ChipTone = keyof typeof TONES;

export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
}): ReactNode {
  const { ground, ink } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-sheet px-2.5 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="tag" color={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
