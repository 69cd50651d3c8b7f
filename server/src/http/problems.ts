import { type Problem, SECOND } from '@frostlane/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** An answer of "no", in words that the user can be shown. Throwing it undoes the request's work. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly retryAfterSeconds?: number,
  ) {
    super(problem.message);
  }
}

export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, { code: 'invalid', message, fields: { [field]: message } });

export const signedOut = (): Refusal =>
  new Refusal(401, { code: 'signed_out', message: 'Sign in to continue' });

export const forbidden = (): Refusal =>
  new Refusal(403, { code: 'forbidden', message: 'Your account cannot do this' });

/** Also for someone else's record, so that its existence is not given away. */
export const notFound = (what: string): Refusal =>
  new Refusal(404, { code: 'not_found', message: `We can’t find that ${what}` });

export const conflict = (code: string, message: string, details?: Problem['details']): Refusal =>
  new Refusal(409, { code, message, details });

export function tooOften(code: string, what: string, now: Date, retryAt: Date): Refusal {
  const message = `${what}. Try again in ${formatDistanceStrict(retryAt, now, { roundingMethod: 'ceil' })}`;
  const details = { retryAt: retryAt.toISOString() };
  return new Refusal(429, { code, message, details }, Math.ceil((+retryAt - +now) / SECOND));
}
