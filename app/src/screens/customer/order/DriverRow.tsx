import { formatPhone, type Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Notice } from '../../../components/Notice';
import { RoundButton } from '../../../components/RoundButton';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../components/text-size';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';

export function DriverRow({ order: { driver, vehicleType } }: { order: Order }): ReactNode {
  const { links } = useDevice();
  const [noDialler, setNoDialler] = useState(false);
  const large = useLargeText();
  if (!driver) return null;
  const { name, plate, phone } = driver;
  const call = (): Promise<unknown> => links.open(`tel:${phone}`).catch(() => setNoDialler(true));
  return (
    <>
      <View className="flex-row items-center gap-3">
        {!large && <Avatar name={name} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2} className="text-left">
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="detail" color="muted">
              {t(`words.vehicleType.${vehicleType}`)}
            </Text>
            {plate !== null && (
              <View className="rounded-md border border-ink px-1.5">
                <Text variant="tag">{plate}</Text>
              </View>
            )}
          </View>
        </View>
        {phone !== null && (
          <RoundButton kind="brand" icon="phone" label={t('order.callDriver')} onPress={call} />
        )}
      </View>
      {noDialler && phone !== null && (
        <Notice tone="danger" title={t('order.noDialler', { phone: formatPhone(phone) })} />
      )}
    </>
  );
}
