import { ERASED_WITHIN_DAYS, PINGS_KEPT_DAYS } from '@frostlane/core';
import { logo } from '@frostlane/core/art';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Art } from '../../../components/Art';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';
import { useRole } from '../../../store/endpoints/account';
import { Points } from './Points';

const MAP_LICENCE = 'https://www.openstreetmap.org/copyright';

const TOPICS = [
  ['collected', 'clipboard-text-outline'],
  ['seen', 'eye-outline'],
  ['kept', 'calendar-clock-outline'],
] as const;

const AS_LIST = { returnObjects: true, erasedDays: ERASED_WITHIN_DAYS, pingDays: PINGS_KEPT_DAYS } as const;

export function PrivacyScreen(): ReactNode {
  const { links } = useDevice();
  const role = useRole();
  return (
    <Screen header={<Header back title={t('privacy.title')} />}>
      {TOPICS.map(([topic, icon]) => (
        <Points
          key={topic}
          icon={icon}
          title={t(`privacy.${topic}.title`)}
          points={[...t(`privacy.${topic}.${role}`, AS_LIST), ...t(`privacy.${topic}.everyone`, AS_LIST)]}
        />
      ))}
      <Touchable
        role="link"
        onPress={() => links.open(MAP_LICENCE).catch(console.warn)}
        className="min-h-touch justify-center"
      >
        <Text variant="caption" color="muted" className="text-center underline">
          {t('privacy.mapCredit')}
        </Text>
      </Touchable>
      <View className="flex-row items-center justify-center gap-2">
        <Art svg={logo} width={24} />
        <Text variant="label">{t('privacy.version', { version: Constants.expoConfig?.version ?? '' })}</Text>
      </View>
    </Screen>
  );
}
