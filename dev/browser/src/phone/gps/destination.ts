import { applyWaiting } from '@frostlane/app/src/features/stage-queue/apply-waiting';
import { loadRecord } from '@frostlane/app/src/features/stage-queue/record';
import { accountApi } from '@frostlane/app/src/store/endpoints/account';
import { loadCache } from '@frostlane/app/src/store/kept-cache';
import { isActiveJob, isLoaded, type LatLng, type RoadRoute } from '@frostlane/core';
import { phoneStorage, phoneTokenStore } from '../storage';

export interface Destination {
  stop: LatLng;
  /** The way there that the phone holds, if any. */
  savedRoute: RoadRoute | null;
}

/** By token, since the whole cache is too much to read every second. */
const userIds = new Map<string | null, string | undefined>();

async function signedInUserId(phone: string): Promise<string | undefined> {
  const token = await phoneTokenStore(phone).read();
  if (token && !userIds.get(token)) {
    const { api } = await loadCache(phoneStorage(phone));
    userIds.set(token, api && accountApi.endpoints.me.select()({ api }).data?.id);
  }
  return userIds.get(token);
}

/** Where the driver is bound, read from what the app has stored on the phone, waiting stages included. */
export async function findDestination(phone: string): Promise<Destination | undefined> {
  const userId = await signedInUserId(phone);
  const record = userId ? await loadRecord(phoneStorage(phone), userId) : undefined;
  const job = record?.job && applyWaiting(record.job, record.waiting);
  if (!job || !isActiveJob(job)) return undefined;
  return isLoaded(job.status)
    ? { stop: job.dropoff, savedRoute: job.route }
    : { stop: job.pickup, savedRoute: job.leg?.route ?? null };
}
