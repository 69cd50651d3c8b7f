import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { RowIcon } from '../../../components/RowIcon';
import { RESTING } from '../../../components/shadows';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../components/text-size';
import { Touchable } from '../../../components/Touchable';

export function Menu({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-card border border-line bg-white px-4" style={RESTING}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  detail?: string;
  grave?: boolean;
}

/** Its children are the control at its end. */
export function MenuRow({
  icon,
  label,
  detail,
  grave,
  children,
}: RowProps & { children: ReactNode }): ReactNode {
  const color = grave ? 'danger' : 'ink';
  const large = useLargeText();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 py-2.5">
      <RowIcon name={icon} tone={grave ? 'danger' : 'tile'} />
      <View className={`flex-1 ${large ? 'min-w-[204px]' : ''}`}>
        <Text variant="medium" color={color}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function MenuLink({ onPress, ...row }: RowProps & { onPress(): unknown }): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <MenuRow {...row}>
        <Icon name="chevron-right" color="muted" />
      </MenuRow>
    </Touchable>
  );
}
