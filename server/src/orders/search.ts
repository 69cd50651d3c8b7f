import { parseOrderNumber } from '@frostlane/core';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../db/tables';

// Normalised first, or a full-width ％ would turn into a wildcard when it is folded.
const containing = (word: string): string => `%${word.normalize('NFKC').replace(/[\\%_]/g, '\\$&')}%`;

/** A condition on `orders`: the text is its number, or each word is in its reference, places or cargo. */
export function matchesSearch(typed: string): Expression<SqlBool> {
  const order = expressionBuilder<Tables, 'orders'>();
  const hasEachWord = order.and(
    typed
      .split(/\s+/)
      .map((word) => order('searchText', 'like', sql<string>`fold_text(${containing(word)})`)),
  );
  const serial = parseOrderNumber(typed);
  return serial === undefined ? hasEachWord : hasEachWord.or('orders.serial', '=', serial);
}
