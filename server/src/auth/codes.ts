import { hash, randomInt } from 'node:crypto';
import { MINUTE, SIGN_IN_CODE_LENGTH } from '@frostlane/core';
import { invalid, Refusal } from '../http/problems';
import { sendMessage } from '../messaging/send';
import type { Context } from '../services';

const CODE_LIFE_MIN = 10;
const MAX_TRIES = 5;

const hashCode = (subject: string, code: string): string => hash('sha256', `${subject} ${code}`);

export async function sendCode(context: Context, subject: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(context.now.getTime() + CODE_LIFE_MIN * MINUTE);
  const fresh = { codeHash: hashCode(subject, code), tries: 0, expiresAt };
  await context.db
    .insertInto('signInCodes')
    .values({ subject, ...fresh })
    .onConflict((earlier) => earlier.column('subject').doUpdateSet(fresh))
    .execute();

  await sendMessage(context, subject, {
    subject: 'Your Frostlane code',
    text: `${code} is your Frostlane code. It works once, for ${CODE_LIFE_MIN} minutes. Don’t share it.`,
  }).catch((error: unknown) => {
    context.log.warn({ err: error }, 'A sign-in code was not sent');
    throw new Refusal(503, {
      code: 'not_sent',
      message: 'We couldn’t send your code. Try again in a moment',
    });
  });
}

/** Runs outside a transaction, so that a wrong try stays counted when the request is refused. */
export async function spendCode({ db, now }: Context, subject: string, code: string): Promise<void> {
  const alive = await db
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('subject', '=', subject)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', now)
    .returning('subject')
    .executeTakeFirst();
  if (!alive) throw invalid('code', 'That code no longer works. Ask for a new one');

  const spent = await db
    .deleteFrom('signInCodes')
    .where('subject', '=', subject)
    .where('codeHash', '=', hashCode(subject, code))
    .returning('subject')
    .executeTakeFirst();
  if (!spent) throw invalid('code', 'That code is not right. Check it and try again');
}
