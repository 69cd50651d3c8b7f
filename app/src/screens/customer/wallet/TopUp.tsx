import type { Wallet } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RoundButton } from '../../../components/RoundButton';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/use-announcement';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';

export function TopUp({ wallet: { topUpInstructions, transferReference } }: { wallet: Wallet }): ReactNode {
  const { sharing } = useDevice();
  const [copied, setCopied] = useState(false);
  useAnnouncement(copied ? t('wallet.copied') : undefined);
  return (
    <Section title={t('wallet.topUp')}>
      <Card className="gap-3">
        <Text selectable variant="detail" color="slate">
          {topUpInstructions}
        </Text>
        <Card tone="active" className="flex-row items-center gap-3 py-2.5 pr-3">
          <View className="flex-1">
            <Text variant="caption" color="muted">
              {t(copied ? 'wallet.copied' : 'wallet.reference')}
            </Text>
            <Text selectable variant="title" maxFontSizeMultiplier={1.3}>
              {transferReference}
            </Text>
          </View>
          <RoundButton
            kind="brand"
            icon={copied ? 'check' : 'content-copy'}
            label={t('wallet.copy')}
            onPress={() => sharing.copy(transferReference).then(setCopied)}
          />
        </Card>
      </Card>
    </Section>
  );
}
