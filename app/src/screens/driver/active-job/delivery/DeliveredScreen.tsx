import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import type { ScreenProps } from '../../../../routes/params';
import { StageButton } from '../StageButton';
import { useOfflineDetail, WaitingNotice } from '../waiting';
import { SuccessMark } from './SuccessMark';

export function DeliveredScreen({ route }: ScreenProps<'Delivered'>): ReactNode {
  const { number, recipientName, fee, cash } = route.params;
  const navigation = useAppNavigation();
  return (
    <Screen
      offlineDetail={useOfflineDetail()}
      footer={
        <StageButton label={t('common.done')} onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />
      }
    >
      <View className="grow justify-center gap-3">
        <View className="gap-1">
          <SuccessMark />
          <Text role="heading" variant="display" className="text-center">
            {t('job.done.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('job.done.body', { number, name: recipientName })}
          </Text>
        </View>
        <Card tone="dark" className="mt-2 items-center">
          <Text variant="label" color="night-muted">
            {t('job.done.fee')}
          </Text>
          <Text variant="hero" color="brand">
            {fee}
          </Text>
          {cash !== null && (
            <Text variant="label" color="white">
              {t('job.done.cashTaken', { amount: cash })}
            </Text>
          )}
        </Card>
        <WaitingNotice otherwise={<Notice tone="success" title={t('job.done.sent')} />} />
      </View>
    </Screen>
  );
}
