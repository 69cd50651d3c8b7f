import type { Clock } from '@frostlane/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Transaction } from 'kysely';
import { isDeadlock } from './db/faults';
import type { Db, Tables } from './db/tables';
import type { Geo } from './geo/geo';
import type { Mailer } from './messaging/mail';
import type { Sms } from './messaging/sms';
import type { Peers } from './realtime/peers';
import type { Sockets } from './realtime/sockets';
import type { Settings } from './settings';
import type { Fleet } from './tracking/fleet';

/** What an entry point hands in. */
export interface Surroundings {
  settings: Settings;
  clock: Clock;
  geo: Geo;
  mailer: Mailer;
  sms?: Sms;
}

export interface Services extends Surroundings {
  db: Db;
  sockets: Sockets;
  peers: Peers;
  fleet: Fleet;
  log: FastifyBaseLogger;
}

/** The services, with the one "now" of a request or a job. */
export interface Context extends Services {
  now: Date;
}

/** A context inside a transaction. */
export interface Work extends Context {
  db: Transaction<Tables>;
  afterCommit(effect: () => void): void;
}

export const contextOf = (services: Services): Context => ({ ...services, now: services.clock.now() });

async function transactOnce<Result>(
  services: Services,
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await services.db
    .transaction()
    .execute((db) => run({ ...contextOf(services), db, afterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) effect();
  return result;
}

/**
 * Locks are taken in one order: account, driver, order, wallet. Statements that change many rows, such as
 * marking an inbox read, can still cross, so a transaction that PostgreSQL gave up for that runs again.
 */
export function transact<Result>(services: Services, run: (work: Work) => Promise<Result>): Promise<Result> {
  return transactOnce(services, run).catch((error: unknown) => {
    if (!isDeadlock(error)) throw error;
    services.log.warn({ err: error }, 'A transaction met a deadlock, and runs again');
    return transactOnce(services, run);
  });
}
