import { MAX_SAVED_PLACES, type SavedPlace, type SavedPlaceInput } from '@frostlane/core';
import { sql } from 'kysely';
import { violates } from '../db/connect';
import { conflict, invalid, notFound } from '../http/problems';
import type { Context, Work } from '../services';
import { lockAccount } from '../users/users';

function explainTakenName(error: unknown): never {
  if (violates(error, 'one_place_a_name')) throw invalid('name', 'You already have a place with this name');
  throw error;
}

export async function listSavedPlaces({ db }: Context, userId: string): Promise<SavedPlace[]> {
  const rows = await db
    .selectFrom('savedPlaces')
    .select(['id', 'name', 'stop'])
    .where('userId', '=', userId)
    .orderBy(sql`fold_text(name)`)
    .execute();
  return rows.map(({ stop, ...place }) => ({ ...stop, ...place }));
}

export async function savePlace(work: Work, userId: string, place: SavedPlaceInput): Promise<SavedPlace> {
  // Saves take turns, so that two at once cannot both take the last free slot.
  await lockAccount(work, userId);
  if ((await listSavedPlaces(work, userId)).length >= MAX_SAVED_PLACES) {
    throw conflict('too_many_places', `You can save up to ${MAX_SAVED_PLACES} places. Remove one first`);
  }
  const { name, ...stop } = place;
  const { id } = await work.db
    .insertInto('savedPlaces')
    .values({ userId, name, stop })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(explainTakenName);
  return { ...place, id };
}

export async function editPlace({ db }: Work, userId: string, place: SavedPlace): Promise<SavedPlace> {
  const { id, name, ...stop } = place;
  await db
    .updateTable('savedPlaces')
    .set({ name, stop })
    .where((row) => row.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('place'))
    .catch(explainTakenName);
  return place;
}

export async function removePlace({ db }: Work, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('savedPlaces')
    .where((row) => row.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('place'));
}
