import { isActiveJob, type Leg, stopAhead } from '@frostlane/core';
import type { OrderRow } from '../orders/tables';
import { announce, STAFF } from '../realtime/announce';
import { type Services, transact, type Work } from '../services';
import type { ActiveJob } from './active-jobs';
import { forgetJob } from './fleet';

type Parties = Pick<OrderRow, 'customerId' | 'driverId'>;

async function setLeg(
  work: Work,
  orderId: string,
  { customerId, driverId }: Parties,
  leg: Leg,
): Promise<void> {
  await work.db
    .insertInto('orderLegs')
    .values({ orderId, leg })
    .onConflict((known) => known.column('orderId').doUpdateSet((row) => ({ leg: row.ref('excluded.leg') })))
    .execute();
  announce(work, [customerId, driverId, STAFF], 'leg', { orderId, ...leg });
}

/** Stores and sends a leg that a ping called for, unless the job has moved on meanwhile. */
export async function replaceLeg(services: Services, job: ActiveJob, leg: Leg): Promise<void> {
  const { orderId, driverId, status } = job;
  try {
    await transact(services, async (work) => {
      const unchanged = await work.db
        .selectFrom('orders')
        .select('id')
        .where((order) => order.and({ id: orderId, driverId, status }))
        .forShare()
        .executeTakeFirst();
      if (unchanged) await setLeg(work, orderId, job, leg);
      await forgetJob(work, orderId);
    });
  } catch (error) {
    services.fleet.jobs.forget(orderId);
    services.log.warn({ message: (error as Error).message }, 'A new leg could not be stored');
  }
}

/** Follows each change of an order. Only active jobs are cached, so one that starts needs no word. */
export async function trackChange(work: Work, before: OrderRow, order: OrderRow): Promise<void> {
  const sameJob = isActiveJob(order) && order.driverId === before.driverId;
  if (!isActiveJob(before) || (sameJob && order.status === before.status)) return;
  await forgetJob(work, order.id);

  if (!sameJob) await work.db.deleteFrom('orderLegs').where('orderId', '=', order.id).execute();
  if (stopAhead(order.status) !== 'dropoff') return;
  const priced = await work.db
    .selectFrom('orderRoutes')
    .select('route')
    .where('orderId', '=', order.id)
    .executeTakeFirst();
  if (priced) await setLeg(work, order.id, order, { to: 'dropoff', route: priced.route });
}
