import type { Order } from '@frostlane/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAfterDrawing, useDrawn } from '../../../components/after-drawing';
import { Header } from '../../../components/Header';
import { Loadable } from '../../../components/Loadable';
import { Notice } from '../../../components/Notice';
import { StatusChip } from '../../../components/order/chips';
import { TrackingHeadline } from '../../../components/order/TrackingHeadline';
import { Screen } from '../../../components/Screen';
import { useLargeText } from '../../../components/text-size';
import { useAnnouncement } from '../../../components/use-announcement';
import { useOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes/params';
import { useOrderQuery } from '../../../store/endpoints/orders';
import { MainAction } from './actions/MainAction';
import { OtherActions } from './actions/OtherActions';
import { Rating } from './actions/Rating';
import { ShareRecord } from './actions/ShareRecord';
import { CargoSection, PriceSection, RouteSection } from './details';
import { DriverRow } from './DriverRow';
import { MapPage } from './MapPage';
import { Problems } from './Problems';
import { Tiles } from './Tiles';
import { Timeline } from './Timeline';

function Status({ order }: { order: Order }): ReactNode {
  useAnnouncement(t('order.statusNow', { number: order.number, status: t(`words.status.${order.status}`) }));
  return (
    <View className="flex-row flex-wrap-reverse items-center gap-x-2 gap-y-1">
      <View className={`flex-row ${useLargeText() ? 'w-full' : 'grow basis-[210px]'}`}>
        <TrackingHeadline order={order} />
      </View>
      <View role="status" className="max-w-full">
        <StatusChip status={order.status} />
      </View>
    </View>
  );
}

function Particulars({ order }: { order: Order }): ReactNode {
  // These are most of the screen's work and come last on it, so the tap that opens it does not wait for them.
  if (!useDrawn()) return null;
  const delivered = order.status === 'delivered';
  return (
    <>
      <Tiles order={order} />
      {delivered && <ShareRecord id={order.id} />}
      <Timeline order={order} />
      {!delivered && order.readings.length > 0 && <ShareRecord id={order.id} />}
      <OtherActions order={order} />
      <RouteSection order={order} />
      <CargoSection order={order} />
      <PriceSection order={order} />
    </>
  );
}

interface PageProps {
  order: Order;
  /** Why the order shown may be out of date. */
  failure?: string;
  onRetry(): unknown;
}

const OrderPage = memo(function OrderPage({ order, failure, onRetry }: PageProps): ReactNode {
  return (
    <MapPage order={order} footer={<MainAction order={order} />}>
      <Status order={order} />
      {failure !== undefined && (
        <Notice tone="danger" title={failure} action={{ label: t('common.retry'), onPress: onRetry }} />
      )}
      <Problems order={order} />
      {order.status === 'delivered' && <Rating order={order} />}
      <DriverRow order={order} />
      <Particulars order={order} />
    </MapPage>
  );
});

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { id } = route.params;
  const query = useOrderQuery({ id }, { refetchOnMountOrArgChange: false });
  useAfterDrawing(query.refetch, id);
  const order = query.currentData;
  const failure = useOnline() && !query.isFetching ? query.error?.message : undefined;
  return order ? (
    <OrderPage key={order.id} order={order} failure={failure} onRetry={query.refetch} />
  ) : (
    <Screen header={<Header back title={t('order.title')} />}>
      <Loadable query={query}>{() => null}</Loadable>
    </Screen>
  );
}
