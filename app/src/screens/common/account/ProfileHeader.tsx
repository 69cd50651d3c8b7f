import { type DriverState, formatPhone } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { RoundButton } from '../../../components/RoundButton';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';

function Standing({ approved, suspended }: DriverState): ReactNode {
  if (suspended) return <Chip tone="danger" icon="pause" label={t('account.standing.suspended')} />;
  if (approved) return <Chip tone="success" icon="check" label={t('account.standing.approved')} />;
  return <Chip tone="brand" icon="clock-outline" label={t('account.standing.waiting')} />;
}

export function ProfileHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { name, phone, businessName, driver } = useUser();
  return (
    <View className="items-center pb-1">
      <View className="mb-2 px-9">
        <Avatar large name={name} />
        <View className="absolute bottom-0 right-0">
          <RoundButton
            kind="floating"
            icon="pencil-outline"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </View>
      </View>
      <Text variant="title" numberOfLines={2} className="text-center">
        {name}
      </Text>
      {businessName && (
        <Text variant="detail" color="muted" numberOfLines={2} className="text-center">
          {businessName}
        </Text>
      )}
      <Text variant="detail" color="muted">
        {formatPhone(phone)}
      </Text>
      {driver && (
        <View className="max-w-full flex-row flex-wrap justify-center gap-2 pt-2">
          <Chip label={`${t(`words.vehicleType.${driver.vehicleType}`)} · ${driver.plate}`} />
          <Standing {...driver} />
        </View>
      )}
    </View>
  );
}
