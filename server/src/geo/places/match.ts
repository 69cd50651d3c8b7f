import { DOUBT } from './doubt';
import { doubtOfWord, type Token } from './vocabulary';
import { kindOfWord, wordsOf } from './words';

/** One way to call a place, ready to be compared. */
export interface Name {
  words: string[];
  /** The doubt of leaving out each word. */
  omitted: number[];
  doubt: number;
}

/** How far the typed text has been accounted for. */
export interface Match {
  doubt: number;
  left: Token[];
}

export function toName(text: string, doubt: number): Name {
  const words = wordsOf(text);
  return { words, omitted: words.map((word) => DOUBT.omitted[kindOfWord(word)]), doubt };
}

/** Pairs typed words with the words of a name, in any order, the surest pairs first. */
export function matchName(tokens: Token[], name: Name): Match {
  const pairs: { token: number; word: number; doubt: number }[] = [];
  tokens.forEach((typed, token) =>
    name.words.forEach((text, word) => {
      const doubt = doubtOfWord(typed, text);
      if (doubt < Infinity) pairs.push({ token, word, doubt });
    }),
  );

  const wordFor = tokens.map(() => -1);
  let { doubt } = name;
  for (const pair of pairs.sort((a, b) => a.doubt - b.doubt)) {
    if (wordFor[pair.token] !== -1 || wordFor.includes(pair.word)) continue;
    wordFor[pair.token] = pair.word;
    doubt += pair.doubt;
  }

  const order = wordFor.filter((word) => word >= 0);
  if (order.some((word, index) => word > (order[index + 1] ?? word))) doubt += DOUBT.outOfOrder;
  const omitted = name.omitted.reduce((sum, each, word) => (order.includes(word) ? sum : sum + each), 0);
  return {
    doubt: doubt + Math.min(omitted, DOUBT.mostOmitted),
    left: tokens.filter((_, index) => wordFor[index] === -1),
  };
}

/** Accounts for what is left by words that describe the place, such as its neighbourhood. */
export function matchContext(match: Match, words: string[], each = DOUBT.context): Match {
  let { doubt } = match;
  const left = match.left.filter((token) => {
    const least = Math.min(...words.map((word) => doubtOfWord(token, word)));
    const total = least + (token.kind === 'filler' ? 0 : each);
    if (total >= DOUBT.unexplained[token.kind]) return true;
    doubt += total;
    return false;
  });
  return { doubt, left };
}

export const totalDoubt = ({ doubt, left }: Match): number =>
  left.reduce((sum, { kind }) => sum + DOUBT.unexplained[kind], doubt);
