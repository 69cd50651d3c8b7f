import { formatMoney, type OrderSummary } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Text } from '../Text';

/** Struck through when the order was cancelled and nothing was charged. */
export function OrderPrice({
  order,
  variant,
}: {
  order: OrderSummary;
  variant: 'title' | 'strong';
}): ReactNode {
  const waived = order.status === 'cancelled' && order.paymentStatus === 'unpaid';
  return (
    <Text variant={variant} color={waived ? 'muted' : 'ink'} className={waived ? 'line-through' : ''}>
      {formatMoney(order.priceQuote, order.currency)}
    </Text>
  );
}
