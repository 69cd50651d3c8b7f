import { mayRefund, type OrderSummary, paymentActions, staffOrderRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { Field } from '../../components/form';
import { formatPrice } from '../../shell/spelling';

export function RefundOrder({ order }: { order: OrderSummary }): ReactNode {
  const price = formatPrice(order);
  return (
    <Action
      route={staffOrderRoutes.refund}
      start={{ id: order.id }}
      offered={mayRefund(order)}
      label="Refund"
      title={`Refund ${order.number}`}
      effect={`The whole ${price} goes to the customer’s wallet, however it was paid. The driver keeps the fee.`}
      confirm={`Refund ${price}`}
      done={`${price} was refunded`}
    >
      <Field name="reason" label="Reason" rows={3} hint="The customer will read this." />
    </Action>
  );
}

export function MarkPaid({ order }: { order: OrderSummary }): ReactNode {
  return (
    <Action
      route={staffOrderRoutes.markPaid}
      start={{ id: order.id }}
      offered={order.paymentMethod === 'invoice' && paymentActions(order).includes('settle')}
      label="Mark paid"
      title={`Mark ${order.number} paid`}
      effect={`Do this once ${formatPrice(order)} has reached the bank. It frees that much credit, and leaves the wallet alone.`}
      confirm="Mark paid"
      done={`${order.number} is paid`}
    >
      <Field name="reference" label="Transfer reference (optional)" hint="Only staff see this, in the log." />
    </Action>
  );
}
