import { type ColorName, colors } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  hero: 'text-hero font-semibold',
  display: 'text-display font-semibold',
  title: 'text-title font-semibold',
  heading: 'text-heading font-semibold',
  strong: 'text-body font-semibold',
  medium: 'text-body font-medium',
  body: 'text-body font-regular',
  label: 'text-label font-medium',
  detail: 'text-label font-regular',
  tag: 'text-caption font-semibold',
  caption: 'text-caption font-regular',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', className = '', style, ...props }: Props): ReactNode {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
