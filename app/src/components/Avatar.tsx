import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map((word) => /\p{L}/u.exec(word)?.[0] ?? '');
  return letters.filter(Boolean).slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border-2 border-brand bg-brand-soft ${large ? 'size-20' : 'size-12'}`}
    >
      <Text variant={large ? 'display' : 'strong'} maxFontSizeMultiplier={1.3}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
