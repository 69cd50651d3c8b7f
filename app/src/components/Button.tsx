import type { ColorName } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'bg-brand', ink: 'ink' },
  outline: { ground: 'border border-ink bg-white', ink: 'ink' },
  danger: { ground: 'bg-danger', ink: 'white' },
  'danger-outline': { ground: 'border border-danger bg-white', ink: 'danger' },
  quiet: { ground: '', ink: 'muted' },
  'quiet-on-dark': { ground: '', ink: 'night-muted' },
} satisfies Record<string, { ground: string; ink: ColorName }>;

const SIZES = {
  small: { box: 'min-h-touch px-4', text: 'strong', growth: 1.6 },
  regular: { box: 'min-h-button px-5', text: 'heading', growth: 1.6 },
  stage: { box: 'min-h-stage px-5', text: 'title', growth: 1.2 },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'primary', size = 'regular', icon, busy, disabled, className = '' } = props;
  const { ground, ink } = KINDS[kind];
  // A button that is only words fades less, or they could not be read.
  const faded = ground ? 'opacity-50' : 'opacity-75';
  const look = `${ground} ${SIZES[size].box} ${disabled ? faded : ''}`;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${look} ${className}`}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant={SIZES[size].text}
        color={ink}
        maxFontSizeMultiplier={SIZES[size].growth}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
