import { formatPhone } from '@frostlane/core';

const WORDS = /\+?[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Only the letters and digits, with no case or accents. */
const bare = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** People write a local number with nothing, or a 0, in place of its country code. */
function spellingsOf(detail: string): string[] {
  const national = /^\+\d+ ([\d ]+)$/.exec(formatPhone(detail))?.[1];
  return (national ? [detail, national, `0${national}`] : [detail]).map(bare);
}

/** A person's name, and each part that they may be called by: not an initial, nor a particle such as "de". */
export function namesIn(fullName: string | null): string[] {
  if (!fullName) return [];
  const parts = fullName.match(WORDS) ?? [];
  const particles = parts.slice(1, -1).filter((part) => /^\p{Ll}{1,3}$/u.test(part));
  return [fullName, ...parts.filter((part) => part.length > 1 && !particles.includes(part))];
}

/** Cuts known details out of free text, however spaced. Only whole words match: "Al" leaves "Also" alone. */
export function redact(text: string, details: (string | null)[]): string {
  const spellings = details.flatMap((detail) => (detail ? spellingsOf(detail) : []));
  const words = [...text.matchAll(WORDS)].map(({ 0: word, index }) => ({
    letters: bare(word),
    start: index,
    end: index + word.length,
  }));

  function endOfLongestDetail(first: number): number | undefined {
    let run = '';
    let end: number | undefined;
    for (const word of words.slice(first)) {
      run += word.letters;
      if (!spellings.some((spelling) => spelling.startsWith(run))) break;
      if (spellings.includes(run)) end = word.end;
    }
    return end;
  }

  let redacted = '';
  let copiedTo = 0;
  for (const [index, { start }] of words.entries()) {
    const end = start >= copiedTo && endOfLongestDetail(index);
    if (!end) continue;
    redacted += `${text.slice(copiedTo, start)}[removed]`;
    copiedTo = end;
  }
  return redacted + text.slice(copiedTo);
}
