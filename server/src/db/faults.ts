import pg from 'pg';

/** A lost connection, a rollback, no resources, a shutdown or time-out, a standby, an idle transaction. */
const PASSING_STATES = /^(08|40|53|57|25006|25P03)/;
const NETWORK_CODES = /^E(CONN\w+|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
/** The driver gives these no code. */
const DRIVER_WORDS = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** The database is away or too busy, so the same request may well succeed in a moment. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return DRIVER_WORDS.test(error.message) || ('code' in error && NETWORK_CODES.test(String(error.code)));
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}
