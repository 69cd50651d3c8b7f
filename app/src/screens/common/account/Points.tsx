import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTextLimit } from '../../../components/text-size';

/** Of a point's text. Its dot sits in the middle of the first line. */
const LINE_HEIGHT = 19;

interface Props {
  icon: IconName;
  title: string;
  points: readonly string[];
}

export function Points({ icon, title, points }: Props): ReactNode {
  const lineHeight = LINE_HEIGHT * useTextLimit(useWindowDimensions().fontScale);
  return (
    <Card tabIndex={0} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={22} />
        <Text role="heading" variant="strong" className="flex-1">
          {title}
        </Text>
      </View>
      {points.map((point) => (
        <View key={point} className="flex-row gap-2">
          <View className="px-2 justify-center" style={{ height: lineHeight }}>
            <View className="size-1.5 rounded-full bg-brand-deep" />
          </View>
          <Text variant="detail" color="slate" className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </Card>
  );
}
