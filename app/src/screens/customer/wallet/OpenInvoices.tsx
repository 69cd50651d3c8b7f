import { formatMoney, type OrderSummary, type Wallet } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import type { PagedQuery } from '../../../components/PagedList';
import { Section } from '../../../components/Section';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { MoneyRow } from './MoneyRow';

/** So that a long list does not bury the history under it. */
const SHOWN_AT_FIRST = 3;

interface Props {
  wallet: Wallet;
  query: PagedQuery<OrderSummary>;
  now: Date;
}

function CreditLeft({ wallet: { credit, currency } }: Pick<Props, 'wallet'>): ReactNode {
  const [left, limit] = [formatMoney(credit.left, currency), formatMoney(credit.limit, currency)];
  return (
    <View accessible className="gap-1.5 border-b border-line pb-3">
      <Text variant="strong">{t('wallet.creditLeft', { left, limit })}</Text>
      <View className="h-2 flex-row rounded-full bg-line">
        <View className="rounded-full bg-brand" style={{ flexGrow: Number(credit.left) }} />
        <View style={{ flexGrow: Number(credit.used) }} />
      </View>
      <Text variant="caption" color="muted">
        {t('wallet.creditUsed')}
      </Text>
    </View>
  );
}

function Invoices({ query, now }: Omit<Props, 'wallet'>): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const loaded = query.currentData?.pages.flatMap(({ items }) => items);
  if (!loaded) {
    const failure = !query.isFetching && query.error?.message;
    const retry = { label: t('common.retry'), onPress: query.refetch };
    return failure ? <Notice tone="danger" title={failure} action={retry} /> : <Spinner color="muted" />;
  }
  const shown = expanded ? loaded : loaded.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {loaded.length === 0 && (
        <Text variant="detail" color="muted">
          {t('wallet.noInvoices')}
        </Text>
      )}
      {shown.map((order) => (
        <MoneyRow
          key={order.id}
          icon="file-document-outline"
          title={order.number}
          detail={t('wallet.delivered', { when: formatWhen(order.finishedAt ?? order.updatedAt, now) })}
          note={order.reference}
          amount={formatMoney(order.priceQuote, order.currency)}
          orderId={order.id}
        />
      ))}
      {(shown.length < loaded.length || query.hasNextPage) && (
        <Button
          kind="outline"
          size="small"
          label={t('wallet.moreInvoices')}
          busy={query.isFetchingNextPage}
          onPress={() => (expanded ? query.fetchNextPage() : setExpanded(true))}
        />
      )}
    </>
  );
}

export function OpenInvoices({ wallet, ...list }: Props): ReactNode {
  return (
    <Section title={t('wallet.invoices')}>
      <Card className="gap-3">
        <CreditLeft wallet={wallet} />
        <Invoices {...list} />
      </Card>
    </Section>
  );
}
