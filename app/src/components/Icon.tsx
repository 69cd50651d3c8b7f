import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ColorName, colors } from '@frostlane/core/theme';
import type { ReactNode } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'ink' }: Props): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
