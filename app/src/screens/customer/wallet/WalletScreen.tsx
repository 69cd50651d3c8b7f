import { compareMoney, formatMoney, mayPayByInvoice, MINUTE, type Wallet } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { RowIcon } from '../../../components/RowIcon';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { useUser } from '../../../store/endpoints/account';
import {
  useOpenInvoicesInfiniteQuery,
  useWalletHistoryInfiniteQuery,
  useWalletQuery,
} from '../../../store/endpoints/wallet';
import { EntryRow } from './EntryRow';
import { OpenInvoices } from './OpenInvoices';
import { TopUp } from './TopUp';

function Balance({ wallet: { available, held, currency } }: { wallet: Wallet }): ReactNode {
  return (
    <Card tone="dark" className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="detail" color="night-muted">
            {t('wallet.available')}
          </Text>
          <Text variant="display" color="white">
            {formatMoney(available, currency)}
          </Text>
        </View>
        <RowIcon name="wallet-outline" tone="brand" />
      </View>
      <View accessible className="border-t border-white/15 pt-3">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="medium" color="white">
            {t('wallet.held')}
          </Text>
          <Text variant="strong" color="brand">
            {formatMoney(held, currency)}
          </Text>
        </View>
        <Text variant="caption" color="night-muted">
          {t('wallet.heldWhy')}
        </Text>
      </View>
    </Card>
  );
}

function Statement({ wallet, onRefresh }: { wallet: Wallet; onRefresh(): unknown }): ReactNode {
  const now = useNow(MINUTE);
  // A profile that is no longer a business may still owe.
  const invoiced = mayPayByInvoice(useUser()) || compareMoney(wallet.credit.used, '0') > 0;
  const history = useWalletHistoryInfiniteQuery({});
  const invoices = useOpenInvoicesInfiniteQuery({});
  const refetch = (): Promise<unknown> => Promise.all([onRefresh(), history.refetch(), invoices.refetch()]);
  return (
    <PagedList
      query={{ ...history, refetch }}
      header={
        <>
          <Balance wallet={wallet} />
          <TopUp wallet={wallet} />
          {invoiced && <OpenInvoices wallet={wallet} query={invoices} now={now} />}
          <Section title={t('wallet.history')} />
        </>
      }
      renderItem={(entry) => <EntryRow entry={entry} currency={wallet.currency} now={now} />}
      empty={
        <Notice tone="info" icon="history" title={t('wallet.noHistory')} detail={t('wallet.noHistoryBody')} />
      }
    />
  );
}

export function WalletScreen(): ReactNode {
  const query = useWalletQuery();
  return (
    <Screen fill header={<Header back title={t('wallet.title')} />}>
      <Loadable fill query={query}>
        {(wallet) => <Statement wallet={wallet} onRefresh={query.refetch} />}
      </Loadable>
    </Screen>
  );
}
