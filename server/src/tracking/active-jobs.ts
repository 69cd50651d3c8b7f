import {
  isActiveJob,
  type LatLng,
  type Leg,
  type MeasuredRoute,
  type OrderStatus,
  type Position,
  stopAhead,
  toMeasuredRoute,
  type Trail,
} from '@frostlane/core';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables';
import { lastPingColumn, legColumn } from './view';

export const MOST_VEHICLES = 20_000;

/** What a ping needs to know of its order. */
export interface ActiveJob {
  orderId: string;
  customerId: string;
  driverId: string;
  status: OrderStatus;
  /** Null while the vehicle stands at a stop. */
  ahead: (LatLng & { to: Leg['to'] }) | null;
  /** The leg to that stop, once there is one. */
  route: MeasuredRoute | null;
  /** How far along the leg the last ping was. */
  travelledM: number;
  /** To judge fixes by, until this process has seen one taken. */
  trail: Trail;
}

/** The phone's own time is not stored, so any fix is later by that clock. */
const trailFrom = ({ lat, lng, at }: Position): Trail => ({
  trusted: { fix: { lat, lng, at: Date.parse(at), phoneAt: -Infinity }, length: 1 },
});

async function loadJob(db: Db, orderId: string): Promise<ActiveJob | undefined> {
  const order = await db
    .selectFrom('orders')
    .select(['customerId', 'driverId', 'status', 'startedAt', 'pickup', 'dropoff', lastPingColumn, legColumn])
    .where('id', '=', orderId)
    .executeTakeFirst();
  if (!order?.driverId || !isActiveJob(order)) return undefined;
  const { customerId, driverId, status, leg, lastPing } = order;
  const to = stopAhead(status);
  const ahead = to && { to, lat: order[to].lat, lng: order[to].lng };
  return {
    orderId,
    customerId,
    driverId,
    status,
    ahead,
    route: leg?.to === to ? toMeasuredRoute(leg.route) : null,
    travelledM: 0,
    trail: lastPing ? trailFrom(lastPing) : {},
  };
}

/** Saves a query for each ping. It is right only while this process hears of every change to an order. */
export interface ActiveJobs {
  find(orderId: string): Promise<ActiveJob | undefined>;
  forget(orderId: string): void;
  setHearing(hearing: boolean): void;
}

export function cacheActiveJobs(db: Db): ActiveJobs {
  const jobs = new LRUCache<string, Promise<ActiveJob | undefined>>({ max: MOST_VEHICLES });
  let hearsChanges = true;

  async function find(orderId: string): Promise<ActiveJob | undefined> {
    if (!hearsChanges) return loadJob(db, orderId);
    let loading = jobs.get(orderId);
    if (!loading) jobs.set(orderId, (loading = loadJob(db, orderId)));

    let job: ActiveJob | undefined;
    try {
      job = await loading;
    } finally {
      if (!job && jobs.peek(orderId) === loading) jobs.delete(orderId);
    }
    const changedMeanwhile = job && jobs.peek(orderId) !== loading;
    return changedMeanwhile ? find(orderId) : job;
  }

  return {
    find,
    forget: (orderId) => jobs.delete(orderId),
    setHearing(hearing) {
      hearsChanges = hearing;
      jobs.clear();
    },
  };
}
