import { z } from 'zod';

// A phone that has lost its clock says 1970, and is still understood.
const hasPlausibleYear = (iso: string): boolean => iso >= '1969' && iso < '2200';

const INSTANT_HINT = 'Use an ISO 8601 time, like 2027-01-31T09:30:00Z';
/** Databases put a space before the time, and many libraries leave the colon out of the offset. */
const respell = (time: string): string => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const instantField = z
  .string(INSTANT_HINT)
  .overwrite(respell)
  .check(z.iso.datetime({ offset: true, error: INSTANT_HINT }))
  .refine(hasPlausibleYear, INSTANT_HINT);

export const dayField = (missing: string) =>
  z.iso
    .date({ error: missing, abort: true })
    .refine(hasPlausibleYear, 'Check the year, and give it in full, like 2027');

/** One end of a range of days in a query. */
export const dayFilter = dayField('Pick a day, like 2027-01-31').optional();

/** Also takes a time, and keeps its day as written, whatever its zone. */
export const expiryField = (missing: string): z.ZodType<string, string> =>
  z.preprocess(
    (given: string) => instantField.safeParse(given).data?.slice(0, 10) ?? given,
    dayField(missing),
  );
