import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useLargeText } from '../../../../components/text-size';
import { Touchable } from '../../../../components/Touchable';
import { t } from '../../../../i18n';
import { type Key, KEY_ROWS } from './keys';

const FACES = { sign: '+/−', point: '.' };

export function Keypad({ onPress }: { onPress(key: Key): void }): ReactNode {
  const height = useLargeText() ? 'min-h-button' : 'min-h-stage';
  return (
    <View className="gap-2">
      {KEY_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((key) => {
            const symbol = key === 'sign' || key === 'point';
            return (
              <Touchable
                key={key}
                aria-label={symbol ? t(`job.reading.${key}`) : key}
                onPress={() => onPress(key)}
                className={`${height} flex-1 items-center justify-center rounded-card bg-tile active:bg-brand-soft`}
              >
                <Text variant="display">{symbol ? FACES[key] : key}</Text>
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
