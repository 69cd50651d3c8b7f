import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useLargeText } from '../text-size';

interface Props {
  chosen: boolean;
  onPress(): unknown;
  className?: string;
  children: ReactNode;
}

/** One of a set of choices, inside a view whose role is `radiogroup`. */
export function OptionCard({ chosen, ...card }: Props): ReactNode {
  return <Card role="radio" aria-checked={chosen} tone={chosen ? 'active' : 'plain'} {...card} />;
}

export function OptionMark({ chosen }: Pick<Props, 'chosen'>): ReactNode {
  return <Icon name={chosen ? 'check-circle' : 'circle-outline'} color={chosen ? 'ink' : 'input-line'} />;
}

interface RowProps extends Pick<Props, 'chosen' | 'onPress'> {
  icon?: IconName;
  label: string;
  detail?: string;
}

export function OptionRow({ icon, label, detail, ...option }: RowProps): ReactNode {
  const large = useLargeText();
  return (
    <OptionCard {...option} className="min-h-button flex-row items-center gap-3 py-3">
      {icon && !large && <Icon name={icon} />}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="muted" numberOfLines={2} className="text-left">
            {detail}
          </Text>
        )}
      </View>
      <OptionMark chosen={option.chosen} />
    </OptionCard>
  );
}
