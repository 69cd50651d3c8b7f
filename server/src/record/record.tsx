import { type Printable, words } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import { findSignature } from '../dispatch/signatures';
import { viewOrder } from '../orders/view';
import { printablePage } from '../print/page';
import type { Context } from '../services';
import { viewUser } from '../users/users';
import { Parties, Price, Recipient, StopCard, Timeline } from './sections';
import { RECORD_STYLE } from './style';
import { Readings, Verdict } from './temperature';
import { recordTimes } from './times';

export async function deliveryRecord(context: Context, orderId: string, viewer: Caller): Promise<Printable> {
  const order = await viewOrder(context, orderId, viewer);
  const customer = await viewUser(context, order.customerId);
  const signature = await findSignature(context, orderId);
  const zone = context.settings.TIME_ZONE;
  const instants = [...order.events, ...order.readings].map(({ at }) => at);
  const times = recordTimes(zone, instants);
  const record = { order, times };

  return printablePage({
    title: `Delivery record ${order.number}`,
    subtitle: order.finishedAt
      ? `${words.status[order.status]} on ${times.long(order.finishedAt)}`
      : `${words.status[order.status]}, not delivered yet`,
    style: RECORD_STYLE,
    body: (
      <>
        <Verdict {...record} />
        <div className="columns">
          <StopCard title="Pickup" stop={order.pickup} />
          <StopCard title="Drop-off" stop={order.dropoff} />
        </div>
        <Parties {...record} customer={customer} />
        <div className="columns">
          <Timeline {...record} />
          <Recipient {...record} signature={signature} />
          <Price {...record} />
        </div>
        <Readings {...record} />
      </>
    ),
    footer: `Issued on ${times.long(context.now.toISOString())} · All times are in the ${zone.replaceAll('_', ' ')} time zone`,
  });
}
