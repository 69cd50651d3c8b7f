import { pairsOf } from '../lists';
import { kindOfWord, wordsOf } from './words';

const MOST_WORDS = 14;
/** The map knows doors, not what is behind them. */
const FLAT =
  /(?<=\d.*)\b(?:ap|apto?|apartamento|piso|local|oficina|unidad|unit|suite|flat|floor)\b[\s.#]*\d+[a-z]?/gi;

const THOUSANDS_DOT = /(?<=\b\d{1,2})\.(?=\d{3}\b)/g;

/** The words of a text and, if two of them make one that is on the map ("mc donalds"), that phrasing too. */
export function phrasingsOf(text: string, isKnown: (word: string) => boolean): string[][] {
  const words = wordsOf(
    text
      .replace(FLAT, ' ')
      .replace(THOUSANDS_DOT, '')
      .replace(/&|(?<!\d)\//g, ' and '),
  ).slice(0, MOST_WORDS);
  const split = pairsOf(words).findIndex(
    ([first, second]) =>
      kindOfWord(first) === 'name' && kindOfWord(second) === 'name' && isKnown(first + second),
  );
  return split < 0 ? [words] : [words, words.toSpliced(split, 2, words.slice(split, split + 2).join(''))];
}
