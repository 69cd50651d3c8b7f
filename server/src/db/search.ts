import { type Expression, sql, type SqlBool } from 'kysely';

// Normalised first, or a full-width ％ would turn into a wildcard when it is folded.
const containing = (word: string): string => `%${word.normalize('NFKC').replace(/[\\%_]/g, '\\$&')}%`;

/** `folded` must be text that has been through `fold_text`. */
export function hasEachWord(folded: Expression<string>, typed: string): Expression<SqlBool> {
  const tests = typed.split(/\s+/).map((word) => sql`${folded} like fold_text(${containing(word)})`);
  return sql`(${sql.join(tests, sql` and `)})`;
}
