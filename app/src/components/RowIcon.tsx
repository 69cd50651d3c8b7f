import type { ColorName } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { useLargeText } from './text-size';

const TONES = {
  tile: { ground: 'bg-tile', ink: 'ink' },
  soft: { ground: 'bg-brand-soft', ink: 'ink' },
  brand: { ground: 'bg-brand', ink: 'ink' },
  danger: { ground: 'bg-danger-tint', ink: 'danger' },
  success: { ground: 'bg-success-tint', ink: 'success' },
} satisfies Record<string, { ground: string; ink: ColorName }>;

interface Props {
  name: IconName;
  tone?: keyof typeof TONES;
  busy?: boolean;
}

/** The round picture beside a row's words. Large text takes its room. */
export function RowIcon({ name, tone = 'tile', busy }: Props): ReactNode {
  const { ground, ink } = TONES[tone];
  if (useLargeText() && !busy) return null;
  return (
    <View className={`size-10 items-center justify-center rounded-full ${ground}`}>
      {busy ? <Spinner /> : <Icon name={name} size={22} color={ink} />}
    </View>
  );
}
