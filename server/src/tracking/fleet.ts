import type { LatLng, Position, Trail } from '@frostlane/core';
import { LRUCache } from 'lru-cache';
import { STAFF } from '../realtime/announce';
import { tellProcesses } from '../realtime/listener';
import { CHANGED_JOBS } from '../realtime/peers';
import type { Services, Work } from '../services';
import { type ActiveJobs, cacheActiveJobs, MOST_VEHICLES } from './active-jobs';
import { type DriverPosition, openPingStore } from './store';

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

export function openFleet(services: Omit<Services, 'fleet'>): Fleet {
  const { db, sockets, peers } = services;
  const here = sockets.of('/');
  const jobs = cacheActiveJobs(db);
  const sightings = new LRUCache<string, Sighting>({ max: MOST_VEHICLES });
  const store = openPingStore(services);
  const unsent: Sighting[] = [];

  function lastSighting(orderId: string, driverId: string | null): Sighting | undefined {
    const sighting = sightings.peek(orderId);
    return sighting?.driverId === driverId ? sighting : undefined;
  }

  /** A broadcast costs more to set up than it saves, in a room of one socket or none. */
  function emitPing(room: string, position: Position): void {
    here.adapter.rooms.get(room)?.forEach((id) => here.sockets.get(id)?.emit('ping', position));
  }

  function send({ customerId, position }: Sighting): void {
    emitPing(customerId, position);
    emitPing(STAFF, position);
  }

  /** False if it is not the latest: a ping through another process can be overtaken by the next through this. */
  function remember(sighting: Sighting): boolean {
    const { position, driverId } = sighting;
    if (position.at < (lastSighting(position.orderId, driverId)?.position.at ?? '')) return false;
    sightings.set(position.orderId, sighting);
    return true;
  }

  peers.heard
    .on('sighting', (sighting) => remember(sighting) && send(sighting))
    .on('changedJob', jobs.forget)
    .on('lost', () => jobs.setHearing(false))
    .on('back', () => jobs.setHearing(true));

  return {
    jobs,
    lastSighting,
    report(sighting) {
      // Sent once the rest of its run is checked, which is before anything else can end the job.
      if (unsent.length === 0) process.nextTick(() => unsent.splice(0).forEach(send));
      if (remember(sighting)) unsent.push(sighting);
      store.add(sighting);
      peers.tell('sighting', sighting);
    },
    close: store.close,
  };
}
