import type { LatLng } from '@frostlane/core';
import { setOf } from '../lists';
import type { Tags } from '../osm/elements';
import { Doors } from './doors';

export interface Named {
  name: string;
  aliases: string[];
}

/** A business, or anything else with a name that goods could go to. */
export interface Venue extends LatLng, Named {
  kind: string;
  street?: string;
  numbers?: string;
}

/** A neighbourhood, village or town. */
export interface District extends LatLng, Named {
  /** How far its name carries, next to that of a suburb. */
  spread: number;
}

const VENUE_KEYS = [
  ...['shop', 'amenity', 'office', 'craft', 'tourism', 'healthcare', 'leisure', 'industrial'],
  ...['man_made', 'aeroway', 'historic', 'building', 'landuse'],
];
const ALIAS_KEY = /^((alt|short|official|old|loc)_name|name:[a-z]{2}|brand)$/;
const DISTRICT_SPREAD = new Map<string | undefined, number>(
  Object.entries({ city: 1, town: 1, village: 1, suburb: 1, quarter: 0.7, hamlet: 0.5, neighbourhood: 0.4 }),
);
const TOWNS = setOf('city town village');

const venueKind = (tags: Tags): string | undefined =>
  tags.place === 'square' ? tags.place : VENUE_KEYS.map((key) => tags[key]).find(Boolean);

export const aliasesOf = (tags: Tags): string[] =>
  Object.entries(tags).flatMap(([key, value = '']) => (ALIAS_KEY.test(key) ? value.split(';') : []));

export const isPlace = (tags: Tags): boolean =>
  Boolean(
    tags['addr:housenumber'] ||
    ((tags.name ?? tags.brand) &&
      (tags['addr:street'] || venueKind(tags) || DISTRICT_SPREAD.has(tags.place))),
  );

/** Gathers the places of a file as it is read. */
export class Listings {
  readonly doors = new Doors();
  readonly venues: Venue[] = [];
  readonly districts: District[] = [];
  /** How often each town is named by an address. Its own marker counts by its population. */
  readonly townMentions = new Map<string, number>();

  add({ lat, lng }: LatLng, tags: Tags): void {
    const street = tags['addr:street'] ?? tags['addr:place'];
    const numbers = tags['addr:housenumber'];
    if (street && numbers) this.doors.add({ lat, lng }, street, numbers);
    if (tags['addr:city']) this.mention(tags['addr:city'], 1);

    const name = tags.name ?? tags.brand;
    if (!name) return;
    const aliases = aliasesOf(tags);
    const spread = DISTRICT_SPREAD.get(tags.place);
    if (spread) this.districts.push({ lat, lng, name, aliases, spread });
    else this.venues.push({ lat, lng, name, aliases, kind: venueKind(tags) ?? '', street, numbers });
    if (TOWNS.has(tags.place)) this.mention(name, Number(tags.population) || 1);
  }

  private mention(town: string, times: number): void {
    this.townMentions.set(town, (this.townMentions.get(town) ?? 0) + times);
  }
}
