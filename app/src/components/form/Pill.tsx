import { type ReactNode, use } from 'react';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { OnDark } from './Field';

const LOOKS = {
  chosen: { ground: 'border-ink bg-brand', ink: 'ink' },
  onWhite: { ground: 'border-chip bg-chip', ink: 'slate' },
  onDark: { ground: 'border-night-line', ink: 'white' },
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  /** Given when the pill is one of a set of choices. Left out, it is a plain button. */
  chosen?: boolean;
}

export function Pill({ label, onPress, chosen }: Props): ReactNode {
  const resting = use(OnDark) ? LOOKS.onDark : LOOKS.onWhite;
  const { ground, ink } = chosen ? LOOKS.chosen : resting;
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={() => onPress()}
      className={`min-h-touch max-w-full justify-center rounded-sheet border px-3.5 ${ground}`}
    >
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}
