import { z } from 'zod';
import { tidy } from './text';

export const SIGN_IN_CODE_LENGTH = 6;

const CODE_HINT = 'Enter the six digits of the code';

export const signInCodeField = z
  .string(CODE_HINT)
  .transform((typed) => tidy(typed).replace(/[\s\p{Pd}]/gu, ''))
  .pipe(z.string().regex(/^\d{6}$/, CODE_HINT));

const PLATE_HINT = 'Enter the plate, like STP 4821';

/** Groups of letters and of digits, one space apart, so that each vehicle has one spelling. */
export function spellPlate(typed: string): string {
  const compact = tidy(typed)
    .toUpperCase()
    .replace(/[\s.·\p{Pd}]/gu, '');
  return compact.match(/\d+|\D+/g)?.join(' ') ?? '';
}

export const plateField = z
  .string(PLATE_HINT)
  .transform(spellPlate)
  .pipe(z.string().regex(/^[\p{L}\d ]{3,16}$/u, PLATE_HINT));

export const formatOrderNumber = (serial: number): string => `FL-${serial}`;

/** The serial in "10482", "fl-10482" or "#FL 10482". */
export function parseOrderNumber(typed: string): number | undefined {
  const digits = /^#?(?:\s*fl)?[\s\p{Pd}]*(\d{1,9})$/iu.exec(tidy(typed))?.[1];
  return digits ? Number(digits) : undefined;
}

/** The customer's serial in "WAL-00042" or, as a bank may print it, "wal 42". */
export function parseTransferReference(typed: string): number | undefined {
  const digits = /^wal[\s\p{Pd}]*(\d{1,9})$/iu.exec(tidy(typed))?.[1];
  return digits ? Number(digits) : undefined;
}
