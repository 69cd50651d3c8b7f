import type { LatLng, Trail } from '@frostlane/core';
import { LRUCache } from 'lru-cache';
import { STAFF } from '../realtime/announce';
import { catchUp } from '../realtime/catch-up';
import { listen, tellProcesses } from '../realtime/listener';
import type { Services, Work } from '../services';
import { type ActiveJobs, cacheActiveJobs, MOST_VEHICLES } from './active-jobs';
import { openPeers, SIGHTINGS } from './peers';
import { type DriverPosition, openPingStore } from './store';

const CHANGED_JOBS = 'changed_jobs';

/** A ping that was taken, with what any process needs to relay it and to judge the next one. */
export interface Sighting extends DriverPosition {
  customerId: string;
  trail: Trail;
  /** Where the vehicle was when it was last given a new leg. */
  routedFrom?: LatLng;
}

/** What this process knows of the vehicles under way. All of it can be read again from the database. */
export interface Fleet {
  jobs: ActiveJobs;
  lastSighting(orderId: string, driverId: string | null): Sighting | undefined;
  /** Relays it, stores it, and passes it to the other processes. */
  report(sighting: Sighting): void;
  close(): Promise<void>;
}

/** Makes every process read the job afresh, once the transaction has committed. */
export async function forgetJob(work: Work, orderId: string): Promise<void> {
  await tellProcesses(work.db, CHANGED_JOBS, [orderId]);
  work.afterCommit(() => work.fleet.jobs.forget(orderId));
}

export async function openFleet(services: Omit<Services, 'fleet'>): Promise<Fleet> {
  const { db, sockets, settings, log } = services;
  const jobs = cacheActiveJobs(db);
  const sightings = new LRUCache<string, Sighting>({ max: MOST_VEHICLES });
  const store = openPingStore(services);
  const closing = new AbortController();

  function lastSighting(orderId: string, driverId: string | null): Sighting | undefined {
    const sighting = sightings.peek(orderId);
    return sighting?.driverId === driverId ? sighting : undefined;
  }

  function relay(sighting: Sighting): void {
    const { position, customerId, driverId } = sighting;
    // A ping through another process can be overtaken by the next one through this.
    if (position.at < (lastSighting(position.orderId, driverId)?.position.at ?? '')) return;
    sightings.set(position.orderId, sighting);
    sockets.local.to([customerId, STAFF]).emit('ping', position);
  }

  const peers = openPeers(services, relay);
  const listener = await listen({
    connectionString: settings.DATABASE_URL,
    channels: { [CHANGED_JOBS]: jobs.forget, [SIGHTINGS]: peers.hear },
    onLost(error) {
      log.warn({ err: error }, 'Lost touch with the other processes');
      jobs.setHearing(false);
    },
    onBack() {
      jobs.setHearing(true);
      catchUp(services, closing.signal).catch((error) =>
        log.warn({ err: error }, 'Catching up was cut short'),
      );
    },
  });

  return {
    jobs,
    lastSighting,
    report(sighting) {
      relay(sighting);
      store.add(sighting);
      peers.add(sighting);
    },
    async close() {
      closing.abort();
      await Promise.all([store.close(), peers.close(), listener.close()]);
    },
  };
}
