import { type Expression, sql, type SqlBool } from 'kysely';

const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

function hasWord(folded: Expression<string>, word: string): Expression<SqlBool>[] {
  // An index is asked for "fernanda@" and not for "fernanda@mail.com": half of all users may have "mail.com".
  const parts: string[] = word.match(/[\p{L}\p{M}\p{N}]{3,}.?/gu) ?? [word];
  const longest = parts.reduce((one, other) => (other.length > one.length ? other : one));
  const indexed = sql<SqlBool>`${folded} like fold_text(${containing(longest)})`;
  return longest === word ? [indexed] : [indexed, sql`strpos(${folded}, fold_text(${word})) > 0`];
}

/** Normalised, or a full-width ％ would turn into a wildcard when it is folded. */
export const wordsOf = (typed: string): string[] => typed.split(/\s+/).map((word) => word.normalize('NFKC'));

/** `folded` must be text that has been through `fold_text`. */
export function hasEachWord(folded: Expression<string>, typed: string): Expression<SqlBool> {
  const tests = wordsOf(typed).flatMap((word) => hasWord(folded, word));
  return sql`(${sql.join(tests, sql` and `)})`;
}
