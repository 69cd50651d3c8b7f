import { hash } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@frostlane/core';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { tooOften } from '../http/problems';
import type { Context } from '../services';

interface Limit {
  /** Whose requests are counted. */
  of: string;
  most: number;
  perMs: number;
}

/** An IPv6 subscriber holds a whole /64, and could otherwise take a new address for each request. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** One statement counts and reads, so that requests at once, on any process, cannot share a turn. */
async function count({ db, now }: Context, { of, most, perMs }: Limit): Promise<void> {
  const nextReset = new Date(now.getTime() + perMs);
  const isOver = sql`sign_in_limits.expires_at <= ${now}`;
  const { used, expiresAt } = await db
    .insertInto('signInLimits')
    .values({ keyHash: hash('sha256', `${of} ${perMs}`), used: 1, expiresAt: nextReset })
    .onConflict((counted) =>
      counted.column('keyHash').doUpdateSet({
        used: sql`case when ${isOver} then 1 else sign_in_limits.used + 1 end`,
        expiresAt: sql`case when ${isOver} then ${nextReset} else sign_in_limits.expires_at end`,
      }),
    )
    .returning(['used', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (used > most) throw tooOften('too_many_codes', 'Too many codes were asked for', now, expiresAt);
}

/** A refusal stops the counting, so impatient taps do not use up the whole day's codes. */
export async function limitCodes(context: Context, subject: string, ip: string): Promise<void> {
  await count(context, { of: networkOf(ip), most: context.settings.CODES_PER_CLIENT_HOUR, perMs: HOUR });
  await count(context, { of: subject, most: 10, perMs: 15 * MINUTE });
  await count(context, { of: subject, most: 50, perMs: DAY });
}
