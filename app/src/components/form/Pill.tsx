import type { ReactNode } from 'react';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  onPress(): unknown;
  /** Given when the pill is one of a set of choices. Left out, it is a plain button. */
  chosen?: boolean;
}

export function Pill({ label, onPress, chosen }: Props): ReactNode {
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={() => onPress()}
      className={`min-h-touch max-w-full justify-center rounded-sheet border px-3.5 ${chosen ? 'border-ink bg-brand' : 'border-chip bg-chip'}`}
    >
      <Text variant="label" color={chosen ? 'ink' : 'slate'}>
        {label}
      </Text>
    </Touchable>
  );
}
