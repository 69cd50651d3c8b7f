import { type LatLng, metresBetween, type Place } from '@frostlane/core';
import { addTo, leastBy } from '../lists';
import type { Doors } from './doors';
import { DOUBT } from './doubt';
import { type Entry, indexEntries } from './entries';
import type { Gazetteer } from './gazetteer';
import type { Listings } from './listings';
import { type Match, matchContext, matchName, type Name, totalDoubt } from './match';
import { phrasingsOf } from './phrasings';
import { type Reading, streetReadings } from './street-readings';
import type { Street } from './streets';
import type { Token, Vocabulary } from './vocabulary';
import { wordsOf } from './words';

const MOST = { namesRead: 150, readingsPlaced: 60, suggestions: 8 };
/** Suggestions with one label that are this close are one place, mapped twice. */
const TWIN_METRES = 60;

interface Suggestion {
  reading: Reading;
  at: LatLng;
  doubt: number;
  left: Token[];
}

export class PlaceSearch {
  private readonly vocabulary: Vocabulary<Entry>;

  constructor(
    private readonly listings: Listings,
    streets: Street[],
    private readonly gazetteer: Gazetteer,
  ) {
    this.vocabulary = indexEntries(listings, streets, gazetteer);
  }

  search(text: string): Place[] {
    const suggestions = phrasingsOf(text, (word) => this.vocabulary.has(word))
      .flatMap((words) => this.suggest(this.vocabulary.tokensOf(words)))
      .sort((a, b) => a.doubt - b.doubt);
    const limit = Math.min((suggestions[0]?.doubt ?? 0) + DOUBT.spread, DOUBT.most);

    const shown: Suggestion[] = [];
    for (const suggestion of suggestions) {
      if (suggestion.doubt > limit || shown.length === MOST.suggestions) break;
      if (!shown.some((other) => isSamePlace(other, suggestion))) shown.push(suggestion);
    }
    return shown.map(({ at, reading }) => this.gazetteer.place(at, reading.label, reading));
  }

  private suggest(tokens: Token[]): Suggestion[] {
    const entries = [...this.vocabulary.candidates(tokens)];
    const streets = new Map<Street, Name[]>();
    const districts = new Map<string, string[]>();
    for (const { name, street, district } of entries) {
      if (street) addTo(streets, street, name);
      if (district) for (const word of name.words) addTo(districts, district.name, word);
    }

    const areaWords = wordsOf(this.gazetteer.areaName);
    const matches = entries
      .map((entry) => ({ entry, match: matchName(tokens, entry.name) }))
      .map(({ entry, match }) => ({ entry, match, doubt: totalDoubt(match) }))
      .sort((a, b) => a.doubt - b.doubt)
      .slice(0, MOST.namesRead);
    const bestStreet = matches.find(({ entry }) => entry.street)?.doubt ?? 0;
    const readings = matches
      .filter(({ entry, doubt }) => !entry.street || doubt <= bestStreet + DOUBT.streetSpread)
      .flatMap(({ entry, match }) => readingsOf(entry, match, streets, this.listings.doors))
      .sort((a, b) => totalDoubt(a) - totalDoubt(b))
      .slice(0, MOST.readingsPlaced);

    return readings
      .flatMap((reading) => this.locate(reading, districts, areaWords) ?? [])
      .filter(({ left }) => 2 * countNames(left) <= countNames(tokens));
  }

  /** Puts a reading on the map, in the neighbourhood that the text names if it can. */
  private locate(
    reading: Reading,
    named: Map<string, string[]>,
    areaWords: string[],
  ): Suggestion | undefined {
    const mayNameDistrict =
      countNames(matchContext(reading, [...named.values()].flat()).left) < countNames(reading.left);
    const options = (mayNameDistrict ? reading.points : reading.points.slice(0, 1)).map((at) => {
      const around = mayNameDistrict ? this.gazetteer.districtsAround(at) : [];
      const [own = [], ...next] = around.slice(0, 3).map((district) => named.get(district) ?? []);
      const inside = matchContext(reading, [...own, ...areaWords]);
      const match = matchContext(inside, next.flat(), DOUBT.nextDistrict);
      return { reading, at, doubt: totalDoubt(match), left: match.left };
    });
    return leastBy(options, ({ doubt }) => doubt);
  }
}

const countNames = (tokens: Token[]): number => tokens.filter(({ kind }) => kind === 'name').length;

function readingsOf(entry: Entry, match: Match, streets: Map<Street, Name[]>, doors: Doors): Reading[] {
  if (entry.street) return streetReadings(entry.street, match, streets, doors);
  if (entry.district) return [{ ...match, label: entry.district.name, points: [entry.district] }];
  const { venue, context, address } = entry;
  const { doubt, left } = matchContext(match, context);
  return [{ doubt, left, label: venue.name, points: [venue], address }];
}

function isSamePlace(a: Suggestion, b: Suggestion): boolean {
  const key = ({ reading }: Suggestion): string => wordsOf(reading.label).sort().join();
  return metresBetween(a.at, b.at) < TWIN_METRES && key(a) === key(b);
}
