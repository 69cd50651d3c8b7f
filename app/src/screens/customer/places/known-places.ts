import { formatPhone, type SavedPlace, type Stop } from '@frostlane/core';
import { useRecentPlacesQuery, useSavedPlacesQuery } from '../../../store/endpoints/places';

export function useKnownPlaces(): { saved: SavedPlace[]; recent: Stop[] } {
  return { saved: useSavedPlacesQuery().data?.items ?? [], recent: useRecentPlacesQuery().data?.items ?? [] };
}

/** On an order a saved place goes by its name, and its address moves to the second line. */
export function asStop({ name, ...place }: Stop & { name: string }): Stop {
  if (name === place.label) return place;
  return { ...place, label: name, detail: [place.label, place.detail].filter(Boolean).join(', ') };
}

export function describeContact({ contactName, contactPhone }: Stop): string {
  // The mark keeps the number in order after a name that is written right to left.
  return `${contactName}\u200E · ${formatPhone(contactPhone ?? '')}`;
}

const fold = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether every typed word is somewhere in the place's name, address or contact. */
export function matches(typed: string, { label, detail, contactName }: Stop): boolean {
  const text = fold([label, detail, contactName].join(' '));
  return fold(typed)
    .split(/[\s,]+/)
    .every((word) => text.includes(word));
}
