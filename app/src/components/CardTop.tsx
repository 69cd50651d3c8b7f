import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useLargeText } from './text-size';

/** The first line of a card in a list: "FL-10482 · Today 09:02", and its status or figure. */
export function CardTop({ facts, children }: { facts: (string | null)[]; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="detail" color="muted" className={useLargeText() ? 'w-full' : 'grow basis-[48%]'}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {children}
    </View>
  );
}
