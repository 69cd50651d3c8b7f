import type { Storage } from '@frostlane/app/src/services/device';
import { loadCache } from '@frostlane/app/src/store/kept-cache';
import { isActiveJob, isLoaded, type LatLng, type Order, type RoadRoute } from '@frostlane/core';

export interface Destination {
  stop: LatLng;
  /** The way there that the phone holds, if any. */
  savedRoute: RoadRoute | null;
}

const isDriversOrder = (data: unknown): data is Order => Boolean((data as Order | null)?.driverFee);

/** Where the driver is bound, read from what the app has stored on the phone. */
export async function findDestination(storage: Storage): Promise<Destination | undefined> {
  const { api } = await loadCache(storage);
  const answers = Object.values(api?.queries ?? {}).map((entry) => entry?.data);
  const job = answers.filter(isDriversOrder).find(isActiveJob);
  if (!job) return undefined;
  return isLoaded(job.status)
    ? { stop: job.dropoff, savedRoute: job.route }
    : { stop: job.pickup, savedRoute: job.leg?.route ?? null };
}
