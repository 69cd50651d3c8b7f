import { formatMoney } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { RowIcon } from '../../../components/RowIcon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useEarningsQuery } from '../../../store/endpoints/dispatch';
import { useWalletQuery } from '../../../store/endpoints/wallet';

interface Props {
  screen: 'Wallet' | 'Earnings';
  icon: IconName;
  amount?: string;
}

function MoneyCard({ screen, icon, amount }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card tone="dark" onPress={() => navigation.navigate(screen)} className="flex-row items-center gap-3">
      <RowIcon name={icon} tone="brand" />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View>
          <Text variant="strong" color="white">
            {t(`account.money.${screen}.title`)}
          </Text>
          <Text variant="caption" color="night-muted">
            {t(`account.money.${screen}.detail`)}
          </Text>
        </View>
        <Text variant="title" color="white">
          {amount}
        </Text>
      </View>
      <Icon name="chevron-right" color="night-muted" />
    </Card>
  );
}

export function WalletCard(): ReactNode {
  const { data } = useWalletQuery();
  return (
    <MoneyCard
      screen="Wallet"
      icon="wallet-outline"
      amount={data && formatMoney(data.available, data.currency)}
    />
  );
}

export function EarningsCard(): ReactNode {
  const { data } = useEarningsQuery({ period: 'week' });
  return <MoneyCard screen="Earnings" icon="cash" amount={data && formatMoney(data.fees, data.currency)} />;
}
