import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useLargeText } from './text-size';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress?(): unknown;
}

/** A point or a choice on a dark page. */
export function NightCard({ icon, title, detail, onPress }: Props): ReactNode {
  const large = useLargeText();
  return (
    <Card tone="night" onPress={onPress} className="flex-row items-center gap-3">
      {!large && (
        <View className="size-touch items-center justify-center rounded-xl bg-brand/15">
          <Icon name={icon} color="brand" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" color="white">
          {title}
        </Text>
        <Text variant="caption" color="night-muted">
          {detail}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" color="night-muted" />}
    </Card>
  );
}
