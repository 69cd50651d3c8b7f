import { type Migration, sql } from 'kysely';
import { accounts } from './001-accounts';
import { orders } from './002-orders';
import { dispatch } from './003-dispatch';
import { tracking } from './004-tracking';
import { payments } from './005-payments';
import { messages } from './006-messages';
import { places } from './007-places';
import { office } from './008-office';
import { jobs } from './009-jobs';
import { longHistory } from './010-long-history';
import { shortWords } from './011-short-words';

const running = (script: string): Migration => ({
  up: async (db) => void (await sql.raw(script).execute(db)),
});

/** A released migration never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-accounts': running(accounts),
  '002-orders': running(orders),
  '003-dispatch': running(dispatch),
  '004-tracking': running(tracking),
  '005-payments': running(payments),
  '006-messages': running(messages),
  '007-places': running(places),
  '008-office': running(office),
  '009-jobs': running(jobs),
  '010-long-history': running(longHistory),
  '011-short-words': running(shortWords),
};
