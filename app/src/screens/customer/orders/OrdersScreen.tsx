import type { OrderListQuery, OrderSummary } from '@frostlane/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useAfterDrawing } from '../../../components/after-drawing';
import { Header } from '../../../components/Header';
import { ListTabs } from '../../../components/ListTabs';
import { PagedList } from '../../../components/PagedList';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useOrderCountsQuery, useOrdersInfiniteQuery } from '../../../store/endpoints/orders';
import { NoMatch, NoOrders } from './empty-states';
import { OrderRow } from './OrderRow';
import { SearchHeader } from './SearchHeader';

const LISTS = ['current', 'past'] as const;

const drawRow = (order: OrderSummary): ReactElement => <OrderRow order={order} />;

function OrderList({
  empty,
  ...which
}: Pick<OrderListQuery, 'list' | 'q'> & { empty: ReactElement }): ReactNode {
  const query = useOrdersInfiniteQuery(which, { refetchOnMountOrArgChange: false });
  useAfterDrawing(query.refetch, which.q ?? which.list);
  return <PagedList underTabs query={query} renderItem={drawRow} empty={empty} />;
}

export function OrdersScreen(): ReactNode {
  const [list, setList] = useState<(typeof LISTS)[number]>('current');
  /** Null while the search box is closed. */
  const [words, setWords] = useState<string | null>(null);
  const counts = useOrderCountsQuery().data;
  const hasNone = counts?.current === 0 && counts.past === 0;
  const tabs = LISTS.map((key) => ({ key, label: t(`orders.${key}`), count: counts?.[key] }));
  const closeSearch = (): void => setWords(null);

  const header =
    words === null ? (
      <Header
        title={t('orders.title')}
        action={
          !hasNone && <RoundButton icon="magnify" label={t('orders.search')} onPress={() => setWords('')} />
        }
      />
    ) : (
      <SearchHeader onSearch={setWords} onClose={closeSearch} />
    );

  return (
    <Screen fill header={header}>
      {words ? (
        <OrderList q={words} empty={<NoMatch words={words} onShowAll={closeSearch} />} />
      ) : (
        <>
          <ListTabs tabs={tabs} selected={list} onSelect={setList} />
          <OrderList key={list} list={list} empty={<NoOrders among={hasNone ? 'all' : list} />} />
        </>
      )}
    </Screen>
  );
}
