import {
  describePayment,
  directionOf,
  formatCount,
  formatOrderNumber,
  type Money,
  words,
} from '@frostlane/core';
import type { ReactElement, ReactNode } from 'react';
import { type Month, MOST_LINES } from './month';

export interface Spelling {
  money(amount: Money): string;
  day(at: Date | string): string;
}

type Line = [day: string, order: ReactNode, what: ReactNode, how: string, amount: string];

interface LinesProps {
  title: string;
  headings: Line;
  lines: Line[];
  total: [label: string, amount: string];
}

function Lines({ title, headings, lines, total }: LinesProps): ReactElement {
  return (
    <section>
      <h2>{title}</h2>
      <table className="lines">
        <thead>
          <tr>
            {headings.map((heading, column) => (
              <th key={column}>{heading}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {lines.map((line, row) => (
            <tr key={row}>
              {line.map((cell, column) => (
                <td key={column}>{cell}</td>
              ))}
            </tr>
          ))}
        </tbody>
        <tfoot>
          <tr>
            <th colSpan={4}>{total[0]}</th>
            <th>{total[1]}</th>
          </tr>
        </tfoot>
      </table>
      {lines.length >= MOST_LINES && (
        <p className="muted">Up to {formatCount(MOST_LINES)} lines are listed. The total counts them all.</p>
      )}
    </section>
  );
}

export function DeliveryLines({ deliveries, money, day }: Month & Spelling): ReactElement {
  const lines = deliveries.lines.map((order): Line => [
    order.finishedAt ? day(order.finishedAt) : '',
    formatOrderNumber(order.serial),
    <>
      <bdi>{order.pickup.label}</bdi> to <bdi>{order.dropoff.label}</bdi>
      {order.reference && (
        <p className="muted">
          Reference: <bdi>{order.reference}</bdi>
        </p>
      )}
    </>,
    describePayment(order),
    money(order.priceQuote),
  ]);
  return (
    <Lines
      title="Deliveries"
      headings={['Day', 'Order', 'Route', 'Payment', 'Price']}
      lines={lines}
      total={[`${formatCount(deliveries.count)} delivered`, money(deliveries.total)]}
    />
  );
}

export function WalletLines({ wallet, money, day }: Month & Spelling): ReactElement {
  const lines = wallet.lines.map(({ at, orderNumber, note, kind, amount }): Line => [
    day(at),
    orderNumber,
    <bdi>{note}</bdi>,
    words.ledgerKind[kind],
    money(directionOf(kind) < 0 ? `-${amount}` : amount),
  ]);
  return (
    <Lines
      title="Wallet"
      headings={['Day', 'Order', 'Note', 'Movement', 'Amount']}
      lines={[['', '', '', 'Opening balance', money(wallet.opening)], ...lines]}
      total={['Closing balance, with money on hold', money(wallet.closing)]}
    />
  );
}
