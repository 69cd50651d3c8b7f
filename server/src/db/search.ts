import { type Expression, sql, type SqlBool } from 'kysely';

const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

function hasWord(folded: Expression<string>, word: string): Expression<SqlBool>[] {
  // The index is asked for "482113" and not for "PO-482113": half of all orders may say "PO".
  const parts: string[] = word.match(/[\p{L}\p{M}\p{N}]{3,}/gu) ?? [word];
  const longest = parts.reduce((one, other) => (other.length > one.length ? other : one));
  const indexed = sql<SqlBool>`${folded} like fold_text(${containing(longest)})`;
  return longest === word ? [indexed] : [indexed, sql`strpos(${folded}, fold_text(${word})) > 0`];
}

/** `folded` must be text that has been through `fold_text`. */
export function hasEachWord(folded: Expression<string>, typed: string): Expression<SqlBool> {
  // Normalised first, or a full-width ％ would turn into a wildcard when it is folded.
  const tests = typed.split(/\s+/).flatMap((word) => hasWord(folded, word.normalize('NFKC')));
  return sql`(${sql.join(tests, sql` and `)})`;
}
