import { type ColorName, colors } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useBoundFigures } from './figures';
import { useTextLimit } from './text-size';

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

/** Headings grow less than small text, as in the phones' own type scales, so that a word still fits a line. */
const MOST_GROWTH: Partial<Record<keyof typeof VARIANTS, number>> = {
  hero: 1.2,
  display: 1.5,
  title: 1.6,
  heading: 1.8,
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', className = '', style, ...props }: Props): ReactNode {
  const limit = useTextLimit(props.maxFontSizeMultiplier ?? MOST_GROWTH[variant]);
  const children = useBoundFigures(props.children);
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
      maxFontSizeMultiplier={limit}
    >
      {children}
    </NativeText>
  );
}
