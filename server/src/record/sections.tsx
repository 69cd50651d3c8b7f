import {
  describePayment,
  describePriceLines,
  formatKm,
  formatMoney,
  formatPallets,
  formatPhone,
  formatWeight,
  type Signature,
  SIGNATURE_BOX,
  signaturePath,
  type Stop,
  type User,
  words,
} from '@frostlane/core';
import type { ReactElement } from 'react';
import type { RecordProps } from './props';

/** A line of a user's text, left out if there is none. */
function Line({ text, className }: { text?: string | null; className?: string }): ReactElement | null {
  return text ? (
    <p className={className}>
      <bdi>{text}</bdi>
    </p>
  ) : null;
}

export function StopCard({ title, stop }: { title: string; stop: Stop }): ReactElement {
  return (
    <section className="card">
      <h2>{title}</h2>
      <Line text={stop.label} className="lead" />
      <Line text={stop.detail} />
      <p className="muted">
        <bdi>{stop.contactName}</bdi>
        {stop.contactPhone && ` · ${formatPhone(stop.contactPhone)}`}
      </p>
    </section>
  );
}

export function Parties({ order, customer }: RecordProps & { customer: User }): ReactElement {
  return (
    <div className="card columns">
      <section>
        <h2>Customer</h2>
        <Line text={customer.businessName ?? (customer.name || 'Deleted account')} className="lead" />
        <Line text={customer.businessName && customer.name} />
        {order.reference && (
          <p className="muted">
            Reference: <bdi>{order.reference}</bdi>
          </p>
        )}
      </section>
      <section className="wide">
        <h2>Cargo</h2>
        <p className="lead">
          {words.tempClass[order.tempClass]} · {formatWeight(order.weightKg)} · {formatPallets(order.pallets)}
        </p>
        <Line text={order.description} />
      </section>
      <section>
        <h2>Vehicle and driver</h2>
        <p className="lead">
          {words.vehicleType[order.vehicleType]}
          {order.driver?.plate && ' · '}
          <bdi>{order.driver?.plate}</bdi>
        </p>
        <Line text={order.driver ? order.driver.name : 'No driver'} />
        <p className="muted">{formatKm(order.distanceKm)} by road</p>
      </section>
    </div>
  );
}

export function Timeline({ order, times }: RecordProps): ReactElement {
  return (
    <section className="card">
      <h2>Times</h2>
      {order.events.map(({ id, status, at, note }) => (
        <div key={id}>
          <p className="pair">
            {words.status[status]}{' '}
            <time className="figure" dateTime={at}>
              {times.short(at)}
            </time>
          </p>
          <Line text={note} className="muted" />
        </div>
      ))}
    </section>
  );
}

export function Price({ order }: RecordProps): ReactElement {
  return (
    <section className="card">
      <h2>Price</h2>
      <table>
        <tbody>
          {describePriceLines(order.priceLines, order).map(({ label, amount }) => (
            <tr key={label}>
              <td>{label}</td>
              <td className="figure">{formatMoney(amount, order.currency)}</td>
            </tr>
          ))}
        </tbody>
        <tfoot>
          <tr>
            <th>Total</th>
            <th className="figure">{formatMoney(order.priceQuote, order.currency)}</th>
          </tr>
        </tfoot>
      </table>
      <p className="muted">{describePayment(order)}</p>
    </section>
  );
}

export function Recipient({ order, signature }: RecordProps & { signature: Signature | null }): ReactElement {
  return (
    <section className="card">
      <h2>Received by</h2>
      <Line text={order.recipientName} className="lead" />
      {signature ? (
        <svg
          className="signature"
          viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
          role="img"
          aria-label="Signature"
        >
          <path d={signaturePath(signature)} />
        </svg>
      ) : (
        <p className="muted">{order.status === 'delivered' ? 'No signature on file' : 'Not delivered'}</p>
      )}
    </section>
  );
}
