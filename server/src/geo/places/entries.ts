import { DOUBT } from './doubt';
import type { Gazetteer } from './gazetteer';
import type { District, Listings, Named, Venue } from './listings';
import { type Name, toName } from './match';
import type { Street } from './streets';
import { Vocabulary } from './vocabulary';
import { wordsOf } from './words';

type Subject =
  | { street: Street; district?: never }
  | { district: District; street?: never }
  | { venue: Venue; address?: string; context: string[]; street?: never; district?: never };

/** Something that can be found, under one of its names. */
export type Entry = Subject & { name: Name };

export function indexEntries(
  { venues, districts }: Listings,
  streets: Street[],
  gazetteer: Gazetteer,
): Vocabulary<Entry> {
  const vocabulary = new Vocabulary<Entry>();

  function add({ name, aliases }: Named, doubt: number, subject: Subject): void {
    // "Ta-Ta" and "U.T.E." are also typed as one word.
    for (const text of new Set([name, name.replace(/[-.](?=\p{L})/gu, ''), ...aliases])) {
      const entry = { name: toName(text, text === name ? doubt : doubt + DOUBT.alias), ...subject };
      for (const word of new Set(entry.name.words)) vocabulary.add(word, entry);
    }
  }

  for (const district of districts)
    add(district, district.spread < 1 ? DOUBT.smallDistrict : 0, { district });
  for (const street of streets) add(street, 0, { street });
  for (const venue of venues) {
    const address = gazetteer.addressOfVenue(venue);
    const context = wordsOf([venue.kind, venue.street ?? address, venue.numbers].join(' '));
    add(venue, DOUBT.venue, { venue, address, context });
  }
  for (const word of wordsOf([...new Set(venues.map(({ kind }) => kind))].join(' '))) vocabulary.add(word);
  return vocabulary;
}
