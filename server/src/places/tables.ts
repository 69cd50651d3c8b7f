import type { SavedPlaceInput } from '@frostlane/core';
import type { Generated } from 'kysely';

export interface PlaceTables {
  savedPlaces: { id: Generated<string>; userId: string; name: string; stop: Omit<SavedPlaceInput, 'name'> };
}
