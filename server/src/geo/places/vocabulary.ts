import SearchableMap from 'minisearch/SearchableMap';
import { DOUBT } from './doubt';
import { kindOfWord, synonymsOf, type WordKind } from './words';

const LETTERS_FOR = { typo: 3, twoTypos: 8 };

/** A typed word. */
export interface Token {
  text: string;
  kind: WordKind;
  /** Its index among the typed words. */
  place: number;
  /** The other words that it may stand for, with the doubt of each. */
  variants: Map<string, number>;
  /** The doubt of reading it as the start of a longer word. */
  asPrefix: number;
}

export function doubtOfWord({ text, variants, asPrefix }: Token, word: string): number {
  if (word === text) return 0;
  return Math.min(variants.get(word) ?? Infinity, word.startsWith(text) ? asPrefix : Infinity);
}

/** Every word on the map, with the entries that have it in their names. */
export class Vocabulary<Entry> {
  private readonly entries = new SearchableMap<Entry[]>();

  add(word: string, ...entries: Entry[]): void {
    const known = this.entries.get(word);
    if (known) known.push(...entries);
    else this.entries.set(word, entries);
  }

  has(word: string): boolean {
    return this.entries.has(word);
  }

  tokensOf(words: string[]): Token[] {
    const lastWord = words.findLastIndex((word) => kindOfWord(word) !== 'number');
    return words.map((text, index) => {
      // The letter of "Pasaje A" is its name.
      const isLettered = /^[a-z]$/.test(text) && kindOfWord(words[index - 1] ?? '') === 'title';
      const kind = isLettered ? 'name' : kindOfWord(text);
      const variants = kind === 'number' ? new Map<string, number>() : this.lookAlikes(text);
      for (const synonym of synonymsOf(text)) variants.set(synonym, DOUBT.synonym);
      // Before a house number, a word that is whole as it stands is taken to be finished.
      const unfinished = index === words.length - 1 || (index === lastWord && !this.has(text));
      const cutShort = text.length === 1 ? DOUBT.initial : DOUBT.shortened;
      const asPrefix = unfinished ? DOUBT.unfinished : cutShort;
      return { text, kind, place: index, variants, asPrefix: kind === 'number' ? Infinity : asPrefix };
    });
  }

  /** The entries that share a word with the text. Common words count only where there are no others. */
  candidates(tokens: Token[]): Set<Entry> {
    const hasName = tokens.some(({ kind }) => kind === 'name');
    const telling = tokens.filter(({ kind }) => kind !== 'filler' && !(hasName && kind === 'title'));
    const found = new Set<Entry>();
    for (const { text, kind, variants } of telling.length > 0 ? telling : tokens.slice(0, 1)) {
      const lists = [text, ...variants.keys()].map((word) => this.entries.get(word) ?? []);
      const longer = kind === 'number' ? [] : this.entries.atPrefix(text).values();
      for (const list of [...lists, ...longer]) for (const entry of list) found.add(entry);
    }
    return found;
  }

  private lookAlikes(text: string): Map<string, number> {
    const found = new Map<string, number>();
    if (text.length < LETTERS_FOR.typo) return found;
    for (const word of this.entries.fuzzyGet(text, 1).keys()) found.set(word, DOUBT.typo);
    // Two swapped letters are one slip, though they are two edits.
    for (let at = 1; at < text.length; at++) {
      const swapped = text.slice(0, at - 1) + text.charAt(at) + text.charAt(at - 1) + text.slice(at + 1);
      if (this.has(swapped)) found.set(swapped, DOUBT.typo);
    }
    if (found.size > 0 || text.length < LETTERS_FOR.twoTypos) return found;
    for (const word of this.entries.fuzzyGet(text, 2).keys()) found.set(word, DOUBT.twoTypos);
    return found;
  }
}
