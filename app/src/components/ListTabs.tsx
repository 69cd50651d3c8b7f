import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Pinned } from './text-size';
import { Touchable } from './Touchable';

interface Props<Key> {
  tabs: { key: Key; label: string; count?: number }[];
  selected: Key;
  onSelect(key: NoInfer<Key>): void;
}

export function ListTabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>): ReactNode {
  return (
    <View role="tablist" className="flex-row border-b border-line">
      {tabs.map(({ key, label, count }) => {
        const chosen = key === selected;
        const look = chosen ? 'border-brand bg-tile' : 'border-transparent';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={chosen}
            onPress={() => onSelect(key)}
            className={`min-h-[52px] flex-1 flex-row items-center justify-center gap-2 border-b-[3px] ${look}`}
          >
            <Pinned>
              <View className="min-h-[26px] min-w-[26px] items-center justify-center rounded-full bg-ink px-1.5">
                <Text variant="tag" color="white">
                  {count}
                </Text>
              </View>
              <Text variant={chosen ? 'strong' : 'medium'} color={chosen ? 'ink' : 'muted'}>
                {label}
              </Text>
            </Pinned>
          </Touchable>
        );
      })}
    </View>
  );
}
