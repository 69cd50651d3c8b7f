import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-touch justify-center ${disabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`w-[58px] rounded-full p-1 ${value ? 'items-end bg-brand' : 'items-start bg-night-line'}`}
      >
        <View className={`size-[26px] rounded-full ${value ? 'bg-ink' : 'bg-white'}`} />
      </View>
    </Touchable>
  );
}
