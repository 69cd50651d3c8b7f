import { z } from 'zod';

/** Marks that come along with a paste and show as nothing. */
const INVISIBLE = /\p{Cf}/gu;
/** Control characters other than line breaks and tabs, and halves of a surrogate pair. */
const UNSTORABLE = /[^\P{Cc}\n\r\t]|\p{Cs}/u;

/** For codes, numbers and addresses, where full-width forms and invisible marks mean nothing. */
export const tidy = (typed: string): string => typed.normalize('NFKC').replace(INVISIBLE, '').trim();

/** Counts as people do, more or less: an emoji is one character, not two. */
const characterCount = (value: string): number => [...value].length;

/** Free text that may be empty. It is kept as typed, less the space around it. */
export function freeText(maxLength: number, missing?: string): z.ZodString {
  return z
    .string(missing)
    .trim()
    .refine((value) => characterCount(value) <= maxLength, `Use ${maxLength} characters at most`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unprintable characters')
    .meta({ maxLength });
}

export function requiredText(maxLength: number, missing: string): z.ZodString {
  return freeText(maxLength, missing).refine((value) => tidy(value) !== '', missing);
}

/** Left out, null and blank all mean "none". */
export const optionalText = (maxLength: number) =>
  freeText(maxLength)
    .nullish()
    .transform((value) => (value && tidy(value) ? value : null));
