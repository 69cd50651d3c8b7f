import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RESTING } from './shadows';
import { Touchable } from './Touchable';

const TONES = {
  plain: 'border-line bg-white',
  /** Chosen, or under way. */
  active: 'border-brand bg-brand-tint',
  problem: 'border-danger bg-white',
  tile: 'border-tile bg-tile',
  dark: 'border-ink bg-ink',
  night: 'border-white/15 bg-night-card',
};

interface Props extends ViewProps {
  tone?: keyof typeof TONES;
  onPress?(): unknown;
}

export function Card({ tone = 'plain', onPress, className = '', ...props }: Props): ReactNode {
  const look = {
    className: `rounded-card border p-4 ${TONES[tone]} ${className}`,
    style: tone === 'plain' ? RESTING : undefined,
  };
  return onPress ? (
    <Touchable {...look} {...props} onPress={() => onPress()} />
  ) : (
    <View {...look} {...props} />
  );
}
