import { noMatch } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Art, VehicleArt } from '../../../components/Art';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';

export function NoOrders({ among }: { among: 'all' | 'current' | 'past' }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      art={<VehicleArt type="small_van" width={296} />}
      title={t(`orders.empty.${among}.title`)}
      body={t(`orders.empty.${among}.body`)}
      action={{
        label: t('orders.newOrder'),
        onPress: () => navigation.popTo('Tabs', { screen: 'NewOrder' }),
      }}
    />
  );
}

export function NoMatch({ words, onShowAll }: { words: string; onShowAll(): void }): ReactNode {
  return (
    <EmptyState
      art={<Art svg={noMatch} width={160} />}
      title={t('orders.noMatch')}
      body={t('orders.noMatchBody', { words })}
      action={{ label: t('orders.showAll'), kind: 'outline', onPress: onShowAll }}
    />
  );
}
