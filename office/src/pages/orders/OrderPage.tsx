import { isCovered, isFinished, isLoaded, staffOrderRoutes, words } from '@frostlane/core';
import { mdiFileDocumentOutline, mdiThermometerAlert, mdiWalletOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Columns, Notice } from '../../components/Card';
import { OrderChips } from '../../components/Chip';
import { Page, PendingPage } from '../../components/Page';
import { pageOf } from '../../components/people';
import { useRecordId } from '../../store/use-address';
import { useRead } from '../../store/use-read';
import { CancelOrder, FinishDelivery, HandleAlert } from './actions';
import { AssignDriver } from './AssignDriver';
import { DeliveryCard } from './DeliveryCard';
import { MoneyCard } from './MoneyCard';
import { OrderMap } from './OrderMap';
import { OrderTickets } from './OrderTickets';
import { ReadingsCard } from './ReadingsCard';
import { LateReportsCard, TimelineCard } from './TimelineCard';
import { PeopleCard, TripCard } from './TripCard';

export function OrderPage(): ReactNode {
  const id = useRecordId();
  const read = useRead(staffOrderRoutes.get, { id }, { follows: [id] });
  const order = read.data;
  if (!order) return <PendingPage title="Order" parent="/orders" read={read} />;

  const isUncovered = order.status === 'requested' && !isCovered(order);
  return (
    <Page
      title={order.number}
      parent="/orders"
      chips={<OrderChips order={order} />}
      actions={
        <>
          <CancelOrder order={order} />
          <LinkButton to="record" icon={mdiFileDocumentOutline} label="Delivery record" />
          <FinishDelivery order={order} />
          <AssignDriver
            order={order}
            offered={!isUncovered && !isLoaded(order.status) && !isFinished(order.status)}
          />
        </>
      }
    >
      {order.alertOpen && (
        <Notice
          icon={mdiThermometerAlert}
          title="A reading was out of range"
          aside={<HandleAlert order={order} />}
        >
          This load should be at {words.tempRange[order.tempClass]}. The customer has been alerted.
        </Notice>
      )}
      {isUncovered && (
        <Notice
          calm
          icon={mdiWalletOutline}
          title="The wallet doesn’t cover this order"
          aside={<LinkButton to={pageOf(order.customer)} label="Open customer" />}
        >
          It gets no driver until the customer retries the payment or chooses another method.
        </Notice>
      )}
      <Columns
        side={
          <>
            <PeopleCard order={order} />
            <TimelineCard order={order} />
            <MoneyCard order={order} />
          </>
        }
      >
        <OrderMap order={order} className="h-[380px]" />
        <LateReportsCard order={order} />
        <TripCard order={order} />
        <ReadingsCard order={order} />
        <DeliveryCard order={order} />
        <OrderTickets orderId={id} />
      </Columns>
    </Page>
  );
}
