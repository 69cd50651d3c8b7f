import type { Stop } from '@frostlane/core';
import { isSameSpot, recentTrips, withoutRepeats } from '../orders/repeats';
import type { Context } from '../services';
import { listSavedPlaces } from './saved';

const MAX_RECENT_PLACES = 10;

export async function listRecentPlaces(context: Context, userId: string): Promise<Stop[]> {
  const [trips, saved] = await Promise.all([recentTrips(context, userId), listSavedPlaces(context, userId)]);
  const unsaved = trips
    .flatMap(({ pickup, dropoff }) => [pickup, dropoff])
    .filter((stop) => !saved.some((place) => isSameSpot(place, stop)));
  return withoutRepeats(unsaved, isSameSpot, MAX_RECENT_PLACES);
}
