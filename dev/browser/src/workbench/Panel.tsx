import { Card } from '@frostlane/app/src/components/Card';
import { Icon, type IconName } from '@frostlane/app/src/components/Icon';
import { Text } from '@frostlane/app/src/components/Text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Panel({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card role="region" aria-label={title} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={20} />
        <Text role="heading" variant="strong">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function Row({
  title,
  about,
  children,
}: {
  title: string;
  about?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {about && (
          <Text variant="caption" color="muted">
            {about}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
