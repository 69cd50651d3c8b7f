import { type ReactNode, useState } from 'react';
import { VehicleArt } from '../../../components/Art';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListTabs } from '../../../components/ListTabs';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useOrderCountsQuery, useOrdersInfiniteQuery } from '../../../store/endpoints/orders';
import { OrderRow } from './OrderRow';

const LISTS = ['current', 'past'] as const;

export function OrdersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [list, setList] = useState<(typeof LISTS)[number]>('current');
  const counts = useOrderCountsQuery().data;
  const orders = useOrdersInfiniteQuery({ list });
  const tabs = LISTS.map((key) => ({ key, label: t(`orders.${key}`), count: counts?.[key] }));
  return (
    <Screen fill header={<Header title={t('orders.title')} />}>
      <ListTabs tabs={tabs} selected={list} onSelect={setList} />
      <PagedList
        key={list}
        query={orders}
        renderItem={(order) => <OrderRow order={order} />}
        empty={
          <EmptyState
            art={<VehicleArt type="small_van" width={296} />}
            title={t('orders.emptyTitle')}
            body={t('orders.emptyBody')}
            action={{
              label: t('orders.newOrder'),
              onPress: () => navigation.popTo('Tabs', { screen: 'NewOrder' }),
            }}
          />
        }
      />
    </Screen>
  );
}
