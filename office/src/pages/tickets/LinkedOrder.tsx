import { describePaymentToStaff, formatTemperature, staffOrderRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { OrderChips } from '../../components/Chip';
import { Facts } from '../../components/Facts';
import { partyLink } from '../../components/people';
import { Pending } from '../../components/states';
import { useSpelling } from '../../shell/context';
import { formatPrice } from '../../shell/spelling';
import { useRead } from '../../store/use-read';
import { OrderMap } from '../orders/OrderMap';
import { driverLink } from '../orders/TripCard';

export function LinkedOrder({ id }: { id: string }): ReactNode {
  const { when } = useSpelling();
  const read = useRead(staffOrderRoutes.get, { id }, { follows: [id] });
  const order = read.data;
  if (!order)
    return (
      <Card title="Order">
        <Pending read={read} />
      </Card>
    );

  return (
    <>
      <Card title={order.number} aside={<LinkButton to={`/orders/${id}`} label="Open order" />}>
        <div className="flex flex-wrap gap-1.5">
          <OrderChips order={order} />
        </div>
        <Facts
          facts={{
            From: order.pickup.label,
            To: order.dropoff.label,
            'Pickup time': when(order.scheduledAt),
            Customer: partyLink(order.customer),
            Driver: driverLink(order),
            'Last reading': order.lastReading && formatTemperature(order.lastReading.valueC),
            Price: formatPrice(order),
            Payment: describePaymentToStaff(order),
          }}
        />
      </Card>
      <OrderMap order={order} className="h-[280px]" />
    </>
  );
}
