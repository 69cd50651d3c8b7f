import { parseOrderNumber } from '@frostlane/core';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';
import { hasEachWord } from '../db/search';
import type { Tables } from '../db/tables';

/** A condition on `orders`: the text is its number, or each word is in its reference, places or cargo. */
export function matchesSearch(typed: string): Expression<SqlBool> {
  const order = expressionBuilder<Tables, 'orders'>();
  const hasWords = hasEachWord(order.ref('searchText'), typed);
  const serial = parseOrderNumber(typed);
  return serial === undefined ? hasWords : order.or([hasWords, order('orders.serial', '=', serial)]);
}
