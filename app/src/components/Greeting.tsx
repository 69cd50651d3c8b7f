import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useUser } from '../store/endpoints/account';
import { Avatar } from './Avatar';
import { Bell } from './Bell';
import { Text } from './Text';
import { useLargeText } from './text-size';

/** The header of each role's first screen. */
export function Greeting(): ReactNode {
  const { name, businessName, driver } = useUser();
  const detail = driver ? `${t(`words.vehicleType.${driver.vehicleType}`)} · ${driver.plate}` : businessName;
  const large = useLargeText();
  return (
    <View className="flex-row items-center gap-3 px-edge pb-2 pt-4">
      {!large && <Avatar name={name} />}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={1}>
          {t('common.hi', { name: name.split(/\s/)[0] ?? name })}
        </Text>
        {detail && (
          <Text variant="detail" color="muted" numberOfLines={1} className="text-left">
            {detail}
          </Text>
        )}
      </View>
      <Bell />
    </View>
  );
}
