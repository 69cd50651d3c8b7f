import {
  describePaymentToStaff,
  describePriceLines,
  formatMoney,
  type Money,
  type Order,
  staffMoneyRoutes,
  words,
} from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Facts } from '../../components/Facts';
import { useSpelling } from '../../shell/context';
import { useRead } from '../../store/use-read';
import { MarkPaid, RefundOrder } from '../money/actions';

export function MoneyCard({ order }: { order: Order }): ReactNode {
  const { when } = useSpelling();
  const movements =
    useRead(staffMoneyRoutes.movements, { orderId: order.id }, { follows: [order.id] }).data?.items ?? [];
  const money = (amount: Money): string => formatMoney(amount, order.currency);
  const lines = describePriceLines(order.priceLines, order).map(({ label, amount }) => [
    label,
    money(amount),
  ]);

  return (
    <Card
      title="Money"
      aside={
        <Chip
          tone={order.paymentStatus === 'paid' ? 'success' : 'neutral'}
          label={describePaymentToStaff(order)}
        />
      }
    >
      <Facts facts={Object.fromEntries(lines)} />
      <p className="flex justify-between border-t pt-3 text-heading font-semibold">
        Total <span>{money(order.priceQuote)}</span>
      </p>
      <Facts
        facts={{ 'Driver’s fee': order.status !== 'cancelled' && order.driverFee && money(order.driverFee) }}
      />
      <ol
        aria-label="Wallet movements"
        className="flex flex-col gap-2 rounded-xl bg-tile p-3.5 text-label empty:hidden"
      >
        {movements.toReversed().map(({ id, kind, at, note }) => (
          <li key={id}>
            <p className="flex justify-between gap-3 font-medium">
              {words.ledgerKind[kind]} <span className="shrink-0 font-normal text-muted">{when(at)}</span>
            </p>
            <bdi className="text-muted">{note}</bdi>
          </li>
        ))}
      </ol>
      <MarkPaid order={order} />
      <RefundOrder order={order} />
    </Card>
  );
}
