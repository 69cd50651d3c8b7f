import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { FLOATING } from './shadows';
import { Touchable } from './Touchable';

const GROUNDS = { tile: 'bg-tile', floating: 'bg-white', brand: 'bg-brand', bare: '' };

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  kind?: keyof typeof GROUNDS;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, kind = 'tile', disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-touch items-center justify-center rounded-full ${GROUNDS[kind]}`}
      style={kind === 'floating' ? FLOATING : undefined}
    >
      <Icon name={icon} color={disabled ? 'input-line' : 'ink'} />
    </Touchable>
  );
}
