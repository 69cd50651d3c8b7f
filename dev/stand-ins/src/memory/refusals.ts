import type { Problem } from '@frostlane/core';

export class Refusal extends Error {
  answer: { status: number; data: Problem };

  constructor(status: number, data: Problem) {
    super(data.message);
    this.answer = { status, data };
  }
}

/** The codes are the real server's. Its wording is not repeated here. */
export function refuse(status: number, code: string, more?: Partial<Problem>): never {
  throw new Refusal(status, { code, message: `Refused: ${code}`, ...more });
}

export const notFound = (): never => refuse(404, 'not_found');

export const invalid = (fields: Record<string, string>): never => refuse(400, 'invalid', { fields });
