import { hash, randomBytes } from 'node:crypto';
import { DAY, type Role } from '@frostlane/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Tables } from '../db/tables';
import type { Context, Work } from '../services';

const SESSION_LIFE_MS = 90 * DAY;
/** A session in use is renewed at most this often, so that reads seldom cost a write. */
const RENEW_AFTER_MS = DAY;

const expiryFrom = (now: Date): Date => new Date(now.getTime() + SESSION_LIFE_MS);

/** Who is behind a request or a socket. */
export interface Caller {
  id: string;
  role: Role | null;
  sessionHash: string;
}

export const bearerToken = (header?: string): string | undefined => /^Bearer (\S+)$/i.exec(header ?? '')?.[1];

export async function startSession({ db, now }: Work, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hash('sha256', token), userId, expiresAt: expiryFrom(now) })
    .execute();
  return token;
}

export async function findCaller(
  { db, now }: Pick<Context, 'db' | 'now'>,
  token: string | undefined,
): Promise<Caller | undefined> {
  if (!token) return undefined;
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'tokenHash as sessionHash', 'expiresAt'])
    .where('tokenHash', '=', hash('sha256', token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) return undefined;

  const { expiresAt, ...caller } = session;
  const renewed = expiryFrom(now);
  if (renewed.getTime() - expiresAt.getTime() >= RENEW_AFTER_MS) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: renewed })
      .where('tokenHash', '=', caller.sessionHash)
      .execute();
  }
  return caller;
}

async function endSessions(
  work: Work,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<void> {
  const ended = await work.db.deleteFrom('sessions').where(which).returning('tokenHash').execute();
  const rooms = ended.map(({ tokenHash }) => tokenHash);
  // To Socket.IO, no rooms means everyone.
  if (rooms.length > 0) work.afterCommit(() => work.sockets.in(rooms).disconnectSockets(true));
}

export const endSession = (work: Work, sessionHash: string): Promise<void> =>
  endSessions(work, (session) => session('tokenHash', '=', sessionHash));

export const endAllSessions = (work: Work, userId: string): Promise<void> =>
  endSessions(work, (session) => session('userId', '=', userId));

export const endExpiredSessions = (work: Work): Promise<void> =>
  endSessions(work, (session) => session('expiresAt', '<=', work.now));
