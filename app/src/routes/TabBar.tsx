import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { t } from '../i18n';
import type { TabParams } from './params';

const ICONS: Record<keyof TabParams, IconName> = {
  NewOrder: 'plus-circle-outline',
  Orders: 'format-list-bulleted',
  Support: 'lifebuoy',
  Jobs: 'clipboard-list-outline',
  ActiveJob: 'navigation-variant-outline',
  Account: 'account-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const chosen = index === state.index;
        const color = chosen ? 'ink' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={chosen}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!chosen) navigation.navigate(name);
            }}
            className="flex-1 items-center gap-1 pb-3 pt-2"
          >
            <View
              className={`h-[30px] w-[58px] items-center justify-center rounded-full ${chosen ? 'bg-brand-soft' : 'bg-white'}`}
            >
              <Icon name={ICONS[name]} color={color} />
            </View>
            <Text
              variant={chosen ? 'tag' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
