import {
  canMove,
  collectsCash,
  isLoaded,
  type OrderSummary,
  type StaffOrder,
  staffOrderRoutes,
} from '@frostlane/core';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { Choice, Field } from '../../components/form';
import { formatPrice } from '../../shell/spelling';

export function CancelOrder({ order: { id, number, status } }: { order: OrderSummary }): ReactNode {
  const cargo = isLoaded(status) ? ' The cargo is on board, so tell the driver where to take it.' : '';
  return (
    <Action
      route={staffOrderRoutes.cancel}
      start={{ id }}
      offered={canMove(status, 'cancelled', 'staff')}
      tone="danger"
      label="Cancel order"
      title={`Cancel ${number}?`}
      effect={`Nothing is charged, and any wallet hold is released.${cargo}`}
      confirm="Cancel order"
      done={`${number} is cancelled`}
    >
      <Field name="reason" label="Reason" rows={3} hint="The customer and the driver will read this." />
    </Action>
  );
}

export function FinishDelivery({ order }: { order: StaffOrder }): ReactNode {
  const { id, number, status, startedAt, lateReports } = order;
  const report = lateReports.findLast((each) => each.status !== 'at_pickup');
  const price = formatPrice(order);
  const when =
    status === 'cancelled' ? 'the load was delivered after all' : 'the driver’s phone can’t report it';
  return (
    <Action
      route={staffOrderRoutes.finish}
      start={{
        id,
        recipientName: report?.recipientName ?? '',
        cashCollected: report?.cashCollected ?? undefined,
      }}
      offered={canMove(status, 'delivered', 'staff') && Boolean(startedAt ?? report)}
      label="Finish delivery"
      title={`Mark ${number} delivered`}
      effect={`For when ${when}. The customer is charged ${price} and the driver earns the fee.`}
      confirm="Mark delivered"
      done={`${number} is delivered`}
    >
      <Field name="recipientName" label="Received by" />
      {collectsCash(order) && (
        <Choice
          name="cashCollected"
          label="Cash"
          options={[
            { value: true, label: `The driver collected ${price}` },
            { value: false, label: 'Cash not received' },
          ]}
        />
      )}
      <Field name="note" label="Note (optional)" hint="It goes on the timeline and the delivery record." />
    </Action>
  );
}

export function HandleAlert({
  order: { id, number },
}: {
  order: Pick<OrderSummary, 'id' | 'number'>;
}): ReactNode {
  return (
    <Action
      route={staffOrderRoutes.handleAlert}
      start={{ id }}
      tone="primary"
      label="Mark handled"
      title={`Mark the flag on ${number} handled`}
      effect="It leaves “Needs attention” until another reading is out of range. The order stays flagged."
      confirm="Mark handled"
      done="The flag is handled"
    >
      <Field name="note" label="What was done (optional)" rows={3} hint="Only staff see this, in the log." />
    </Action>
  );
}
